import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DeviceServicesContext, type DeviceServices } from '../shared/device';

interface DeviceProvidersProps {
  services: DeviceServices;
  children: ReactNode;
}

export function DeviceProviders({ services, children }: DeviceProvidersProps): ReactNode {
  return (
    <DeviceServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>{children}</KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceServicesContext>
  );
}
