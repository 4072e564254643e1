import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../shared/theme';
import { Badge, type IconName } from '../shared/ui';
import { selectSyncState, useAppSelector, type SyncState } from '../store';

export const SYNC_STATE_STYLES: Record<SyncState, { tone: Tone; icon: IconName }> = {
  local: { tone: 'warning', icon: 'cloud-off' },
  uploading: { tone: 'info', icon: 'upload-cloud' },
  synced: { tone: 'positive', icon: 'check' },
  failed: { tone: 'negative', icon: 'alert-circle' },
};

interface SyncStateBadgeProps {
  recordId: string;
  hidesSynced?: boolean;
}

export function SyncStateBadge({ recordId, hidesSynced }: SyncStateBadgeProps): ReactNode {
  const { t } = useTranslation();
  const syncState = useAppSelector((state) => selectSyncState(state, recordId));
  if (hidesSynced && syncState === 'synced') {
    return null;
  }
  return <Badge label={t(`syncStates.${syncState}`)} {...SYNC_STATE_STYLES[syncState]} />;
}
