import { buildDeletion, buildTaskCreation } from '../../../tests/support/changes';
import { buildLead } from '../../../tests/support/records';
import { pullSettled, selectLeadsById } from '../../store';
import { syncRecords } from '../synchronize';
import { advanceTime, startEngine } from './support';

const ALL_BACKOFFS_MS = 635_000;
const REQUEST_TIMEOUT_MS = 20_000;

async function queueFailingTask(status = 503) {
  const engine = await startEngine();
  engine.server.setError('POST /tasks', status);
  await engine.queueChanges(buildTaskCreation());
  return { ...engine, countAttempts: () => engine.server.listRequestBodies('POST /tasks').length };
}

test.each([
  [4_999, 1],
  [5_000, 2],
  [34_999, 2],
  [35_000, 3],
  [335_000, 4],
  [ALL_BACKOFFS_MS, 5],
  [ALL_BACKOFFS_MS * 2, 5],
])('after %i ms a failing entry has had %i attempts', async (elapsedMs, expectedAttemptCount) => {
  const { countAttempts } = await queueFailingTask();

  await advanceTime(elapsedMs);

  expect(countAttempts()).toBe(expectedAttemptCount);
});

test('the fifth failure marks the entry as failed', async () => {
  const { getEntries } = await queueFailingTask();

  await advanceTime(ALL_BACKOFFS_MS);

  expect(getEntries()).toMatchObject([{ status: 'failed', attempts: 5 }]);
});

test.each([
  [408, 'pending'],
  [429, 'pending'],
  [500, 'pending'],
  [403, 'refused'],
  [422, 'refused'],
])('status %i leaves the entry %s', async (status, expectedStatus) => {
  const { getEntries } = await queueFailingTask(status);

  expect(getEntries()).toMatchObject([{ status: expectedStatus }]);
});

test('every attempt sends the entry id as its idempotency key', async () => {
  const { server, getEntries } = await queueFailingTask();

  await advanceTime(5_000);

  const [{ id }] = getEntries();
  expect(server.requests.flatMap((request) => request.idempotencyKey ?? [])).toEqual([id, id]);
});

test('no attempt is counted while the phone is offline', async () => {
  const { queueChanges, setOnline, getEntries } = await startEngine();
  await setOnline(false);

  await queueChanges(buildTaskCreation());
  await advanceTime(ALL_BACKOFFS_MS);

  expect(getEntries()).toMatchObject([{ status: 'pending', attempts: 0 }]);
});

test('setting the clock back does not extend the backoff', async () => {
  const { countAttempts } = await queueFailingTask();

  jest.setSystemTime(Date.now() - 3_600_000);
  await advanceTime(5_000);

  expect(countAttempts()).toBe(2);
});

test('foregrounding skips the backoff', async () => {
  const { services, countAttempts } = await queueFailingTask();

  services.system.setForeground(true);
  await advanceTime();

  expect(countAttempts()).toBe(2);
});

test('reconnecting requeues a failed entry', async () => {
  const { setOnline, countAttempts } = await queueFailingTask();
  await advanceTime(ALL_BACKOFFS_MS);

  await setOnline(false);
  await setOnline(true);

  expect(countAttempts()).toBe(6);
});

test('a server that becomes reachable again requeues a failed entry', async () => {
  const { store, countAttempts } = await queueFailingTask();
  await advanceTime(ALL_BACKOFFS_MS);
  store.dispatch(pullSettled({ code: 'server_unreachable', message: '' }));

  await store.dispatch(syncRecords());
  await advanceTime();

  expect(countAttempts()).toBe(6);
});

describe('with 50 queued entries whose requests time out', () => {
  async function queueTimingOutTasks() {
    const engine = await startEngine();
    engine.server.setHandler(
      'POST /tasks',
      () => new Promise((_resolve, reject) => setTimeout(reject, REQUEST_TIMEOUT_MS, new Error('ETIMEDOUT'))),
    );
    await engine.queueChanges(...Array.from({ length: 50 }, () => buildTaskCreation()));
    return engine;
  }

  test('a pull runs after the first timeout', async () => {
    const { store, server } = await queueTimingOutTasks();
    server.publishChanges({ leads: [buildLead()] });

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(selectLeadsById(store.getState()).size).toBe(1);
  });

  test('the push resumes after that pull', async () => {
    const { server } = await queueTimingOutTasks();

    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(server.listRequestBodies('POST /tasks')).toHaveLength(2);
  });
});

test.each([200, 302, 401, 403, 404, 502])(
  "a proxy's HTML page with status %i counts as a failed attempt",
  async (status) => {
    const { server, queueChanges, getEntries } = await startEngine();
    server.setHandler('DELETE /tasks/task-id', () => ({ status, body: '<html>Under maintenance</html>' }));

    await queueChanges(buildDeletion('deleteTask', 'task-id'));

    expect(getEntries()).toMatchObject([{ status: 'pending', lastError: { code: 'server_unreachable' } }]);
  },
);
