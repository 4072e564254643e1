import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AgendaItemRecord, CommitteeRecord } from '../../../../shared/api';
import { Button, Card } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { useReopenItem } from '../../hooks/useItemActions';
import { selectIsSecretary } from '../../model/permissions';
import { countVotes } from '../../model/voting';
import { DecisionSheet } from '../decision/DecisionSheet';
import { DecisionSummary } from '../voting/DecisionSummary';
import { TallyCard } from '../voting/TallyCard';
import { VoteCard } from '../voting/VoteCard';

interface DecisionSectionProps {
  item: AgendaItemRecord;
  committee: CommitteeRecord;
}

export function DecisionSection({ item, committee }: DecisionSectionProps): ReactNode {
  const { t } = useTranslation('meeting');
  const reopenItem = useReopenItem();
  const isSecretary = useAppSelector(selectIsSecretary);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const canDecide = isSecretary && committee.status === 'in_session';
  const hasTally = item.status === 'withdrawn' ? countVotes(item.tally) > 0 : committee.startedAt !== null;

  return (
    <>
      {item.status === 'decided' && (
        <Card>
          <DecisionSummary item={item} />
          {canDecide && (
            <Button
              isCompact
              variant="tinted"
              icon="rotate-ccw"
              label={t('reopen.action')}
              onPress={() => reopenItem(item)}
            />
          )}
        </Card>
      )}
      <VoteCard item={item} committee={committee} />
      {hasTally && <TallyCard item={item} committee={committee} />}
      {canDecide && item.status === 'open' && (
        <Button icon="edit-3" label={t('decision.submit')} onPress={() => setIsSheetVisible(true)} />
      )}
      {isSecretary && (
        <DecisionSheet
          item={item}
          committee={committee}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
