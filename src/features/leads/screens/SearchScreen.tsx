import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import { Card, EmptyView, GroupedList, Screen, TopBar } from '../../../shared/ui';
import { FirstSyncGate } from '../../../sync';
import { LeadRow } from '../components/LeadRow';
import { LeadSearchField } from '../components/LeadSearchField';
import { useLeadSearch } from '../hooks/useLeadSearch';

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation('leads');
  const styles = useThemedStyles(createStyles);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const { leads, isQueryTooShort } = useLeadSearch(deferredQuery);

  const title = isQueryTooShort ? t('search.recent') : t('search.results', { count: leads.length });
  const sections = useMemo(() => [{ key: 'leads', title, items: leads }], [title, leads]);
  const emptyState = isQueryTooShort ? 'noLeads' : 'noMatches';

  return (
    <Screen topBar={<TopBar title={t('search.title')} />}>
      <Card style={styles.fieldCard}>
        <LeadSearchField query={query} isQueryTooShort={isQueryTooShort} autoFocus onChange={setQuery} />
      </Card>
      <GroupedList
        // A new `key` resets the scroll offset for each query.
        key={isQueryTooShort ? '' : deferredQuery}
        sections={sections}
        getItemKey={(lead) => lead.id}
        renderItem={(lead) => (
          <LeadRow lead={lead} onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })} />
        )}
        empty={
          <FirstSyncGate>
            <EmptyView
              icon="search"
              title={t(`search.${emptyState}.title`)}
              message={t(`search.${emptyState}.message`)}
            />
          </FirstSyncGate>
        }
      />
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    fieldCard: {
      marginHorizontal: spacing.gutter,
      marginTop: spacing.xs,
      marginBottom: spacing.sm,
      padding: spacing.md,
    },
  });
