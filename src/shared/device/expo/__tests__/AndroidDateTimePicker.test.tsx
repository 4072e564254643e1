import { act, render, screen } from '@testing-library/react-native';
import type { DateTimePickerProps } from '../../contracts/system';
import { AndroidDateTimePicker } from '../AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { open, dismiss } = jest.requireMock('@react-native-community/datetimepicker').DateTimePickerAndroid;

const SELECTED_DATE = new Date(2027, 0, 15, 9, 0);
const SELECTED_DATE_TIME = new Date(2027, 0, 15, 14, 30);

function renderPicker(overrides: Partial<DateTimePickerProps> = {}): DateTimePickerProps {
  const props = {
    title: 'Due',
    value: new Date(2027, 0, 8, 9, 0),
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<AndroidDateTimePicker {...props} />);
  return props;
}

async function confirmDialog(value: Date): Promise<void> {
  await act(async () => open.mock.lastCall[0].onValueChange({}, value));
}

beforeEach(() => jest.clearAllMocks());

test('asks for the time on the selected date', async () => {
  renderPicker();

  await confirmDialog(SELECTED_DATE);

  expect(open.mock.calls).toMatchObject([[{ mode: 'date' }], [{ mode: 'time', value: SELECTED_DATE }]]);
});

test.each([
  [{}, SELECTED_DATE_TIME],
  [{ minimumDate: new Date(2027, 0, 15, 16, 0) }, new Date(2027, 0, 15, 16, 0)],
  [{ maximumDate: new Date(2027, 0, 15, 11, 0) }, new Date(2027, 0, 15, 11, 0)],
])('confirms the selection within the limits %j', async (limits, expectedValue) => {
  const { onConfirm } = renderPicker(limits);

  await confirmDialog(SELECTED_DATE);
  await confirmDialog(SELECTED_DATE_TIME);

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

test.each(['onDismiss', 'onError'])('cancels when the dialog calls %s', async (callbackName) => {
  const { onCancel } = renderPicker();

  await act(async () => open.mock.lastCall[0][callbackName]());

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('does not reopen when it renders again', () => {
  const props = renderPicker();

  screen.rerender(<AndroidDateTimePicker {...props} value={new Date()} onCancel={jest.fn()} />);

  expect(open).toHaveBeenCalledTimes(1);
});

test('closes its dialog on unmount', () => {
  renderPicker();

  screen.unmount();

  expect(dismiss).toHaveBeenCalledWith('date');
});
