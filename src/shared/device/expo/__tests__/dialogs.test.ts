import { Alert, type AlertButton } from 'react-native';
import { dialogs } from '../dialogs';

const REQUEST = {
  title: 'Discard visit?',
  message: 'Its photos will be deleted.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep',
  isDestructive: true,
};

const showAlert = jest.spyOn(Alert, 'alert').mockImplementation();

function findButton(label: string): AlertButton | undefined {
  return showAlert.mock.lastCall?.[2]?.find((button) => button.text === label);
}

test.each([
  ['Discard', true],
  ['Keep', false],
])('pressing %s resolves %s', async (label, expectedResult) => {
  const confirmation = dialogs.requestConfirmation(REQUEST);

  findButton(label)?.onPress?.();

  expect(await confirmation).toBe(expectedResult);
});

test('resolves false when the dialog is dismissed', async () => {
  const confirmation = dialogs.requestConfirmation(REQUEST);

  showAlert.mock.lastCall?.[3]?.onDismiss?.();

  expect(await confirmation).toBe(false);
});

test.each([
  [true, 'destructive'],
  [false, 'default'],
])('maps isDestructive %s to the %s button style', (isDestructive, expectedStyle) => {
  void dialogs.requestConfirmation({ ...REQUEST, isDestructive });

  expect(findButton('Discard')?.style).toBe(expectedStyle);
});
