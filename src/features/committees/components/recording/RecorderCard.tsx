import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatElapsedTime } from '../../../../shared/lib';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { AppText, Button, Card, IconButton, IconCircle, useConfirmation } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { useMeetingRecorder, useRecorderState, useRecordingStatus } from '../../hooks/useMeetingRecorder';
import { selectAttachments, selectRecordedDurationSec } from '../../model/attachments';
import { LevelMeter } from './LevelMeter';
import { RecorderNotice } from './RecorderNotice';

interface RecorderProps {
  committeeId: string;
}

export function RecorderCard({ committeeId }: RecorderProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const isRecording = useRecordingStatus(committeeId) === 'recording';
  const hasParts = useAppSelector((state) => selectAttachments(state, committeeId).recordings.length > 0);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon="mic" tone={isRecording ? 'negative' : 'neutral'} />
        {isRecording && <RecordingControls committeeId={committeeId} />}
        {!isRecording && hasParts && <PausedControls committeeId={committeeId} />}
        {!isRecording && !hasParts && <StartControls committeeId={committeeId} />}
      </View>
      <RecorderNotice committeeId={committeeId} />
    </Card>
  );
}

function StartControls({ committeeId }: RecorderProps): ReactNode {
  const { t } = useTranslation('recording');
  const recorder = useMeetingRecorder();
  const requestConfirmation = useConfirmation();

  async function confirmStart(): Promise<void> {
    const reminder = {
      title: t('reminder.title'),
      message: t('reminder.message'),
      confirmLabel: t('reminder.confirm'),
    };
    if (await requestConfirmation(reminder)) {
      await recorder.startRecording(committeeId);
    }
  }

  return (
    <>
      <StatusText title={t('audio')} caption={t('notRecording')} />
      <Button variant="tinted" isCompact label={t('start')} onPress={confirmStart} />
    </>
  );
}

function RecordingControls({ committeeId }: RecorderProps): ReactNode {
  const { t } = useTranslation('recording');
  const recorder = useMeetingRecorder();
  const elapsedSec = useRecorderState((state) => Math.floor(state.elapsedSec));
  return (
    <>
      <StatusText title={formatElapsedTime(elapsedSec)} caption={t('recording')} />
      <LevelMeter />
      <IconButton icon="pause" label={t('pause')} onPress={() => recorder.stopRecording(committeeId)} />
    </>
  );
}

function PausedControls({ committeeId }: RecorderProps): ReactNode {
  const { t } = useTranslation('recording');
  const recorder = useMeetingRecorder();
  const durationSec = useAppSelector((state) => selectRecordedDurationSec(state, committeeId));
  return (
    <>
      <StatusText title={formatElapsedTime(durationSec)} caption={t('paused')} />
      <Button
        variant="tinted"
        isCompact
        label={t('resume')}
        onPress={() => recorder.startRecording(committeeId)}
      />
    </>
  );
}

function StatusText({ title, caption }: { title: string; caption: string }): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible style={styles.statusText}>
      <AppText variant="bodyStrong" isTabular>
        {title}
      </AppText>
      <AppText variant="secondary" tone="muted">
        {caption}
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { paddingVertical: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    statusText: { flexShrink: 1, marginRight: 'auto' },
  });
