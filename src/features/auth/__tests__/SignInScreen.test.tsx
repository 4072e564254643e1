import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { createFakeDeviceServices, type FakeDeviceServices } from '../../../../tests/support/device';
import { FAKE_SERVER_URL, FakeServer } from '../../../../tests/support/FakeServer';
import { AGENT, ORGANIZATION, OTHER_AGENT } from '../../../../tests/support/records';
import { renderScreen } from '../../../../tests/support/renderScreen';
import { App } from '../../../app/App';
import { draftChanged, selectDraft } from '../../../store';
import { syncRecords } from '../../../sync';

function buildRedirectUrl(authorizationUrl: string) {
  return `alcada://auth/callback?code=abc&state=${new URL(authorizationUrl).searchParams.get('state')}`;
}

function acceptSignIn(server: FakeServer, services: FakeDeviceServices, user = AGENT) {
  server.setResponse('GET /health', {});
  server.setResponse('POST /auth/token', { access_token: 'new-token' });
  server.setResponse('POST /auth/session', { user, organization: ORGANIZATION });
  services.signInBrowser.completeSignIn = async (authorizationUrl) => buildRedirectUrl(authorizationUrl);
}

async function renderSignInScreen(services = createFakeDeviceServices()) {
  const server = new FakeServer();
  acceptSignIn(server, services);
  await renderAsync(<App services={services} serverUrl={FAKE_SERVER_URL} />);
  return { server, services };
}

async function renderExpiredSessionWithDraft() {
  const { store, server, services } = await renderScreen('Tabs', undefined);
  server.setError('GET /sync', 401, { code: 'authentication_required' });
  await act(() => {
    store.dispatch(draftChanged({ key: 'note', value: 'Unsent text' }));
    return store.dispatch(syncRecords());
  });
  return { store, services, server: new FakeServer() };
}

async function pressSignIn() {
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Sign in with your organization' }));
}

test('a successful sign-in opens Today', async () => {
  await renderSignInScreen();

  await pressSignIn();

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

test('closing the browser shows that sign-in was cancelled', async () => {
  const { services } = await renderSignInScreen();
  services.signInBrowser.completeSignIn = async () => null;

  await pressSignIn();

  expect(await screen.findByText('Sign-in was cancelled.')).toBeOnTheScreen();
});

test('an unreachable server shows a retry message without opening the browser', async () => {
  const { services, server } = await renderSignInScreen();
  server.setHandler('GET /health', () => Promise.reject(new Error('ECONNREFUSED')));

  await pressSignIn();

  expect(await screen.findByText(/server could not be reached/)).toBeOnTheScreen();
  expect(services.signInBrowser.authorizationUrls).toEqual([]);
});

test('a redirect with an unknown state is not exchanged', async () => {
  const { services, server } = await renderSignInScreen();
  services.signInBrowser.completeSignIn = async () => 'alcada://auth/callback?code=abc&state=forged';

  await pressSignIn();

  expect(server.listRequestBodies('POST /auth/token')).toEqual([]);
});

test('a redirect delivered twice is exchanged once', async () => {
  const { services, server } = await renderSignInScreen();
  services.signInBrowser.completeSignIn = async (authorizationUrl) => {
    services.signInBrowser.emitRedirect(buildRedirectUrl(authorizationUrl));
    return buildRedirectUrl(authorizationUrl);
  };

  await pressSignIn();

  expect(server.listRequestBodies('POST /auth/token')).toHaveLength(1);
});

test('a redirect that cold-starts the app completes the sign-in', async () => {
  const { services } = await renderSignInScreen();
  services.signInBrowser.completeSignIn = async () => null;
  await pressSignIn();
  await screen.unmountAsync();
  services.signInBrowser.initialRedirectUrl = buildRedirectUrl(services.signInBrowser.authorizationUrls[0]);

  await renderSignInScreen({ ...services });

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('a removed membership shows the not-authorized message', async () => {
  const { store, server } = await renderScreen('Tabs', undefined);
  server.setError('GET /sync', 403, { code: 'membership_required' });

  await act(() => store.dispatch(syncRecords()));

  expect(screen.getByText('Your account is not authorized for this organization.')).toBeOnTheScreen();
});

test.each([
  { scenario: 'the same user resumes it', user: AGENT, isConfirmed: true, expectedDraft: 'Unsent text' },
  {
    scenario: 'another user who declines leaves it',
    user: OTHER_AGENT,
    isConfirmed: false,
    expectedDraft: 'Unsent text',
  },
  {
    scenario: 'another user who confirms discards it',
    user: OTHER_AGENT,
    isConfirmed: true,
    expectedDraft: undefined,
  },
])('with unsent work from an expired session, $scenario', async ({ user, isConfirmed, expectedDraft }) => {
  const { store, server, services } = await renderExpiredSessionWithDraft();
  acceptSignIn(server, services, user);
  services.dialogs.isConfirmed = isConfirmed;

  await pressSignIn();

  expect(selectDraft(store.getState(), 'note')).toBe(expectedDraft);
});
