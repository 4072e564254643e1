import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, PermissionNotice } from '../../../../shared/ui';
import { useRecorderState, useRecordingStatus } from '../../hooks/useMeetingRecorder';

export function RecorderNotice({ committeeId }: { committeeId: string }): ReactNode {
  const { t } = useTranslation('recording', { keyPrefix: 'notices' });
  const status = useRecordingStatus(committeeId);
  const continuesInBackground = useRecorderState((state) => state.continuesInBackground);

  switch (status) {
    case 'idle':
      return null;
    case 'recording':
      return !continuesInBackground && <PermissionNotice icon="bell-off" message={t('foregroundOnly')} />;
    case 'denied':
      return <PermissionNotice icon="mic-off" message={t('denied')} />;
    case 'failed':
      return <Notice tone="negative" message={t('failed')} />;
    case 'interrupted':
    case 'meetingClosed':
      return <Notice tone="warning" icon="mic-off" message={t(status)} />;
  }
}
