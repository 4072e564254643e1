import { buildTaskCreation } from '../../../tests/support/changes';
import { FAKE_SERVER_URL } from '../../../tests/support/FakeServer';
import { ORGANIZATION, OTHER_AGENT } from '../../../tests/support/records';
import { loadStore, selectIsSignedIn } from '../../store';
import { saveChanges } from '../outboxWrites';
import { signOut, startSession } from '../session';
import { advanceTime, startEngine } from './support';

const OTHER_PROFILE = { user: OTHER_AGENT, organization: ORGANIZATION };

test("an interrupted sign-in does not pair the new user with the previous user's token", async () => {
  const { store, services } = await startEngine();
  jest.spyOn(services.tokenStore, 'deleteToken').mockRejectedValueOnce(new Error('Keychain unavailable'));
  jest.spyOn(services.tokenStore, 'writeToken').mockRejectedValueOnce(new Error('Keychain unavailable'));
  await Promise.allSettled([store.dispatch(signOut())]);
  await Promise.allSettled([store.dispatch(startSession('other-token', OTHER_PROFILE))]);

  const restartedStore = await loadStore(services, FAKE_SERVER_URL);

  expect(selectIsSignedIn(restartedStore.getState())).toBe(false);
});

test("a save that completes after sign-out is not sent with the next user's token", async () => {
  const { store, server } = await startEngine();
  await store.dispatch(signOut());
  await store.dispatch(saveChanges([buildTaskCreation()]));

  await store.dispatch(startSession('other-token', OTHER_PROFILE));
  await advanceTime();

  expect(server.listRequestBodies('POST /tasks')).toEqual([]);
});
