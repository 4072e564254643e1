import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CommitteeRecord } from '../../../../shared/api';
import { Button, EmptyView, ListGroup, SectionTitle } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { selectAgenda } from '../../model/agenda';
import { selectIsSecretary } from '../../model/permissions';
import { DecisionSheet } from '../decision/DecisionSheet';
import { AgendaEditor } from './AgendaEditor';
import { AgendaRow } from './AgendaRow';

export function AgendaSection({ committee }: { committee: CommitteeRecord }): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'agenda' });
  const items = useAppSelector((state) => selectAgenda(state, committee.id));
  const isEditable = useAppSelector(selectIsSecretary) && committee.status !== 'closed';
  const [isEditing, setIsEditing] = useState(false);
  // The item stays set while the sheet animates out.
  const [decisionSheet, setDecisionSheet] = useState<{ itemId: string; isVisible: boolean } | null>(null);
  const openDecisionSheet = useCallback(
    (itemId: string) => setDecisionSheet({ itemId, isVisible: true }),
    [],
  );
  const decisionItem = items.find(({ id }) => id === decisionSheet?.itemId);

  if (items.length === 0) {
    const message = committee.status === 'scheduled' ? t('emptyMessage') : undefined;
    return <EmptyView icon="inbox" title={t('emptyTitle')} message={message} />;
  }
  return (
    <View>
      {isEditable && (
        <SectionTitle
          title={t('title')}
          trailing={
            <Button
              variant="text"
              isCompact
              icon={isEditing ? 'check' : 'edit-2'}
              label={t(isEditing ? 'finishEditing' : 'edit')}
              onPress={() => setIsEditing(!isEditing)}
            />
          }
        />
      )}
      {isEditable && isEditing ? (
        <AgendaEditor items={items} />
      ) : (
        <ListGroup title={isEditable ? undefined : t('title')}>
          {items.map((item) => (
            <AgendaRow
              key={item.id}
              item={item}
              isInSession={committee.status === 'in_session'}
              onDecide={openDecisionSheet}
            />
          ))}
        </ListGroup>
      )}
      {decisionSheet && decisionItem && (
        <DecisionSheet
          key={decisionItem.id}
          item={decisionItem}
          committee={committee}
          isVisible={decisionSheet.isVisible}
          onClose={() => setDecisionSheet({ ...decisionSheet, isVisible: false })}
        />
      )}
    </View>
  );
}
