import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaItemRecord, CommitteeRecord } from '../../../../shared/api';
import { useStackNavigation } from '../../../../shared/navigation';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { ActionFooter, Button, IconButton } from '../../../../shared/ui';
import { selectCurrentUser, useAppSelector } from '../../../../store';
import { useAgendaNavigation } from '../../hooks/useAgendaNavigation';
import { getVoteRestriction } from '../../model/voting';

interface DossierFooterProps {
  item: AgendaItemRecord;
  committee: CommitteeRecord;
  isAtDecision: boolean;
  onGoToDecision(): void;
}

export function DossierFooter(props: DossierFooterProps): ReactNode {
  const { t } = useTranslation('agendaItem');
  const styles = useThemedStyles(createStyles);
  const { openPreviousItem } = useAgendaNavigation(props.item);
  return (
    <ActionFooter>
      <View style={styles.row}>
        {openPreviousItem && (
          <IconButton icon="skip-back" label={t('previousItem')} onPress={openPreviousItem} />
        )}
        <View style={styles.mainButton}>
          <MainButton {...props} />
        </View>
      </View>
    </ActionFooter>
  );
}

function MainButton({ item, committee, isAtDecision, onGoToDecision }: DossierFooterProps): ReactNode {
  const { t } = useTranslation('agendaItem');
  const navigation = useStackNavigation();
  const user = useAppSelector(selectCurrentUser);
  const { openNextItem } = useAgendaNavigation(item);

  if (!isAtDecision) {
    const label = t(getVoteRestriction(user, committee, item) ? 'goToDecision' : 'goToVote');
    return <Button label={label} trailingIcon="arrow-down" onPress={onGoToDecision} />;
  }
  if (openNextItem) {
    return (
      <Button variant="outline" label={t('nextItem')} trailingIcon="arrow-right" onPress={openNextItem} />
    );
  }
  const openMeeting = (): void => navigation.popTo('Meeting', { committeeId: committee.id });
  return <Button variant="outline" label={t('openMeeting')} icon="list" onPress={openMeeting} />;
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    mainButton: { flex: 1 },
  });
