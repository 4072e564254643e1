import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderWithDevice } from '../../../../../tests/support/renderWithDevice';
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
  renderWithDevice(<IosDateTimePicker {...props} />);
  return props;
}

function pressButton(buttonName: string): void {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

test('confirms the selected date and time', () => {
  const { onConfirm } = renderPicker();

  fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, LATER_DATE);
  pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
});

test('confirms the minimum when the initial value is earlier', () => {
  const { onConfirm } = renderPicker({ minimumDate: LATER_DATE });

  pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
});

test('cancels when the sheet is closed', () => {
  const { onCancel, onConfirm } = renderPicker();

  pressButton('Close');

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});

test('confirms only after the sheet has been dismissed', () => {
  const onConfirm = jest.fn(() => screen.queryByText('Due'));
  renderPicker({ onConfirm });

  pressButton('Done');

  expect(onConfirm).toHaveReturnedWith(null);
});
