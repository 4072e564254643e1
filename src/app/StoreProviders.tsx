import { useEffect, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { SignInScreen } from '../features/auth';
import { useDeviceServices } from '../shared/device';
import { ErrorBoundary, ToastHost } from '../shared/ui';
import { selectIsSignedIn, useAppSelector, type AppStore } from '../store';
import { startSyncTriggers } from '../sync';
import { PreferencesProvider } from './PreferencesProvider';

interface StoreProvidersProps {
  store: AppStore;
  /** Rendered only while a user is signed in. */
  children: ReactNode;
}

export function StoreProviders({ store, children }: StoreProvidersProps): ReactNode {
  const services = useDeviceServices();

  // Started above the error boundary, so that the outbox keeps draining after a screen has crashed.
  useEffect(() => startSyncTriggers(store, services), [services, store]);

  return (
    <Provider store={store}>
      <SessionSwitch>{children}</SessionSwitch>
    </Provider>
  );
}

function SessionSwitch({ children }: { children: ReactNode }): ReactNode {
  const { language, appearance } = useAppSelector((state) => state.preferences);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <PreferencesProvider language={language} appearance={appearance}>
      <ErrorBoundary>{isSignedIn ? children : <SignInScreen />}</ErrorBoundary>
      <ToastHost />
    </PreferencesProvider>
  );
}
