import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { fontAssets, ThemeProvider } from '../../src/shared/theme';
import { CertificatePage } from './CertificatePage';

const RETRY_DELAY_MS = 2000;
const REQUEST_TIMEOUT_MS = 10_000;

type ServerStatus = 'checking' | 'unreachable' | 'reached';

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

function useServerStatus(serverUrl: string): ServerStatus {
  const storageKey = `preview.reachedServer.${serverUrl}`;
  const [status, setStatus] = useState<ServerStatus>(() =>
    localStorage.getItem(storageKey) ? 'reached' : 'checking',
  );
  const hasReachedServer = status === 'reached';

  useEffect(() => {
    if (hasReachedServer) {
      return;
    }
    async function updateStatus(): Promise<void> {
      if (await checkServerHealth(serverUrl)) {
        localStorage.setItem(storageKey, 'true');
      }
      setStatus(localStorage.getItem(storageKey) ? 'reached' : 'unreachable');
    }
    void updateStatus();
    const timer = setInterval(updateStatus, RETRY_DELAY_MS);
    return () => clearInterval(timer);
  }, [hasReachedServer, serverUrl, storageKey]);

  return status;
}

/** Withholds `children` until this browser profile has reached `serverUrl` once, so offline starts work. */
export function CertificateGate({
  serverUrl,
  children,
}: {
  serverUrl: string;
  children: ReactNode;
}): ReactNode {
  const status = useServerStatus(serverUrl);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useFonts(fontAssets);

  if (status === 'reached') {
    return children;
  }
  return (
    <ThemeProvider colorScheme={colorScheme}>
      {status === 'unreachable' && <CertificatePage serverUrl={serverUrl} />}
    </ThemeProvider>
  );
}
