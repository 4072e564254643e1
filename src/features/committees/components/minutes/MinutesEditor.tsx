import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CommitteeRecord } from '../../../../shared/api';
import { formatNumber, formatTime } from '../../../../shared/lib';
import { Badge, Card, Notice, SectionTitle, TextField } from '../../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../../store';
import { SYNC_STATE_STYLES } from '../../../../sync';
import {
  editMinutes,
  MAX_MINUTES_LENGTH,
  selectMinutesSyncState,
  selectMinutesText,
} from '../../model/minutes';

interface MinutesEditorProps {
  committee: CommitteeRecord;
  hasConflict: boolean;
}

export function MinutesEditor({ committee, hasConflict }: MinutesEditorProps): ReactNode {
  const { t } = useTranslation('meeting');
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => selectMinutesText(state, committee));
  return (
    <Card>
      <SectionTitle
        variant="card"
        title={t('minutes.title')}
        trailing={<SaveStateBadge committee={committee} />}
      />
      <TextField
        label={t('minutes.title')}
        isLabelHidden
        placeholder={t('minutes.placeholder')}
        error={
          text.length > MAX_MINUTES_LENGTH
            ? t('minutes.tooLong', { maxLength: formatNumber(MAX_MINUTES_LENGTH) })
            : undefined
        }
        multiline
        value={text}
        onChangeText={(editedText) => dispatch(editMinutes(committee, editedText))}
        style={styles.input}
      />
      {hasConflict && <Notice tone="warning" message={t('unsentMinutes.conflict')} />}
    </Card>
  );
}

function SaveStateBadge({ committee }: { committee: CommitteeRecord }): ReactNode {
  const { t } = useTranslation('meeting');
  const syncState = useAppSelector((state) => selectMinutesSyncState(state, committee.id));

  if (syncState !== 'synced') {
    return <Badge {...SYNC_STATE_STYLES[syncState]} label={t(`minutes.saveStates.${syncState}`)} />;
  }
  if (committee.minutesSavedAt) {
    return (
      <Badge icon="check" label={t('minutes.savedAt', { time: formatTime(committee.minutesSavedAt) })} />
    );
  }
  return null;
}

const styles = StyleSheet.create({ input: { minHeight: 160 } });
