import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { renderWithDevice } from '../../../../../tests/support/renderWithDevice';
import { TopBar } from '../../layout/TopBar';
import { Button } from '../../primitives/Button';
import { useUnsavedChangesGuard } from '../useUnsavedChangesGuard';

const Stack = createNativeStackNavigator();

function GuardedForm({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const leaveScreen = useUnsavedChangesGuard(isDirty);
  return (
    <>
      <TopBar variant="close" title="New lead" />
      <Button label="Save" onPress={() => leaveScreen(() => navigation.goBack())} />
    </>
  );
}

function renderForm({ isDirty }: { isDirty: boolean }) {
  return renderWithDevice(
    <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Form">{() => <GuardedForm isDirty={isDirty} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
}

const pressButton = (name: string) => fireEventAsync.press(screen.getByRole('button', { name }));
const queryFormTitle = () => screen.queryByRole('heading', { name: 'New lead' });

it('closes an unchanged form without asking', async () => {
  const { dialogs } = renderForm({ isDirty: false });

  await pressButton('Close');

  expect(dialogs.requests).toEqual([]);
  expect(queryFormTitle()).not.toBeOnTheScreen();
});

it('keeps a changed form open when the user keeps editing', async () => {
  const { dialogs } = renderForm({ isDirty: true });
  dialogs.isConfirmed = false;

  await pressButton('Close');

  expect(queryFormTitle()).toBeOnTheScreen();
});

it('closes a changed form after one confirmation', async () => {
  const { dialogs } = renderForm({ isDirty: true });
  dialogs.isConfirmed = true;

  await pressButton('Close');

  expect(dialogs.requests).toMatchObject([{ title: 'Discard your changes?', isDestructive: true }]);
  expect(queryFormTitle()).not.toBeOnTheScreen();
});

it('closes a saved form without asking', async () => {
  const { dialogs } = renderForm({ isDirty: true });

  await pressButton('Save');

  expect(dialogs.requests).toEqual([]);
  expect(queryFormTitle()).not.toBeOnTheScreen();
});
