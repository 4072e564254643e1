import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../ErrorBoundary';

function Content({ shouldThrow }: { shouldThrow: boolean }) {
  if (shouldThrow) {
    throw new Error('lead is undefined');
  }
  return <Text>Funnel</Text>;
}

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

it('replaces content that throws with a message that omits the error text', () => {
  render(<Content shouldThrow />, { wrapper: ErrorBoundary });

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.queryByText(/lead is undefined/)).not.toBeOnTheScreen();
});

it('renders the content again on retry', () => {
  render(<Content shouldThrow />, { wrapper: ErrorBoundary });
  screen.rerender(<Content shouldThrow={false} />);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Funnel')).toBeOnTheScreen();
});
