import { createSelector } from '@reduxjs/toolkit';
import type { Tone } from '../../../shared/theme';
import type { IconName } from '../../../shared/ui';
import { selectHasSynced, type RootState } from '../../../store';
import { SYNC_STATE_STYLES } from '../../../sync';
import { needsAttention, selectPendingUploads } from './pendingUploads';

type ConnectionProblem = 'offline' | 'unreachable';
type OverallStatus = ConnectionProblem | 'attention' | 'sending' | 'downloading' | 'synced';

export const OVERALL_STATUS_STYLES: Record<OverallStatus, { tone: Tone; icon: IconName }> = {
  offline: SYNC_STATE_STYLES.local,
  unreachable: { tone: 'warning', icon: 'alert-triangle' },
  attention: SYNC_STATE_STYLES.failed,
  sending: SYNC_STATE_STYLES.uploading,
  downloading: { tone: 'info', icon: 'download-cloud' },
  synced: SYNC_STATE_STYLES.synced,
};

export function selectPendingCount(state: RootState): number {
  return selectPendingUploads(state).length;
}

export const selectAttentionCount = createSelector(
  [selectPendingUploads],
  (uploads) => uploads.filter(needsAttention).length,
);

export function selectConnectionProblem({ syncStatus }: RootState): ConnectionProblem | null {
  if (!syncStatus.isOnline) {
    return 'offline';
  }
  return syncStatus.pullError ? 'unreachable' : null;
}

/** The connection comes first, so that a conflict left for later never hides that the phone is offline. */
export function selectOverallStatus(state: RootState): OverallStatus {
  const connectionProblem = selectConnectionProblem(state);
  if (connectionProblem) return connectionProblem;
  if (selectAttentionCount(state) > 0) return 'attention';
  if (selectPendingCount(state) > 0) return 'sending';
  return selectHasSynced(state) ? 'synced' : 'downloading';
}
