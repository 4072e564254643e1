import { act, screen } from '@testing-library/react-native';
import { createPhoto } from '../../../../tests/support/capturedFiles';
import { fillField, pressButton } from '../../../../tests/support/interactions';
import type { CapturedMedia } from '../../../shared/device';
import { selectHasUnsentWork } from '../../../store';
import {
  OFFICE_POSITION,
  renderForm,
  restartApp,
  pickFromLibrary,
  saveWithPurpose,
} from './visitFormSupport';

describe('draft', () => {
  test('an untouched form stores none', async () => {
    const { store } = await renderForm();

    expect(selectHasUnsentWork(store.getState())).toBe(false);
  });

  test('a restart elsewhere restores the text, the photo and the original location', async () => {
    const { services } = await renderForm();
    await pickFromLibrary(services, [createPhoto(services.fileStore)]);
    await fillField('Findings', 'Two shifts running.');
    services.location.result = OFFICE_POSITION;

    const { store } = await restartApp(services);

    expect(await saveWithPurpose(store)).toMatchObject({
      findings: 'Two shifts running.',
      mediaIds: [expect.any(String)],
      lat: -23.55052,
    });
  });

  test('is on disk before the picker opens', async () => {
    const { services } = await renderForm();
    await fillField('Findings', 'Two shifts running.');
    let storedDrafts: string | undefined;
    services.mediaPicker.pickMedia = async () => {
      storedDrafts = services.keyValueStore.items.get('persist:drafts');
      return [];
    };

    await pressButton('Library');

    expect(storedDrafts).toContain('Two shifts running.');
  });

  test('receives the selection of a picker that was open when the app was destroyed', async () => {
    const { services } = await renderForm();
    services.mediaPicker.pickMedia = () => new Promise(() => {});
    await pressButton('Library');
    services.mediaPicker.pendingMedia = [createPhoto(services.fileStore)];

    await restartApp(services);

    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('discarding deletes it and its files', async () => {
    const { store, services } = await renderForm();
    await pickFromLibrary(services, [createPhoto(services.fileStore)]);

    await pressButton('Close');
    await pressButton(/Discard draft/);

    expect(screen.queryByText('Visit report')).not.toBeOnTheScreen();
    expect(selectHasUnsentWork(store.getState())).toBe(false);
    expect(services.fileStore.listStorageNames()).toEqual([]);
  });

  test('a photo imported after the draft is discarded is deleted at the next start', async () => {
    const { services } = await renderForm();
    let resolveSelection: (selection: CapturedMedia[]) => void;
    services.mediaPicker.pickMedia = () => new Promise((resolve) => (resolveSelection = resolve));
    await pressButton('Library');
    await pressButton('Close');
    await pressButton(/Discard draft/);
    await act(async () => resolveSelection([createPhoto(services.fileStore)]));

    await restartApp(services);

    expect(services.fileStore.listStorageNames()).toEqual([]);
  });

  test('closing during an import warns that the draft will lack its files', async () => {
    const { services } = await renderForm();
    services.mediaPicker.pickMedia = () => new Promise(() => {});
    await pressButton('Library');

    await pressButton('Close');

    expect(screen.getByText('Without the photos and videos still being added')).toBeOnTheScreen();
  });

  test('a kept draft reopens from Today', async () => {
    await renderForm();
    await fillField('Findings', 'Two shifts running.');
    await pressButton('Close');
    await pressButton(/Keep as a draft/);

    await pressButton(/Finish your visit report/);

    expect(screen.getByLabelText('Findings')).toHaveDisplayValue('Two shifts running.');
  });
});
