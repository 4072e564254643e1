import type { SignInBrowser } from '../../../src/shared/device';

const CALLBACK_PATH = '/auth/callback';

/** Signs in by leaving the page, so the app sees each redirect as a cold start. */
export const signInBrowser: SignInBrowser = {
  getRedirectUri: () => window.location.origin + CALLBACK_PATH,

  openAuthSession(authorizationUrl) {
    window.location.assign(authorizationUrl);
    // This page resumes only when the Back button restores it from the back-forward cache.
    return new Promise((resolve) => {
      window.addEventListener('pageshow', () => resolve(null), { once: true });
    });
  },

  addRedirectListener(listener) {
    const timer = setTimeout(() => {
      const { href, pathname } = window.location;
      if (pathname === CALLBACK_PATH) {
        window.history.replaceState(null, '', '/');
        listener(href);
      }
    });
    return () => clearTimeout(timer);
  },
};
