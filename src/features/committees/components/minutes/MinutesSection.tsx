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

  if (isEditable && !refusal) {
    return <MinutesEditor committee={committee} />;
  }
  if (isEditable && refusal?.code === 'version_conflict') {
    return <MinutesConflictCard committee={committee} />;
  }
  return (
    <>
      {committee.minutes !== null && <MinutesReader text={committee.minutes} />}
      {refusal && <RefusedMinutesCard committeeId={committee.id} refusal={refusal} />}
    </>
  );
}
