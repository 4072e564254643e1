import { act, screen } from '@testing-library/react-native';
import { createFakeDeviceServices, type FakeDeviceServices } from '../../../../tests/support/device';
import { fillField, pressButton } from '../../../../tests/support/interactions';
import { buildLead } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import type { CapturedMedia, LocationResult } from '../../../shared/device';
import { selectVisitsById, type AppStore } from '../../../store';

export const LEAD = buildLead();
export const OTHER_LEAD = buildLead({ companyName: 'Transportes Ipê', documentNumber: '11444777000161' });
export const OFFICE_POSITION: LocationResult = {
  status: 'located',
  latitude: -22.9,
  longitude: -43.2,
  accuracyMeters: 5,
};

export function renderForm(services = createFakeDeviceServices()) {
  return renderScreen(
    'VisitForm',
    { leadId: LEAD.id },
    { records: { leads: [LEAD, OTHER_LEAD] }, services, isOffline: true },
  );
}

export function renderFormWithLocation(result: LocationResult | Promise<LocationResult>) {
  const services = createFakeDeviceServices();
  services.location.result = result;
  return renderForm(services);
}

export async function restartApp(services: FakeDeviceServices) {
  await act(async () => services.system.setForeground(false));
  await screen.unmountAsync();
  services.networkMonitor.setOnline(true);
  return renderForm(services);
}

export async function pickFromLibrary(services: FakeDeviceServices, selection: CapturedMedia[]) {
  services.mediaPicker.selectedMedia = selection;
  await pressButton('Library');
}

export async function saveWithPurpose(store: AppStore) {
  await fillField('Purpose', 'Plant inspection');
  await pressButton('Save visit');
  return [...selectVisitsById(store.getState()).values()][0];
}
