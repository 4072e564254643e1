import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { useStackNavigation } from '../../../shared/navigation';
import { CreateButton, Screen } from '../../../shared/ui';
import { selectCurrentUser, useAppSelector } from '../../../store';
import { canEditLeads, selectLeadsByRecency, StagePicker } from '../../leads';
import { EmptyFunnel } from '../components/EmptyFunnel';
import { FilterSheet } from '../components/FilterSheet';
import { FunnelBoard } from '../components/FunnelBoard';
import { FunnelTopBar } from '../components/FunnelTopBar';
import { EMPTY_FILTER, filterLeads, getDefaultFilter } from '../model/filters';

export function FunnelScreen(): ReactNode {
  const { t } = useTranslation('leads');
  const navigation = useStackNavigation();
  const user = useAppSelector(selectCurrentUser);
  const allLeads = useAppSelector(selectLeadsByRecency);
  const [filter, setFilter] = useState(() => getDefaultFilter(user));
  const [visibleSheet, setVisibleSheet] = useState<'filter' | 'stagePicker' | null>(null);
  const [movingLeadId, setMovingLeadId] = useState<string | null>(null);
  const leads = useMemo(() => filterLeads(allLeads, filter), [allLeads, filter]);
  const canEdit = canEditLeads(user);

  const openLeadForm = (): void => navigation.navigate('LeadForm', {});
  const closeSheet = (): void => setVisibleSheet(null);
  const openStagePicker = useCallback((leadId: string): void => {
    setMovingLeadId(leadId);
    setVisibleSheet('stagePicker');
  }, []);

  return (
    <Screen
      topBar={
        <FunnelTopBar
          filter={filter}
          isDefaultFilter={shallowEqual(filter, getDefaultFilter(user))}
          onOpenFilter={() => setVisibleSheet('filter')}
        />
      }
      floatingButton={canEdit && <CreateButton label={t('form.newTitle')} onPress={openLeadForm} />}
    >
      {leads.length > 0 ? (
        <FunnelBoard
          leads={leads}
          movingLeadId={movingLeadId}
          onRequestMove={canEdit ? openStagePicker : undefined}
        />
      ) : (
        <EmptyFunnel
          filter={filter}
          hasHiddenLeads={allLeads.length > 0}
          onClearFilter={() => setFilter(EMPTY_FILTER)}
          onCreateLead={canEdit ? openLeadForm : undefined}
        />
      )}
      <FilterSheet
        isVisible={visibleSheet === 'filter'}
        filter={filter}
        matchCount={leads.length}
        onChange={setFilter}
        onClose={closeSheet}
      />
      {!!movingLeadId && (
        <StagePicker leadId={movingLeadId} isVisible={visibleSheet === 'stagePicker'} onClose={closeSheet} />
      )}
    </Screen>
  );
}
