import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../../shared/navigation';
import { ListGroup, ListItem } from '../../../shared/ui';
import { useAppSelector } from '../../../store';
import { selectItemsAwaitingVote } from '../model/agenda';

/** Opens the first item that awaits the user's vote. Renders nothing when none does. */
export function VotePromptCard(): ReactNode {
  const { t } = useTranslation('committees');
  const navigation = useStackNavigation();
  const items = useAppSelector(selectItemsAwaitingVote);
  const [firstItem] = items;

  if (!firstItem) {
    return null;
  }
  return (
    <ListGroup>
      <ListItem
        icon="users"
        iconTone="violet"
        title={t('votePrompt.title')}
        subtitle={t('votePrompt.message', { count: items.length })}
        hasChevron
        onPress={() => navigation.navigate('AgendaItem', { itemId: firstItem.id })}
      />
    </ListGroup>
  );
}
