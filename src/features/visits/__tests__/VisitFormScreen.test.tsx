import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createPhoto, createVideo } from '../../../../tests/support/capturedFiles';
import { fillField, pressButton } from '../../../../tests/support/interactions';
import type { LocationResult } from '../../../shared/device';
import { selectLeadTasks, selectVisitsById } from '../../../store';
import {
  LEAD,
  OTHER_LEAD,
  OFFICE_POSITION,
  renderForm,
  renderFormWithLocation,
  pickFromLibrary,
  saveWithPurpose,
} from './visitFormSupport';

describe('saving', () => {
  test('queues the trimmed text with the location, and returns to the lead', async () => {
    const { store, navigation } = await renderForm();
    await fillField('Findings', '  Two shifts running.\n');

    const visit = await saveWithPurpose(store);

    expect(visit).toMatchObject({
      findings: 'Two shifts running.',
      address: null,
      lat: -23.55052,
      accuracyMeters: 12,
    });
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'LeadDetail', params: { leadId: LEAD.id } });
  });

  test.each([
    ['a blank purpose', '  ', 'Enter the purpose of the visit.'],
    ['a long purpose', 'a'.repeat(201), 'Use at most 200 characters.'],
  ])('refuses %s', async (_description, purpose, expectedMessage) => {
    const { store } = await renderForm();
    await fillField('Purpose', purpose);

    await pressButton('Save visit');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(selectVisitsById(store.getState()).size).toBe(0);
  });

  test('uses the chosen date', async () => {
    const { store } = await renderForm();
    const visitedAt = new Date(2026, 11, 18, 14, 30);
    await pressButton(/Visit date/);

    await fireEventAsync(screen.getByTestId('date-time-picker'), 'confirm', visitedAt);

    expect(await saveWithPurpose(store)).toMatchObject({ visitedAt: visitedAt.toISOString() });
  });

  test('turns the next steps into a task with one tap', async () => {
    const { store } = await renderForm();
    await fillField('Next steps', 'Send the proposal');

    await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Create a follow-up task' }));
    await saveWithPurpose(store);

    expect(selectLeadTasks(store.getState(), LEAD.id)).toMatchObject([{ title: 'Send the proposal' }]);
  });

  test('keeps the form when the write fails', async () => {
    const { store, services } = await renderForm();
    services.keyValueStore.failsWrites = true;

    await saveWithPurpose(store);

    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Plant inspection');
  });

  test('files the report under another lead when its own is deleted', async () => {
    const { store, services, receiveChanges } = await renderForm();
    await fillField('Findings', 'Two shifts running.');
    await act(async () => services.networkMonitor.setOnline(true));
    await receiveChanges({ deletions: [{ collection: 'leads', id: LEAD.id }] });

    await pressButton(/^Lead:/);
    await pressButton(/Transportes Ipê/);

    expect(await saveWithPurpose(store)).toMatchObject({
      leadId: OTHER_LEAD.id,
      findings: 'Two shifts running.',
    });
  });
});

describe('location', () => {
  test.each([
    ['denied', /Location access is off/],
    ['disabled', /location is switched off/],
    ['unavailable', /position was not found/],
  ] as const)('%s: explains it and saves without coordinates', async (status, expectedMessage) => {
    const { store } = await renderFormWithLocation({ status });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(await saveWithPurpose(store)).toMatchObject({ lat: null, lng: null });
  });

  test('a pending request does not delay saving', async () => {
    const { store } = await renderFormWithLocation(new Promise(() => {}));

    expect(await saveWithPurpose(store)).toMatchObject({ lat: null, lng: null });
  });

  test.each([
    ['Use my current location', { lat: -22.9, lng: -43.2 }],
    ['Remove location', { lat: null, lng: null }],
  ])('"%s" saves %j', async (actionName, expectedCoordinates) => {
    const { store, services } = await renderForm();
    services.location.result = OFFICE_POSITION;

    await pressButton('Edit location');
    await pressButton(actionName);

    expect(await saveWithPurpose(store)).toMatchObject(expectedCoordinates);
  });

  async function enterCoordinates(text: string) {
    await pressButton('Edit location');
    await pressButton('Enter coordinates');
    await fillField('Latitude and longitude', text);
    await pressButton('Use these coordinates');
  }

  test('a late position does not replace typed coordinates', async () => {
    let resolvePosition: (result: LocationResult) => void;
    const { store } = await renderFormWithLocation(new Promise((resolve) => (resolvePosition = resolve)));
    await enterCoordinates('-19,92; -43,94');

    await act(async () => resolvePosition(OFFICE_POSITION));

    expect(await saveWithPurpose(store)).toMatchObject({ lat: -19.92, lng: -43.94, accuracyMeters: null });
  });

  test.each([
    ['Av. Paulista', /No latitude and longitude were found/],
    ['-123.5, -46.6', /Latitude goes from -90 to 90/],
  ])('refuses the coordinates %j', async (text, expectedMessage) => {
    await renderForm();

    await enterCoordinates(text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('media', () => {
  test('a 61 s video is refused and the rest of the selection is kept', async () => {
    const { services } = await renderForm();

    await pickFromLibrary(services, [
      createVideo(services.fileStore, { durationSec: 61 }),
      createPhoto(services.fileStore),
    ]);

    expect(
      screen.getByText('1 item was not added. This video is longer than the 60-second limit.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });

  test('a 21st photo is refused with the limit', async () => {
    const { services } = await renderForm();

    await pickFromLibrary(
      services,
      Array.from({ length: 21 }, () => createPhoto(services.fileStore)),
    );

    expect(
      screen.getByText('1 item was not added. A visit can have at most 20 photos and videos.'),
    ).toBeOnTheScreen();
    expect(services.fileStore.listStorageNames()).toHaveLength(20);
  });

  test('the shutter is disabled after the 20th item', async () => {
    const { services } = await renderForm();
    await pickFromLibrary(
      services,
      Array.from({ length: 19 }, () => createPhoto(services.fileStore)),
    );
    await pressButton('Camera');

    await pressButton('Take photo');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  });

  test('a denied camera leaves the library', async () => {
    const { services } = await renderForm();
    services.cameraPermissions.cameraPermission = 'denied';

    await pressButton('Camera');

    expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-preview')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Library' })).toBeEnabled();
  });

  test('removing a photo deletes its file', async () => {
    const { services } = await renderForm();
    await pickFromLibrary(services, [createPhoto(services.fileStore)]);

    await pressButton('Remove: Photo 1 of 1');

    expect(screen.getByText('0 of 20')).toBeOnTheScreen();
    expect(services.fileStore.listStorageNames()).toEqual([]);
  });
});
