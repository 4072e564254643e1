import { useCallback } from 'react';
import { useAppDispatch } from '../store';
import { forceSync } from './synchronize';

/** Returns the handler for pull-to-refresh and "Sync now". */
export function useForceSync(): () => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(forceSync()), [dispatch]);
}
