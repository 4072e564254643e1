import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation, type StackRoutes } from '../../../../shared/navigation';
import { SyncBanner } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { useRecorderState } from '../../hooks/useMeetingRecorder';
import { selectConfirmedMeeting } from '../../model/meetings';

/** Links to the meeting while it is being recorded, and after its recording is interrupted or fails. */
export function RecordingBanner(): ReactNode {
  const status = useRecorderState((state) => state.status);
  const committeeId = useRecorderState((state) => state.committeeId);
  const isVisible = status === 'recording' || status === 'interrupted' || status === 'failed';
  return (
    committeeId !== null &&
    isVisible && <MeetingLink committeeId={committeeId} isRecording={status === 'recording'} />
  );
}

function MeetingLink({ committeeId, isRecording }: { committeeId: string; isRecording: boolean }): ReactNode {
  const { t } = useTranslation('recording');
  const navigation = useStackNavigation();
  const { params } = useRoute<RouteProp<StackRoutes>>();
  const isInSession = useAppSelector(
    (state) => selectConfirmedMeeting(state, committeeId)?.status === 'in_session',
  );
  const isOnMeetingScreen =
    params !== undefined && 'committeeId' in params && params.committeeId === committeeId;
  const openMeeting = () => navigation.navigate('Meeting', { committeeId }, { pop: true });

  if (isOnMeetingScreen || !isInSession) {
    return null;
  }
  return isRecording ? (
    <SyncBanner tone="negative" icon="mic" message={t('banner.recording')} onPress={openMeeting} />
  ) : (
    <SyncBanner tone="warning" icon="mic-off" message={t('banner.stopped')} onPress={openMeeting} />
  );
}
