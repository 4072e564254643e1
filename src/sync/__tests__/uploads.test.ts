import { buildVisitChanges } from '../../../tests/support/changes';
import { buildLead, buildMediaItem, buildVisit } from '../../../tests/support/records';
import type { FileUploader } from '../../shared/device';
import { discardEntry } from '../outboxWrites';
import { advanceTime, startEngine } from './support';

const stallUpload = () => new Promise<never>(() => {});

async function queuePhoto(sendRequest: FileUploader['uploadFile']) {
  const lead = buildLead();
  const engine = await startEngine({ records: { leads: [lead] } });
  const changes = buildVisitChanges(lead.id, engine.services.fileStore, 1);
  engine.server.setResponse('POST /visits', buildVisit({ id: changes[0].recordId, leadId: lead.id }));
  engine.services.fileUploader.sendRequest = sendRequest;
  await engine.queueChanges(...changes);
  return engine;
}

test("the phone's copy of a file is deleted after its upload", async () => {
  const { services } = await queuePhoto(async () => ({
    status: 201,
    body: JSON.stringify(buildMediaItem()),
  }));

  expect(services.fileStore.listStorageNames()).toEqual([]);
});

test("a refused upload keeps the phone's copy", async () => {
  const { services } = await queuePhoto(async () => ({
    status: 415,
    body: '{"code":"unsupported_photo","message":""}',
  }));

  expect(services.fileStore.listStorageNames()).toHaveLength(1);
});

test("a proxy's HTML 413 is reported as a size refusal", async () => {
  const { getEntries } = await queuePhoto(async () => ({ status: 413, body: '<html>Too large</html>' }));

  expect(getEntries()).toMatchObject([{ status: 'refused', lastError: { code: 'payload_too_large' } }]);
});

test('an upload without progress for a minute counts as a failed attempt', async () => {
  const { getEntries } = await queuePhoto(stallUpload);

  await advanceTime(60_000);

  expect(getEntries()).toMatchObject([{ status: 'pending', attempts: 1 }]);
});

test('an upload interrupted by going offline counts no attempt', async () => {
  const { setOnline, getEntries } = await queuePhoto(stallUpload);

  await setOnline(false);
  await advanceTime(60_000);

  expect(getEntries()).toMatchObject([{ status: 'pending', attempts: 0 }]);
});

test('discarding an entry aborts its upload', async () => {
  const { store, services, getEntries } = await queuePhoto(stallUpload);

  await store.dispatch(discardEntry(getEntries()[0].id));
  await advanceTime(1_000);

  expect(services.fileUploader.requests[0].signal.aborted).toBe(true);
});

test('a file that is no longer on the phone is refused', async () => {
  const { services, getEntries } = await queuePhoto(() => Promise.reject(new Error('ECONNRESET')));
  await services.fileStore.clearFiles();

  await advanceTime(5_000);

  expect(getEntries()).toMatchObject([{ status: 'refused', lastError: { code: 'file_missing' } }]);
});
