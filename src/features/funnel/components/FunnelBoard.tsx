import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { LeadRecord } from '../../../shared/api';
import { formatNumber } from '../../../shared/lib';
import { ChipTabs } from '../../../shared/ui';
import { useHeaderCollapse } from '../hooks/useHeaderCollapse';
import { useStagePager } from '../hooks/useStagePager';
import { groupLeadsByStage } from '../model/funnel';
import { CollapsibleHeader } from './CollapsibleHeader';
import { FunnelSummary } from './FunnelSummary';
import { StageColumn } from './StageColumn';

interface FunnelBoardProps {
  leads: LeadRecord[];
  movingLeadId: string | null;
  onRequestMove?(leadId: string): void;
}

export function FunnelBoard({ leads, movingLeadId, onRequestMove }: FunnelBoardProps): ReactNode {
  const { t } = useTranslation(['funnel', 'leads']);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const { selectedStage, columnWidth, scrollViewProps, scrollToStage } = useStagePager();
  const { isCollapsed, trackColumnOffset } = useHeaderCollapse(selectedStage, summaryHeight);
  const columns = useMemo(() => groupLeadsByStage(leads), [leads]);

  return (
    <>
      <CollapsibleHeader isCollapsed={isCollapsed} height={summaryHeight} onHeightChange={setSummaryHeight}>
        <FunnelSummary leads={leads} />
      </CollapsibleHeader>
      <ChipTabs
        label={t('stages')}
        options={columns.map((column) => ({
          value: column.stage,
          label: `${t(`leads:stages.${column.stage}`)} ${formatNumber(column.leads.length)}`,
        }))}
        value={selectedStage}
        onChange={scrollToStage}
      />
      <ScrollView {...scrollViewProps}>
        {columns.map((column) => (
          <StageColumn
            key={column.stage}
            column={column}
            width={columnWidth}
            movingLeadId={movingLeadId}
            onRequestMove={onRequestMove}
            onOffsetChange={trackColumnOffset}
          />
        ))}
      </ScrollView>
    </>
  );
}
