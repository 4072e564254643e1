import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithDevice } from '../../../../../tests/support/renderWithDevice';
import { Button } from '../../primitives/Button';
import { ActionSheet, type SheetAction } from '../ActionSheet';

function LeadMenu({ action }: { action: SheetAction }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      <Button label="Open menu" onPress={() => setIsVisible(true)} />
      <ActionSheet
        isVisible={isVisible}
        title="Lead"
        actions={[action]}
        onClose={() => setIsVisible(false)}
      />
    </>
  );
}

function renderMenu(action: Partial<SheetAction> = {}) {
  renderWithDevice(<LeadMenu action={{ label: 'Edit', icon: 'edit', onPress: jest.fn(), ...action }} />);
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const querySheetTitle = () => screen.queryByRole('heading', { name: 'Lead' });

it('runs the chosen action once', () => {
  const onPress = jest.fn();
  renderMenu({ onPress });

  pressButton('Edit');

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('leaves the screen before the chosen action runs', () => {
  const onPress = jest.fn(querySheetTitle);
  renderMenu({ onPress });

  pressButton('Edit');

  expect(onPress).toHaveReturnedWith(null);
});

it('opens again after a choice', () => {
  renderMenu();
  pressButton('Edit');

  pressButton('Open menu');

  expect(querySheetTitle()).toBeOnTheScreen();
});

it('runs no action when it is closed', () => {
  const onPress = jest.fn();
  renderMenu({ onPress });

  pressButton('Close');

  expect(querySheetTitle()).not.toBeOnTheScreen();
  expect(onPress).not.toHaveBeenCalled();
});

it('disables an action that has a disabledReason, and shows the reason', () => {
  renderMenu({ disabledReason: 'The lead is in committee' });

  expect(screen.getByRole('button', { name: 'The lead is in committee' })).toBeDisabled();
});
