import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, renderAsync } from '@testing-library/react-native';
import { DeviceProviders } from '../../src/app/DeviceProviders';
import { MainNavigator } from '../../src/app/navigation/MainNavigator';
import { StoreProviders } from '../../src/app/StoreProviders';
import type { StackRoutes } from '../../src/shared/navigation';
import { syncRecords } from '../../src/sync';
import { createSignedInStore, type StoreOptions } from './createSignedInStore';
import type { RecordLists } from './FakeServer';

// The tab navigator completes its mount from a timer with this delay.
const TAB_MOUNT_DELAY_MS = 32;

// A real timer would fire outside `act` whenever a test runs for longer than its delay.
beforeEach(() => jest.useFakeTimers());

interface ScreenOptions extends StoreOptions {
  isOffline?: boolean;
}

/** Renders the signed-in app on the route `name`. For a tab, pass `'Tabs'` and `{ screen }`. */
export async function renderScreen<Name extends keyof StackRoutes>(
  name: Name,
  params: StackRoutes[Name],
  { isOffline = false, ...storeOptions }: ScreenOptions = {},
) {
  const { store, services, server } = await createSignedInStore(storeOptions);
  const navigation = createNavigationContainerRef<StackRoutes>();
  const routes = name === 'Tabs' ? [{ name, params }] : [{ name: 'Tabs' }, { name, params }];

  await renderAsync(
    <DeviceProviders services={services}>
      <StoreProviders store={store}>
        <NavigationContainer ref={navigation} initialState={{ routes }}>
          <MainNavigator />
        </NavigationContainer>
      </StoreProviders>
    </DeviceProviders>,
  );
  await act(async () => services.networkMonitor.setOnline(!isOffline));
  await act(() => jest.advanceTimersByTimeAsync(TAB_MOUNT_DELAY_MS));

  /** Delivers changes that someone else made. */
  async function receiveChanges(recordLists: RecordLists): Promise<void> {
    server.publishChanges(recordLists);
    await act(() => store.dispatch(syncRecords()));
  }

  return { store, services, server, navigation, receiveChanges };
}
