import { buildRequest, sendHttpRequest, type SessionProfile, type TokenResponse } from '../../../shared/api';
import { SerialQueue } from '../../../shared/async/SerialQueue';
import type { DeviceServices } from '../../../shared/device';
import { getLanguage } from '../../../shared/i18n';

const CLIENT_ID = 'alcada-app';
const PENDING_REQUEST_KEY = 'auth:pendingRequest';
const HEALTH_TIMEOUT_MS = 8_000;

interface PendingRequest {
  state: string;
  codeVerifier: string;
}

interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
}

/** The OAuth authorization code flow with PKCE. */
export class AuthorizationFlow {
  private readonly redirectQueue = new SerialQueue();

  constructor(
    private readonly services: DeviceServices,
    private readonly serverUrl: string,
  ) {}

  /** Resolves with the redirect URL, or with null when the user closes the browser. */
  async openSignInPage(): Promise<string | null> {
    const { crypto, keyValueStore, signInBrowser } = this.services;
    // Otherwise an unreachable server would show the browser's own error page.
    await sendHttpRequest(this.serverUrl, null, {
      ...buildRequest('get', '/health', {}),
      timeoutMs: HEALTH_TIMEOUT_MS,
    });

    const request: PendingRequest = {
      state: await crypto.generateSecret(),
      codeVerifier: await crypto.generateSecret(),
    };
    // Stored because the system may kill the app while the browser is in front.
    await keyValueStore.setItem(PENDING_REQUEST_KEY, JSON.stringify(request));
    const query = new URLSearchParams({
      response_type: 'code',
      client_id: CLIENT_ID,
      redirect_uri: signInBrowser.getRedirectUri(),
      state: request.state,
      code_challenge: await crypto.computeSha256(request.codeVerifier),
      code_challenge_method: 'S256',
      ui_locales: getLanguage(),
    });
    return signInBrowser.openAuthSession(`${this.serverUrl}/auth/authorize?${query}`);
  }

  /** Resolves with null if `redirectUrl` answers no pending request. Android can deliver a redirect twice. */
  consumeRedirect(redirectUrl: string): Promise<AuthorizationGrant | null> {
    const { keyValueStore } = this.services;
    return this.redirectQueue.runTask(async () => {
      const storedRequest = await keyValueStore.getItem(PENDING_REQUEST_KEY);
      const request = storedRequest ? (JSON.parse(storedRequest) as PendingRequest) : null;
      const { searchParams } = new URL(redirectUrl);
      const code = searchParams.get('code');
      if (!code || !request || request.state !== searchParams.get('state')) {
        return null;
      }
      await keyValueStore.removeItem(PENDING_REQUEST_KEY);
      return { code, codeVerifier: request.codeVerifier };
    });
  }

  /** Rejects with `membership_required` for an account that belongs to no organization. */
  async exchangeGrant(grant: AuthorizationGrant): Promise<{ token: string; profile: SessionProfile }> {
    const form = new URLSearchParams({
      grant_type: 'authorization_code',
      client_id: CLIENT_ID,
      redirect_uri: this.services.signInBrowser.getRedirectUri(),
      code: grant.code,
      code_verifier: grant.codeVerifier,
    });
    const { access_token: token } = await sendHttpRequest<TokenResponse>(this.serverUrl, null, {
      method: 'post',
      url: '/auth/token',
      body: form.toString(),
    });
    const profile = await sendHttpRequest(this.serverUrl, token, buildRequest('post', '/auth/session', {}));
    return { token, profile };
  }
}
