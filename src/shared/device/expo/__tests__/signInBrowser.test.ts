import { createSignInBrowser } from '../signInBrowser';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.useFakeTimers();

const { getInitialURL, addEventListener } = jest.requireMock('expo-linking');
const { openAuthSessionAsync } = jest.requireMock('expo-web-browser');

const AUTHORIZATION_URL = 'https://server.test/auth/authorize';
const REDIRECT_URL = 'alcada://auth/callback?code=1&state=2';

beforeEach(() => getInitialURL.mockResolvedValue(null));

test.each([
  [{ type: 'success', url: REDIRECT_URL }, REDIRECT_URL],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('maps the browser result %j to %s', async (result, expectedUrl) => {
  openAuthSessionAsync.mockResolvedValue(result);

  expect(await createSignInBrowser().openAuthSession(AUTHORIZATION_URL)).toBe(expectedUrl);
});

test('rejects when no browser is installed', async () => {
  openAuthSessionAsync.mockRejectedValue(new Error('No matching browser activity found'));

  await expect(createSignInBrowser().openAuthSession(AUTHORIZATION_URL)).rejects.toThrow(
    'No matching browser',
  );
});

test('reports redirect links and ignores other links', () => {
  const listener = jest.fn();
  createSignInBrowser().addRedirectListener(listener);
  const [, emitLink] = addEventListener.mock.lastCall;

  emitLink({ url: 'alcada://leads/1' });
  emitLink({ url: REDIRECT_URL });

  expect(listener.mock.calls).toEqual([[REDIRECT_URL]]);
});

test('reports the cold-start redirect only once', async () => {
  getInitialURL.mockResolvedValue(REDIRECT_URL);
  const browser = createSignInBrowser();
  const listener = jest.fn();

  browser.addRedirectListener(listener);
  browser.addRedirectListener(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[REDIRECT_URL]]);
});

test('keeps the cold-start redirect for the next listener when the first unsubscribes', async () => {
  getInitialURL.mockResolvedValue(REDIRECT_URL);
  const browser = createSignInBrowser();
  const unsubscribe = browser.addRedirectListener(jest.fn());
  const nextListener = jest.fn();

  unsubscribe();
  browser.addRedirectListener(nextListener);
  await jest.runAllTimersAsync();

  expect(nextListener).toHaveBeenCalledWith(REDIRECT_URL);
});
