import type { AgendaItemRecord } from '../../../shared/api';
import {
  selectCommitteesById,
  selectCurrentUser,
  selectHasRole,
  selectLeadsById,
  type RootState,
} from '../../../store';

/** `secretaryRequired` applies to the lead's owner once the meeting is in session. */
type WithdrawalPermission = 'granted' | 'secretaryRequired' | 'denied';

export function selectWithdrawalPermission(state: RootState, item: AgendaItemRecord): WithdrawalPermission {
  if (selectHasRole(state, 'secretary')) {
    return 'granted';
  }
  const isOwner = selectLeadsById(state).get(item.leadId)?.ownerId === selectCurrentUser(state).id;
  if (!isOwner || !selectHasRole(state, 'agent')) {
    return 'denied';
  }
  const isInSession = selectCommitteesById(state).get(item.committeeId)?.status === 'in_session';
  return isInSession ? 'secretaryRequired' : 'granted';
}
