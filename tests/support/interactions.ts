import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(screen.getByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(screen.getByLabelText(label), text);
}
