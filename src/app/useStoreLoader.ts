import { useCallback, useEffect, useState } from 'react';
import type { DeviceServices } from '../shared/device';
import { loadStore, type AppStore } from '../store';

type LoadResult = { store: AppStore } | { error: unknown };

interface StoreLoader {
  /** Null while loading. */
  result: LoadResult | null;
  retryLoading(): void;
}

export function useStoreLoader(services: DeviceServices, serverUrl: string): StoreLoader {
  const [result, setResult] = useState<LoadResult | null>(null);
  const isLoading = result === null;

  useEffect(() => {
    if (isLoading) {
      loadStore(services, serverUrl).then(
        (store) => setResult({ store }),
        (error: unknown) => setResult({ error }),
      );
    }
  }, [isLoading, serverUrl, services]);

  return { result, retryLoading: useCallback(() => setResult(null), []) };
}
