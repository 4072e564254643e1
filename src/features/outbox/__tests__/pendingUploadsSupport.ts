import { act } from '@testing-library/react-native';
import { buildLead, buildMediaItem, buildStatement, buildVisit } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { type Change } from '../../../store';
import { saveChanges } from '../../../sync';

export const MEGABYTE = 1024 ** 2;
export const LEAD = buildLead();
const VISIT = buildVisit({ leadId: LEAD.id });
export const STATEMENT = buildStatement({ leadId: LEAD.id });
const STORED_PHOTO = buildMediaItem({ parentId: VISIT.id, sizeBytes: 4 * MEGABYTE });
export const VIDEO_UPLOAD: Change = {
  op: 'uploadMedia',
  recordId: 'video-id',
  title: VISIT.purpose,
  payload: { parentType: 'visit', parentId: VISIT.id, kind: 'video', fileName: 'plant.mp4' },
  file: { storageName: 'video.mp4', mimeType: 'video/mp4', sizeBytes: 15 * MEGABYTE },
};

export async function renderPendingUploads({ isOffline = false } = {}) {
  const records = {
    leads: [LEAD],
    visits: [VISIT],
    mediaItems: [STORED_PHOTO],
    financialStatements: [STATEMENT],
  };
  const app = await renderScreen('PendingUploads', undefined, { isOffline, records });
  const { fileStore } = app.services;
  fileStore.writeBytes(fileStore.getUri('video.mp4'), new Uint8Array(1));
  const queueChanges = (changes: Change[]) => act(() => app.store.dispatch(saveChanges(changes)));
  return { ...app, queueChanges };
}

afterEach(() => jest.restoreAllMocks());
