import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { DeviceServicesContext } from '../../src/shared/device';
import { createFakeDeviceServices, type FakeDeviceServices } from './device';

/** Renders `element` with fake device services, without a store or a navigator, and returns the services. */
export function renderWithDevice(element: ReactElement): FakeDeviceServices {
  const services = createFakeDeviceServices();
  function DeviceProvider({ children }: { children: ReactNode }): ReactNode {
    return <DeviceServicesContext value={services}>{children}</DeviceServicesContext>;
  }
  render(element, { wrapper: DeviceProvider });
  return services;
}
