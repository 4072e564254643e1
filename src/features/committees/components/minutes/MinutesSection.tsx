import type { ReactNode } from 'react';
import type { CommitteeRecord } from '../../../../shared/api';
import { useAppSelector } from '../../../../store';
import { selectMinutesRefusal } from '../../model/minutes';
import { MinutesConflictCard } from './MinutesConflictCard';
import { MinutesEditor } from './MinutesEditor';
import { MinutesReader } from './MinutesReader';
import { RefusedMinutesCard } from './RefusedMinutesCard';

interface MinutesSectionProps {
  committee: CommitteeRecord;
  isEditable: boolean;
}

export function MinutesSection({ committee, isEditable }: MinutesSectionProps): ReactNode {
  const refusal = useAppSelector((state) => selectMinutesRefusal(state, committee.id));
  const hasConflict = refusal?.code === 'version_conflict';

  if (isEditable && (!refusal || hasConflict)) {
    // The editor stays mounted during a conflict, so it keeps the focus and every keystroke.
    return (
      <>
        <MinutesEditor committee={committee} hasConflict={hasConflict} />
        {hasConflict && <MinutesConflictCard committee={committee} />}
      </>
    );
  }
  return (
    <>
      {committee.minutes !== null && <MinutesReader text={committee.minutes} />}
      <RefusedMinutesCard committeeId={committee.id} refusal={refusal} />
    </>
  );
}
