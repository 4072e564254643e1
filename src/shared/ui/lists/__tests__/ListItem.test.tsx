import { render, screen } from '@testing-library/react-native';
import { Button } from '../../primitives/Button';
import { ListItem } from '../ListItem';

const getButton = (name: string) => screen.getByRole('button', { name });

it('renders trailingControl outside the row button', () => {
  const control = <Button label="Decide" onPress={jest.fn()} />;

  render(<ListItem title="Serra Azul" onPress={jest.fn()} trailingControl={control} />);

  expect(getButton('Serra Azul')).not.toContainElement(getButton('Decide'));
});
