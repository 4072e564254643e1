import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { SignInBrowser } from '../contracts/network';

const REDIRECT_URI = 'alcada://auth/callback';

export function createSignInBrowser(): SignInBrowser {
  // getInitialURL returns the same link for the life of the process, even after a sign-out.
  let hasReportedInitialUrl = false;

  return {
    getRedirectUri: () => REDIRECT_URI,

    async openAuthSession(authorizationUrl) {
      // An ephemeral session shares no cookies with Safari, so iOS shows no consent alert.
      const result = await openAuthSessionAsync(authorizationUrl, REDIRECT_URI, {
        preferEphemeralSession: true,
      });
      return result.type === 'success' ? result.url : null;
    },

    addRedirectListener(listener) {
      let isSubscribed = true;

      function reportRedirect(url: string | null): void {
        if (url?.startsWith(`${REDIRECT_URI}?`)) {
          listener(url);
        }
      }

      const subscription = Linking.addEventListener('url', ({ url }) => reportRedirect(url));
      void Linking.getInitialURL().then((url) => {
        if (isSubscribed && !hasReportedInitialUrl) {
          hasReportedInitialUrl = true;
          reportRedirect(url);
        }
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
