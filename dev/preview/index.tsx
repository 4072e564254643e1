import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { App } from '../../src/app/App';
import { CertificateGate } from './CertificateGate';
import { createPreviewDeviceServices } from './stand-ins';

const services = createPreviewDeviceServices();
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

function Preview(): ReactNode {
  return (
    <CertificateGate serverUrl={serverUrl}>
      <App services={services} serverUrl={serverUrl} />
    </CertificateGate>
  );
}

registerRootComponent(Preview);
