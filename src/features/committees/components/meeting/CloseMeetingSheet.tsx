import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommitteeRecord } from '../../../../shared/api';
import { formatDate, useNow } from '../../../../shared/lib';
import {
  AppText,
  BottomSheet,
  ListItem,
  Notice,
  SectionTitle,
  SheetRows,
  showToast,
  TextCircle,
} from '../../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../../store';
import { useMeetingRecorder, useRecordingStatus } from '../../hooks/useMeetingRecorder';
import { useSubmission } from '../../hooks/useSubmission';
import { selectAgenda } from '../../model/agenda';
import { selectNextMeeting } from '../../model/meetings';
import { closeMeeting } from '../../model/meetingWrites';
import { selectMinutesText } from '../../model/minutes';
import { ScheduleSheet } from '../scheduling/ScheduleSheet';
import { SubmitFooter } from '../SubmitFooter';

interface CloseMeetingSheetProps {
  committee: CommitteeRecord;
  isVisible: boolean;
  onClose(): void;
}

export function CloseMeetingSheet({ committee, isVisible, onClose }: CloseMeetingSheetProps): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'close' });
  const dispatch = useAppDispatch();
  const recorder = useMeetingRecorder();
  const { isPending, errorMessage, submitRequest, clearError } = useSubmission();

  const submitClose = () =>
    submitRequest(async () => {
      await dispatch(closeMeeting(committee.id, recorder));
      showToast({ message: t('done') });
      onClose();
    });

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('title')}
      onClose={onClose}
      onDismiss={clearError}
      footer={
        <SubmitFooter
          label={t('confirm')}
          isPending={isPending}
          errorMessage={errorMessage}
          onPress={submitClose}
        />
      }
    >
      <CloseEffects committee={committee} />
    </BottomSheet>
  );
}

function CloseEffects({ committee }: { committee: CommitteeRecord }): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'close' });
  const items = useAppSelector((state) => selectAgenda(state, committee.id));
  const hasMinutes = useAppSelector((state) => selectMinutesText(state, committee).trim() !== '');
  const isRecording = useRecordingStatus(committee.id) === 'recording';
  const openItems = items.filter((item) => item.status === 'open');
  const postponesItems = openItems.length > 0 || items.some((item) => item.decision === 'postponed');

  return (
    <>
      <AppText tone="muted">{t('message')}</AppText>
      {postponesItems && <PostponementNotice />}
      {!hasMinutes && <Notice tone="warning" icon="edit-3" message={t('blankMinutes')} />}
      {isRecording && <Notice icon="mic" message={t('stopsRecording')} />}
      {openItems.length > 0 && (
        <>
          <SectionTitle variant="card" title={t('openItems', { count: openItems.length })} />
          <SheetRows>
            {openItems.map((item) => (
              <ListItem
                key={item.id}
                leading={<TextCircle size="small" text={String(item.order)} />}
                title={item.companyName}
              />
            ))}
          </SheetRows>
        </>
      )}
    </>
  );
}

function PostponementNotice(): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'close' });
  const now = useNow();
  const nextMeeting = useAppSelector((state) => selectNextMeeting(state, now));
  const [isScheduling, setIsScheduling] = useState(false);
  return (
    <>
      {nextMeeting ? (
        <Notice icon="calendar" message={t('nextMeeting', { date: formatDate(nextMeeting.scheduledAt) })} />
      ) : (
        <Notice
          tone="warning"
          message={t('noNextMeeting')}
          action={{ label: t('scheduleFirst'), onPress: () => setIsScheduling(true) }}
        />
      )}
      <ScheduleSheet isVisible={isScheduling} onClose={() => setIsScheduling(false)} />
    </>
  );
}
