import { buildTaskCreation } from '../../../tests/support/changes';
import { FakeServer } from '../../../tests/support/FakeServer';
import { buildLead, buildMediaItem, buildTask, buildVisit } from '../../../tests/support/records';
import { selectLeadsById } from '../../store';
import { signOut } from '../session';
import { syncRecords } from '../synchronize';
import { advanceTime, startEngine } from './support';

const lead = buildLead();

function expireCursorOnce(server: FakeServer, restoredLead = buildLead()) {
  server.setHandler('GET /sync', () => {
    new FakeServer().publishChanges({ leads: [restoredLead] });
    return { status: 410, body: { code: 'cursor_expired', message: '' } };
  });
}

test('a pull reads every page', async () => {
  const { store, server } = await startEngine();
  server.publishChanges({ leads: [buildLead()] });
  server.publishChanges({ leads: [buildLead()] });

  await store.dispatch(syncRecords());

  expect(selectLeadsById(store.getState()).size).toBe(2);
});

test('changes arrive within a minute without the socket', async () => {
  const { store, server } = await startEngine();
  server.publishChanges({ leads: [lead] });

  await advanceTime(60_000);

  expect(selectLeadsById(store.getState()).has(lead.id)).toBe(true);
});

test("a lead's tombstone removes its children", async () => {
  const visit = buildVisit({ leadId: lead.id });
  const { store, server } = await startEngine({
    records: {
      leads: [lead],
      visits: [visit],
      tasks: [buildTask({ leadId: lead.id })],
      mediaItems: [buildMediaItem({ parentId: visit.id, leadId: lead.id })],
    },
  });
  server.publishChanges({ deletions: [{ collection: 'leads', id: lead.id }] });

  await store.dispatch(syncRecords());

  const { leads, visits, tasks, mediaItems } = store.getState().records.collections;
  expect([...leads, ...visits, ...tasks, ...mediaItems]).toEqual([]);
});

test('an expired cursor replaces the records', async () => {
  const { store, server } = await startEngine({ records: { leads: [lead] } });
  const restoredLead = buildLead();
  expireCursorOnce(server, restoredLead);

  await store.dispatch(syncRecords());

  expect([...selectLeadsById(store.getState()).keys()]).toEqual([restoredLead.id]);
});

test('an expired cursor keeps the outbox', async () => {
  const { server, queueChanges, getEntries } = await startEngine();
  expireCursorOnce(server);

  await queueChanges(buildTaskCreation());

  expect(getEntries()).toHaveLength(1);
});

test('records that a full disk kept out of storage are written by the next pull', async () => {
  const { store, server, services } = await startEngine();
  services.recordStore.failsWrites = true;
  server.publishChanges({ leads: [lead] });
  await store.dispatch(syncRecords());
  services.recordStore.failsWrites = false;

  await store.dispatch(syncRecords());

  expect(services.recordStore.rows.has(`leads/${lead.id}`)).toBe(true);
});

test.each([
  [401, 'authentication_required'],
  [403, 'membership_required'],
])('status %i with code %s clears the token and the stored records', async (status, code) => {
  const { store, server, services } = await startEngine({ records: { leads: [lead] } });
  server.setError('GET /sync', status, { code });

  await store.dispatch(syncRecords());

  expect(services.tokenStore.token).toBeNull();
  expect(services.recordStore.rows.size).toBe(0);
});

test('a page that arrives during sign-out is not stored', async () => {
  const { store, server, services } = await startEngine();
  server.publishChanges({ leads: [lead] });

  await Promise.all([store.dispatch(syncRecords()), store.dispatch(signOut())]);

  expect(services.recordStore.rows.size).toBe(0);
});
