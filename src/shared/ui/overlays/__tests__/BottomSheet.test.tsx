import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderWithDevice } from '../../../../../tests/support/renderWithDevice';
import { AppText } from '../../primitives/AppText';
import { BottomSheet, type BottomSheetProps } from '../BottomSheet';

function buildSheet(props: Partial<BottomSheetProps>) {
  return (
    <BottomSheet isVisible title="Mark as lost" onClose={jest.fn()} {...props}>
      <AppText>Reason</AppText>
    </BottomSheet>
  );
}

const pressCloseButton = () => fireEventAsync.press(screen.getByRole('button', { name: 'Close' }));
const pressBackdrop = () =>
  fireEventAsync.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
const pressSystemBack = () => fireEventAsync(screen.getByLabelText('Mark as lost'), 'requestClose');

describe.each([
  ['the close button', pressCloseButton],
  ['the backdrop', pressBackdrop],
  ['the system back button', pressSystemBack],
])('pressing %s', (_controlName, pressControl) => {
  it('closes an unchanged sheet without asking', async () => {
    const onClose = jest.fn();
    const { dialogs } = renderWithDevice(buildSheet({ onClose }));

    await pressControl();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(dialogs.requests).toEqual([]);
  });

  it('keeps a changed sheet open when the user keeps editing', async () => {
    const onClose = jest.fn();
    const { dialogs } = renderWithDevice(buildSheet({ onClose, isDirty: true }));
    dialogs.isConfirmed = false;

    await pressControl();

    expect(dialogs.requests).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(onClose).not.toHaveBeenCalled();
  });
});

it('closes a changed sheet when the user discards the changes', async () => {
  const onClose = jest.fn();
  const { dialogs } = renderWithDevice(buildSheet({ onClose, isDirty: true }));
  dialogs.isConfirmed = true;

  await pressCloseButton();

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('renders no content while it is hidden', () => {
  renderWithDevice(buildSheet({ isVisible: false }));

  expect(screen.queryByText('Reason')).not.toBeOnTheScreen();
});

it('calls onDismiss once after it is hidden', () => {
  const onDismiss = jest.fn();
  renderWithDevice(buildSheet({ onDismiss }));

  screen.rerender(buildSheet({ onDismiss, isVisible: false }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('does not call onDismiss when it mounts hidden', () => {
  const onDismiss = jest.fn();

  renderWithDevice(buildSheet({ onDismiss, isVisible: false }));

  expect(onDismiss).not.toHaveBeenCalled();
});
