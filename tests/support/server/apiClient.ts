import axios, { type AxiosInstance } from 'axios';
import accounts from '../../../dev/accounts.json';
import { nodeCryptoService } from '../device/system';
import type { ServerAddress } from './devServer';

const CLIENT_PARAMETERS = { client_id: 'alcada-app', redirect_uri: 'alcada://auth/callback' };

/** `username` is the local part of an email address in dev/accounts.json. */
export function getAccount(username: string) {
  const account = accounts.find(({ email }) => email === `${username}@example.com`);
  if (!account) {
    throw new Error(`dev/accounts.json has no account with username ${username}`);
  }
  return account;
}

/** Posts the sign-in form as a browser would, and returns the URL that it redirects to. */
export async function submitSignInForm(
  { httpsAgent }: ServerAddress,
  authorizationUrl: string,
  username: string,
): Promise<string> {
  const { email, password } = getAccount(username);
  const response = await axios.post(authorizationUrl, new URLSearchParams({ email, password }).toString(), {
    httpsAgent,
    proxy: false,
    maxRedirects: 0,
    validateStatus: (status) => status === 302 || status === 303,
  });
  return response.headers.location;
}

/** Signs in as `username`, so that a test can act as another user without a screen. */
export async function createApiClient(server: ServerAddress, username: string): Promise<AxiosInstance> {
  const client = axios.create({ baseURL: server.url, httpsAgent: server.httpsAgent, proxy: false });
  const codeVerifier = await nodeCryptoService.generateSecret();
  const query = new URLSearchParams({
    ...CLIENT_PARAMETERS,
    response_type: 'code',
    code_challenge: await nodeCryptoService.computeSha256(codeVerifier),
    code_challenge_method: 'S256',
  });
  const redirectUrl = await submitSignInForm(server, `${server.url}/auth/authorize?${query}`, username);
  const form = new URLSearchParams({
    ...CLIENT_PARAMETERS,
    grant_type: 'authorization_code',
    code: new URL(redirectUrl).searchParams.get('code') ?? '',
    code_verifier: codeVerifier,
  });
  const response = await client.post('/auth/token', form.toString());
  client.defaults.headers.Authorization = `Bearer ${response.data.access_token}`;
  return client;
}
