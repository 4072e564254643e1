import { useCallback, useEffect, useState } from 'react';
import type { DeviceServices } from '../shared/device';
import { loadStore, type AppStore } from '../store';

type LoadResult = { store: AppStore } | { error: unknown };

interface StoreLoader {
  /** Null while loading. */
  result: LoadResult | null;
  retryLoading(): void;
}

// Android remounts the root component when it recreates the activity, while uploads keep running.
// A second store on the same storage would overwrite the outbox of the first.
const storesByServices = new WeakMap<DeviceServices, Promise<AppStore>>();

function loadStoreOnce(services: DeviceServices, serverUrl: string): Promise<AppStore> {
  const pendingStore = storesByServices.get(services) ?? loadStore(services, serverUrl);
  storesByServices.set(services, pendingStore);
  pendingStore.catch(() => storesByServices.delete(services));
  return pendingStore;
}

export function useStoreLoader(services: DeviceServices, serverUrl: string): StoreLoader {
  const [result, setResult] = useState<LoadResult | null>(null);
  const isLoading = result === null;

  useEffect(() => {
    if (isLoading) {
      loadStoreOnce(services, serverUrl).then(
        (store) => setResult({ store }),
        (error: unknown) => setResult({ error }),
      );
    }
  }, [isLoading, serverUrl, services]);

  return { result, retryLoading: useCallback(() => setResult(null), []) };
}
