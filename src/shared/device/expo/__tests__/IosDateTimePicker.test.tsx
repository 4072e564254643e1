import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import type { DateTimePickerProps } from '../../contracts/system';
import { IosDateTimePicker } from '../IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.replaceProperty(Platform, 'OS', 'ios');

const INITIAL_DATE = new Date(2027, 0, 8, 9, 0);
const LATER_DATE = new Date(2027, 0, 15, 14, 30);

function renderPicker(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  const props = {
    title: 'Due',
    value: INITIAL_DATE,
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<IosDateTimePicker {...props} />);
  return props;
}

function closeSheet(buttonName: string): void {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  screen.UNSAFE_getByType(Modal).props.onDismiss();
}

test('confirms the selected date and time', () => {
  const { onConfirm } = renderPicker();

  fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, LATER_DATE);
  closeSheet('Done');

  expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
});

test('confirms the minimum when the initial value is earlier', () => {
  const { onConfirm } = renderPicker({ minimumDate: LATER_DATE });

  closeSheet('Done');

  expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
});

test('cancels when the sheet is closed', () => {
  const { onCancel, onConfirm } = renderPicker();

  closeSheet('Close');

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});

test('does not confirm before the sheet has been dismissed', () => {
  const { onConfirm } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).not.toHaveBeenCalled();
});
