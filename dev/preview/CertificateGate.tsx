import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { fontAssets, ThemeProvider } from '../../src/shared/theme';
import { CertificatePage } from './CertificatePage';

const RETRY_DELAY_MS = 2000;
const REQUEST_TIMEOUT_MS = 10_000;
// Browsers forget a certificate exception, so the result is kept only for the life of the tab.
const SESSION_STORAGE_KEY = 'preview.isGateOpen';

interface CertificateGateProps {
  serverUrl: string;
  children: ReactNode;
}

/** A page cannot tell an untrusted certificate from a stopped server: both reject the request. */
function checkServerHealth(serverUrl: string): Promise<boolean> {
  return fetch(`${serverUrl}/health`, {
    mode: 'no-cors',
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).then(
    () => true,
    () => false,
  );
}

/** Withholds `children` until this tab reaches `serverUrl` or the user continues offline. */
export function CertificateGate({ serverUrl, children }: CertificateGateProps): ReactNode {
  const [isOpen, setIsOpen] = useState(() => sessionStorage.getItem(SESSION_STORAGE_KEY) !== null);
  const [hasCheckFailed, setHasCheckFailed] = useState(false);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useFonts(fontAssets);

  useEffect(() => {
    if (isOpen) {
      sessionStorage.setItem(SESSION_STORAGE_KEY, 'true');
      return;
    }
    async function pollServer(): Promise<void> {
      if (await checkServerHealth(serverUrl)) {
        setIsOpen(true);
      } else {
        setHasCheckFailed(true);
      }
    }
    void pollServer();
    const timer = setInterval(pollServer, RETRY_DELAY_MS);
    return () => clearInterval(timer);
  }, [isOpen, serverUrl]);

  if (isOpen) {
    return children;
  }
  return (
    <ThemeProvider colorScheme={colorScheme}>
      {hasCheckFailed && <CertificatePage serverUrl={serverUrl} onContinueOffline={() => setIsOpen(true)} />}
    </ThemeProvider>
  );
}
