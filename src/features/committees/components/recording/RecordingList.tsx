import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MediaItemRecord } from '../../../../shared/api';
import { formatElapsedTime, formatTime } from '../../../../shared/lib';
import { ListGroup, ListItem } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { SyncStateBadge } from '../../../../sync';
import { selectAttachments } from '../../model/attachments';
import { RecordingPlayer } from './RecordingPlayer';

export function RecordingList({ committeeId }: { committeeId: string }): ReactNode {
  const { t } = useTranslation('recording');
  const { recordings } = useAppSelector((state) => selectAttachments(state, committeeId));
  const [selectedId, setSelectedId] = useState<string | null>(null);

  function describeRecording({ capturedAt, durationSec }: MediaItemRecord): string {
    const time = formatTime(capturedAt);
    return durationSec === null
      ? t('truncatedPartDetails', { time })
      : t('partDetails', { time, duration: formatElapsedTime(durationSec) });
  }

  if (recordings.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('title')}>
      {recordings.map((recording, index) => {
        const isSelected = recording.id === selectedId;
        return (
          <ListItem
            key={recording.id}
            icon={isSelected ? 'volume-2' : 'play'}
            title={t('part', { number: index + 1 })}
            subtitle={describeRecording(recording)}
            trailing={<SyncStateBadge recordId={recording.id} hidesSynced />}
            onPress={() => setSelectedId(isSelected ? null : recording.id)}
          >
            {isSelected && <RecordingPlayer recording={recording} />}
          </ListItem>
        );
      })}
    </ListGroup>
  );
}
