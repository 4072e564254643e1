import {
  BYTES_PER_MEGABYTE,
  createPhoto,
  createPickedDocument,
  createVideo,
} from '../../../../tests/support/capturedFiles';
import { createSignedInStore } from '../../../../tests/support/createSignedInStore';
import { importDocument, importMedia, importSelection } from '../model/fileImport';
import { isAcceptedFileType } from '../model/fileTypes';

describe('importDocument', () => {
  test('stores a file of exactly 25 MB and keeps its name', async () => {
    const { store, services } = await createSignedInStore();
    const sizeBytes = 25 * BYTES_PER_MEGABYTE;

    const importedFile = await store.dispatch(
      importDocument(createPickedDocument(services.fileStore, { sizeBytes })),
    );

    expect(importedFile).toMatchObject({ fileName: 'balanço_2026.pdf', file: { sizeBytes } });
    expect(services.fileStore.listStorageNames()).toEqual([importedFile.file.storageName]);
  });

  test.each([
    [{ sizeBytes: 25 * BYTES_PER_MEGABYTE + 1 }, 'file_too_large'],
    [{ sizeBytes: 0 }, 'empty_file'],
    [{ fileName: 'setup.exe', mimeType: 'application/octet-stream' }, 'unsupported_file_type'],
  ])('refuses %j with %s and stores nothing', async (overrides, code) => {
    const { store, services } = await createSignedInStore();

    const result = store.dispatch(importDocument(createPickedDocument(services.fileStore, overrides)));

    await expect(result).rejects.toMatchObject({ code });
    expect(services.fileStore.listStorageNames()).toEqual([]);
  });

  test('reports a full disk', async () => {
    const { store, services } = await createSignedInStore();
    services.fileStore.isDiskFull = true;

    const result = store.dispatch(importDocument(createPickedDocument(services.fileStore)));

    await expect(result).rejects.toMatchObject({ code: 'storage_write_failed' });
  });
});

test.each([
  ['NFE.XML', 'text/xml', true],
  ['contrato.pdf.p7s', 'application/octet-stream', true],
  ['CB080101.REM', 'application/octet-stream', true],
  ['Balancete 12.2026', 'application/octet-stream', true],
  ['Contrato Serra Azul.Ltda', 'application/pdf', true],
  ['backup.7z', 'application/x-7z-compressed', false],
  ['page.html', 'text/html', false],
  ['visit.mp4', 'video/mp4', false],
])('isAcceptedFileType(%j, %j) is %s', (fileName, mimeType, isExpected) => {
  expect(isAcceptedFileType(fileName, mimeType)).toBe(isExpected);
});

describe('importMedia', () => {
  test('stores a photo as JPEG', async () => {
    const { store, services } = await createSignedInStore();

    const media = await store.dispatch(importMedia(createPhoto(services.fileStore)));

    expect(media).toMatchObject({
      fileName: expect.stringMatching(/\.jpg$/),
      file: { mimeType: 'image/jpeg' },
    });
  });

  test('stores a video of exactly 60 s under the extension of its container', async () => {
    const { store, services } = await createSignedInStore();
    const video = createVideo(services.fileStore, { durationSec: 60, mimeType: 'video/quicktime' });

    const media = await store.dispatch(importMedia(video));

    expect(media).toMatchObject({ durationSec: 60, file: { storageName: expect.stringMatching(/\.mov$/) } });
  });

  test.each([
    [{ durationSec: 61 }, 'video_too_long'],
    [{ sizeBytes: 100 * BYTES_PER_MEGABYTE + 1 }, 'recording_too_large'],
    [{ sizeBytes: 0 }, 'empty_file'],
  ])('refuses a video of %j with %s', async (overrides, code) => {
    const { store, services } = await createSignedInStore();

    const result = store.dispatch(importMedia(createVideo(services.fileStore, overrides)));

    await expect(result).rejects.toMatchObject({ code });
  });

  test('reports a photo that cannot be converted', async () => {
    const { store, services } = await createSignedInStore();
    services.photoProcessor.failsConversions = true;

    const result = store.dispatch(importMedia(createPhoto(services.fileStore)));

    await expect(result).rejects.toMatchObject({ code: 'photo_conversion_failed' });
  });
});

test('importSelection does not count a refused item against the limit', async () => {
  const {
    store,
    services: { fileStore },
  } = await createSignedInStore();
  const selection = [
    createPhoto(fileStore, { sizeBytes: 0 }),
    createVideo(fileStore),
    createPhoto(fileStore),
  ];
  const onImport = jest.fn();

  const errors = await store.dispatch(importSelection(selection, 1, onImport));

  expect(onImport.mock.calls).toMatchObject([[{ kind: 'video' }]]);
  expect(errors).toMatchObject([{ code: 'empty_file' }, { code: 'too_many_media_items' }]);
});
