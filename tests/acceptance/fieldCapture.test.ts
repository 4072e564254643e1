import { act, screen, waitFor, within } from '@testing-library/react-native';
import type { VisitRecord } from '../../src/shared/api';
import { BYTES_PER_MEGABYTE, createPickedDocument } from '../support/capturedFiles';
import { fillField } from '../support/interactions';
import { createApiClient } from '../support/server/apiClient';
import { pressControl, server, signInAs } from './support/app';

async function signInAndOpenLead() {
  const services = await signInAs('agent');
  await pressControl('tab', 'Funnel');
  await pressControl('button', 'Search leads');
  await fillField('Name, CNPJ or CPF', 'Serra Azul');
  await pressControl('button', /Metalúrgica Serra Azul/);
  return services;
}

async function expectStoredVisit(expectedFields: Partial<VisitRecord>): Promise<void> {
  await waitFor(async () => {
    const client = await createApiClient(server, 'member');
    const response = await client.get<{ items: VisitRecord[] }>('/visits');
    expect(response.data.items).toContainEqual(expect.objectContaining(expectedFields));
  });
}

test('a visit with 2 photos saved in airplane mode is local, and synced within 30 s of reconnecting', async () => {
  const services = await signInAndOpenLead();
  await act(async () => services.networkMonitor.setOnline(false));
  await pressControl('button', 'New visit');
  await fillField('Purpose', 'Stock count');
  await pressControl('button', 'Camera');
  await pressControl('button', 'Take photo');
  await pressControl('button', 'Take photo');
  await pressControl('button', 'Done');

  await pressControl('button', 'Save visit');

  const visitRow = within(await screen.findByRole('button', { name: /Stock count/ }));
  expect(visitRow.getByText('Local')).toBeOnTheScreen();

  await act(async () => services.networkMonitor.setOnline(true));

  expect(await visitRow.findByText('Synced', {}, { timeout: 30_000 })).toBeOnTheScreen();
  await expectStoredVisit({
    purpose: 'Stock count',
    syncState: 'synced',
    mediaIds: [expect.any(String), expect.any(String)],
  });
});

test('with location denied, a visit saves with an empty location', async () => {
  const services = await signInAndOpenLead();
  services.location.result = { status: 'denied' };
  await pressControl('button', 'New visit');
  await fillField('Purpose', 'Guarantor meeting');

  await pressControl('button', 'Save visit');
  await pressControl('button', /Guarantor meeting/);

  expect(await screen.findByText('Synced')).toBeOnTheScreen();
  expect(screen.getByText('No location')).toBeOnTheScreen();
  await expectStoredVisit({ purpose: 'Guarantor meeting', lat: null, lng: null });
});

test('a 30 MB PDF is rejected with a size message, and the form is kept', async () => {
  const services = await signInAndOpenLead();
  services.mediaPicker.selectedDocument = createPickedDocument(services.fileStore, {
    sizeBytes: 30 * BYTES_PER_MEGABYTE,
  });
  await pressControl('button', 'Attach');
  await fillField('Title', 'Audited statements');

  await pressControl('button', 'Files');

  expect(await screen.findByText('This file is larger than the 25 MB limit.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Audited statements');
  expect(services.fileStore.listStorageNames()).toEqual([]);
});

test('a PDF within the limit is stored and listed under its category', async () => {
  const services = await signInAndOpenLead();
  services.mediaPicker.selectedDocument = createPickedDocument(services.fileStore, {
    fileName: 'certidão.pdf',
  });
  await pressControl('button', 'Attach');
  await pressControl('button', 'Files');
  await pressControl('radio', 'Other');

  await pressControl('button', 'Attach');

  expect(await screen.findByText('Document attached.')).toBeOnTheScreen();
  expect(await screen.findByRole('heading', { name: 'Other' })).toBeOnTheScreen();
  expect(screen.getByText('Certidão')).toBeOnTheScreen();
});
