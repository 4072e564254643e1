import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import type { DeviceServices } from '../shared/device';
import { fontAssets } from '../shared/theme';
import { DeviceProviders } from './DeviceProviders';
import { MainNavigator } from './navigation/MainNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { StartupErrorScreen } from './StartupErrorScreen';
import { StoreProviders } from './StoreProviders';
import { useStoreLoader } from './useStoreLoader';

interface AppProps {
  services: DeviceServices;
  serverUrl: string;
}

export function App({ services, serverUrl }: AppProps): ReactNode {
  const { result, retryLoading } = useStoreLoader(services, serverUrl);
  // After a font error the system font is used, which is better than not starting.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = result !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      services.system.hideSplashScreen();
    }
  }, [isReady, services]);

  if (!isReady) {
    return null;
  }
  return (
    <DeviceProviders services={services}>
      {'store' in result ? (
        <StoreProviders store={result.store}>
          <ThemedNavigationContainer>
            <MainNavigator />
          </ThemedNavigationContainer>
        </StoreProviders>
      ) : (
        <StartupErrorScreen error={result.error} onRetry={retryLoading} />
      )}
    </DeviceProviders>
  );
}
