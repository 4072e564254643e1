import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../../primitives/Button';
import { ListItem } from '../ListItem';

const getButton = (name: string) => screen.getByRole('button', { name });

it.each(['longPress', 'accessibilityAction'])('runs longPressAction on %s', (eventName) => {
  const longPressAction = { label: 'Move', onPress: jest.fn() };
  render(<ListItem title="Serra Azul" onPress={jest.fn()} longPressAction={longPressAction} />);

  fireEvent(getButton('Serra Azul'), eventName);

  expect(longPressAction.onPress).toHaveBeenCalledTimes(1);
});

it('renders trailingControl outside the row button', () => {
  const control = <Button label="Decide" onPress={jest.fn()} />;

  render(<ListItem title="Serra Azul" onPress={jest.fn()} trailingControl={control} />);

  expect(getButton('Serra Azul')).not.toContainElement(getButton('Decide'));
});
