import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderWithDevice } from '../../../../tests/support/renderWithDevice';
import { formatTime } from '../dates';
import { useNow } from '../useNow';

function Clock() {
  return <Text>{formatTime(useNow())}</Text>;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T09:00:45') }));
afterEach(() => jest.useRealTimers());

it('updates at the start of the next minute', () => {
  renderWithDevice(<Clock />);

  act(() => jest.advanceTimersByTime(15_000));

  expect(screen.getByText('09:01')).toBeOnTheScreen();
});

it('updates when the app returns to the foreground', () => {
  const { system } = renderWithDevice(<Clock />);
  jest.setSystemTime(new Date('2027-01-08T14:30:00'));

  act(() => system.setForeground(true));

  expect(screen.getByText('14:30')).toBeOnTheScreen();
});
