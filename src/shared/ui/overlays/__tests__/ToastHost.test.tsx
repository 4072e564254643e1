import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { renderWithDevice } from '../../../../../tests/support/renderWithDevice';
import { BottomSheet } from '../BottomSheet';
import { showToast, ToastHost } from '../ToastHost';

function HostWithSheet({ isSheetVisible }: { isSheetVisible: boolean }) {
  return (
    <>
      <ToastHost />
      <BottomSheet isVisible={isSheetVisible} title="Decision" onClose={jest.fn()}>
        {null}
      </BottomSheet>
    </>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [3999, 1],
  [4000, 0],
])('after %d ms shows %d toasts', (elapsedMs, expectedCount) => {
  render(<ToastHost />);
  act(() => showToast({ message: 'Saved' }));

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(screen.queryAllByRole('alert', { name: 'Saved' })).toHaveLength(expectedCount);
});

it('runs the action of a toast', () => {
  const action = { label: 'Undo', onPress: jest.fn() };
  render(<ToastHost />);
  act(() => showToast({ message: 'Task completed', action }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(action.onPress).toHaveBeenCalledTimes(1);
});

it('keeps a toast visible after the sheet that showed it closes', () => {
  renderWithDevice(<HostWithSheet isSheetVisible />);
  act(() => showToast({ message: 'Saved' }));

  screen.rerender(<HostWithSheet isSheetVisible={false} />);

  expect(screen.getByRole('alert', { name: 'Saved' })).toBeOnTheScreen();
});
