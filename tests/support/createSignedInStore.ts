import type { UserRecord } from '../../src/shared/api';
import { loadStore } from '../../src/store';
import { startSession, syncRecords } from '../../src/sync';
import { createFakeDeviceServices, type FakeDeviceServices } from './device';
import { FAKE_SERVER_URL, FakeServer, type RecordLists } from './FakeServer';
import { ADMIN, AGENT, ORGANIZATION, OTHER_AGENT, SECRETARY, VOTER } from './records';

export interface StoreOptions {
  user?: UserRecord;
  records?: RecordLists;
  services?: FakeDeviceServices;
}

/** Creates the real store with `user` signed in and `records` already pulled from a `FakeServer`. */
export async function createSignedInStore({
  user = AGENT,
  records = {},
  services = createFakeDeviceServices(),
}: StoreOptions = {}) {
  const server = new FakeServer();
  const users = [AGENT, OTHER_AGENT, VOTER, SECRETARY, ADMIN, user];
  server.publishChanges({ organizations: [ORGANIZATION], users, ...records });

  const store = await loadStore(services, FAKE_SERVER_URL);
  await store.dispatch(startSession('token', { user, organization: ORGANIZATION }));
  await store.dispatch(syncRecords());
  return { store, services, server };
}
