import type { UserRecord } from '../../../shared/api';
import { selectHasUnsentWork, type RootState } from '../../../store';

/** Returns the user whose outbox entries or drafts are still on this phone. */
export function selectUnsentWorkOwner(state: RootState): UserRecord | undefined {
  return selectHasUnsentWork(state) ? state.session.profile?.user : undefined;
}
