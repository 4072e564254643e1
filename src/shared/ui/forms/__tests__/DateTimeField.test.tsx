import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithDevice } from '../../../../../tests/support/renderWithDevice';
import { DateTimeField } from '../DateTimeField';

const DUE_DATE = new Date('2020-03-02T10:00');

function renderOpenPicker(onChange = jest.fn()) {
  renderWithDevice(<DateTimeField label="Due" value={null} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Due: Choose date and time' }));
  return screen.getByTestId('date-time-picker');
}

it('includes the value in its accessible name', () => {
  renderWithDevice(<DateTimeField label="Due" value={DUE_DATE} onChange={jest.fn()} />);

  expect(screen.getByRole('button')).toHaveAccessibleName('Due: Monday, 2 March 2020 · 10:00');
});

it('reports the confirmed date', () => {
  const onChange = jest.fn();
  const picker = renderOpenPicker(onChange);

  fireEvent(picker, 'confirm', DUE_DATE);

  expect(onChange).toHaveBeenCalledWith(DUE_DATE);
});

it('reports no date when the picker is cancelled', () => {
  const onChange = jest.fn();
  const picker = renderOpenPicker(onChange);

  fireEvent(picker, 'cancel');

  expect(onChange).not.toHaveBeenCalled();
});

it.each(['confirm', 'cancel'])('closes the picker on %s', (eventName) => {
  const picker = renderOpenPicker();

  fireEvent(picker, eventName, DUE_DATE);

  expect(screen.queryByTestId('date-time-picker')).not.toBeOnTheScreen();
});
