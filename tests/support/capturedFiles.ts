import type { CapturedMedia, PickedDocument } from '../../src/shared/device';
import { SAMPLE_JPEG, SAMPLE_MP4, SAMPLE_PDF, type FakeFileStore } from './device';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export function createPhoto(
  fileStore: FakeFileStore,
  { sizeBytes = SAMPLE_JPEG.length } = {},
): CapturedMedia {
  return {
    kind: 'photo',
    uri: fileStore.addTemporaryFile('photo.heic', Buffer.concat([SAMPLE_JPEG], sizeBytes)),
  };
}

export function createVideo(
  fileStore: FakeFileStore,
  { durationSec = 10, sizeBytes = SAMPLE_MP4.length, mimeType = 'video/mp4' } = {},
): CapturedMedia {
  const uri = fileStore.addTemporaryFile('video', Buffer.concat([SAMPLE_MP4], sizeBytes));
  return { kind: 'video', uri, mimeType, durationSec };
}

export function createPickedDocument(
  fileStore: FakeFileStore,
  { fileName = 'balanço_2026.pdf', mimeType = 'application/pdf', sizeBytes = SAMPLE_PDF.length } = {},
): PickedDocument {
  return {
    uri: fileStore.addTemporaryFile('document', Buffer.concat([SAMPLE_PDF], sizeBytes)),
    fileName,
    mimeType,
  };
}
