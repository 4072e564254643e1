import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { fileStore } from '../fileStore';
import { File, resetFileSystem, sizesByUri } from './fileSystemMock';

jest.mock('expo-file-system', () => jest.requireActual('./fileSystemMock'));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));

const TEMPORARY_URI = 'file:///cache/Camera/capture.jpg';
const RECORDING_URI = `file:///documents/${Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio'}/recording-1.m4a`;

beforeEach(() => {
  resetFileSystem();
  sizesByUri.set(TEMPORARY_URI, 1200);
});

test('moves an imported file from the cache to the document directory', async () => {
  await fileStore.importFile(TEMPORARY_URI, 'photo.jpg');

  expect([...sizesByUri.keys()]).toEqual(['file:///documents/Captures/photo.jpg']);
});

test('rejects an import when the disk is full', async () => {
  jest.spyOn(File.prototype, 'move').mockRejectedValueOnce(new Error('No space left on device'));

  await expect(fileStore.importFile(TEMPORARY_URI, 'photo.jpg')).rejects.toThrow('No space left');
});

test.each([
  [TEMPORARY_URI, 1200],
  ['file:///cache/missing.jpg', null],
])('reports the size of %s as %s', async (uri, expectedSize) => {
  expect(await fileStore.getSizeBytes(uri)).toBe(expectedSize);
});

test('resolves a recording name to the directory that expo-audio writes to', () => {
  expect(fileStore.getUri('recording-1.m4a')).toBe(RECORDING_URI);
});

test('lists captures and recordings, but no temporary file', async () => {
  sizesByUri.set(fileStore.getUri('photo.jpg'), 1).set(RECORDING_URI, 1);

  expect(await fileStore.listFiles()).toEqual(['photo.jpg', 'recording-1.m4a']);
});

test('deletes a stored file', async () => {
  await fileStore.importFile(TEMPORARY_URI, 'photo.jpg');

  await fileStore.deleteFile('photo.jpg');

  expect(sizesByUri.size).toBe(0);
});

test('resolves when the file to delete is absent', async () => {
  await expect(fileStore.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('clearFiles deletes captures, recordings and temporary originals', async () => {
  sizesByUri.set(fileStore.getUri('photo.jpg'), 1).set(RECORDING_URI, 1);

  await fileStore.clearFiles();

  expect(sizesByUri.size).toBe(0);
});

test('clearCaches deletes viewed files and keeps captures', async () => {
  await fileStore.importFile(TEMPORARY_URI, 'photo.jpg');
  sizesByUri.set('file:///cache/ViewedFiles/1/Ata.pdf', 1);

  await fileStore.clearCaches();

  expect([...sizesByUri.keys()]).toEqual([fileStore.getUri('photo.jpg')]);
});

test('clearCaches empties both image caches', async () => {
  jest.clearAllMocks();

  await fileStore.clearCaches();

  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
