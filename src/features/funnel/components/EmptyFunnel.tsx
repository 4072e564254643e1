import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, ScrollBody } from '../../../shared/ui';
import { FirstSyncGate, useForceSync } from '../../../sync';
import type { FunnelFilter } from '../model/filters';

interface EmptyFunnelProps {
  filter: FunnelFilter;
  hasHiddenLeads: boolean;
  onClearFilter(): void;
  /** Undefined for a user who cannot create leads. */
  onCreateLead?(): void;
}

export function EmptyFunnel({
  filter,
  hasHiddenLeads,
  onClearFilter,
  onCreateLead,
}: EmptyFunnelProps): ReactNode {
  const { t } = useTranslation('funnel');
  const forceSync = useForceSync();
  const filteredState = filter.product ? 'noMatches' : 'noOwnLeads';

  return (
    <ScrollBody onRefresh={forceSync}>
      <FirstSyncGate>
        {hasHiddenLeads ? (
          <EmptyView
            icon="sliders"
            title={t(`empty.${filteredState}.title`)}
            message={t(`empty.${filteredState}.message`)}
            action={{ label: t('empty.showAllLeads'), onPress: onClearFilter }}
          />
        ) : (
          <EmptyView
            icon="filter"
            title={t('empty.noLeads.title')}
            message={t(onCreateLead ? 'empty.noLeads.agentMessage' : 'empty.noLeads.readerMessage')}
            action={onCreateLead && { label: t('empty.noLeads.action'), icon: 'plus', onPress: onCreateLead }}
          />
        )}
      </FirstSyncGate>
    </ScrollBody>
  );
}
