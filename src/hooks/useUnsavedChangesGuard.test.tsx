import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';
import { pressButton } from '../../dev/testing/chat';
import { renderWithProviders } from '../../dev/testing/render';
import { Button } from '../components/shared';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();

function ListScreen({ navigation }) {
  return <Button label="Open form" onPress={() => navigation.navigate('Form')} />;
}

function FormScreen({ navigation, route }) {
  const { leaveWithoutPrompt } = useUnsavedChangesGuard(route.params.hasUnsavedChanges);
  return (
    <>
      <Button label="Close" onPress={navigation.goBack} />
      <Button label="Save" onPress={() => leaveWithoutPrompt(navigation.goBack)} />
    </>
  );
}

async function openForm(params) {
  await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="List" component={ListScreen} />
      <Stack.Screen name="Form" component={FormScreen} initialParams={params} />
    </Stack.Navigator>,
  );
  await pressButton('Open form');
}

it('leaves an unchanged form without asking', async () => {
  await openForm({ hasUnsavedChanges: false });

  await pressButton('Close');

  expect(await screen.findByText('Open form')).toBeOnTheScreen();
});

it('stays on a changed form after Keep editing', async () => {
  await openForm({ hasUnsavedChanges: true });

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByText('Save')).toBeOnTheScreen();
});

it('leaves a changed form after Discard', async () => {
  await openForm({ hasUnsavedChanges: true });

  await pressButton('Close');
  await pressButton('Discard');

  expect(await screen.findByText('Open form')).toBeOnTheScreen();
});

it('leaves a changed form without asking after a save', async () => {
  await openForm({ hasUnsavedChanges: true });

  await pressButton('Save');

  expect(await screen.findByText('Open form')).toBeOnTheScreen();
});
