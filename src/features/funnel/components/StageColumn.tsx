import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LeadRecord, Stage } from '../../../shared/api';
import { formatAmount, formatNumber } from '../../../shared/lib';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import {
  AppText,
  Badge,
  Card,
  IconCircle,
  ListCell,
  useExitDelay,
  useRefreshControl,
  useScreenLayout,
} from '../../../shared/ui';
import { useForceSync } from '../../../sync';
import { STAGE_ICONS, STAGE_TONES } from '../../leads';
import type { FunnelColumn } from '../model/funnel';
import { LeadCard } from './LeadCard';

interface StageColumnProps {
  column: FunnelColumn;
  width: number;
  /** The lead whose card animates out if it leaves this column. */
  movingLeadId: string | null;
  onRequestMove?(leadId: string): void;
  onOffsetChange(stage: Stage, offset: number): void;
}

export const StageColumn = memo(function StageColumn({
  column,
  width,
  movingLeadId,
  onRequestMove,
  onOffsetChange,
}: StageColumnProps): ReactNode {
  const { t } = useTranslation('leads');
  const styles = useThemedStyles(createStyles);
  const { contentBottomPadding } = useScreenLayout();
  const refreshControl = useRefreshControl(useForceSync());
  const isMovingLead = (lead: LeadRecord): boolean => lead.id === movingLeadId;
  const visibleLeads = useExitDelay(
    column.leads,
    (previousLeads) => previousLeads.some(isMovingLead) && !column.leads.some(isMovingLead),
  );
  const exitingLeadId = visibleLeads === column.leads ? null : movingLeadId;

  return (
    <View role="tabpanel" aria-label={t(`stages.${column.stage}`)} style={[styles.column, { width }]}>
      <ColumnHeader {...column} />
      <FlashList
        data={visibleLeads}
        keyExtractor={(lead) => lead.id}
        renderItem={({ item: lead }) => (
          <LeadCard lead={lead} isExiting={lead.id === exitingLeadId} onRequestMove={onRequestMove} />
        )}
        CellRendererComponent={ListCell}
        ListEmptyComponent={<EmptyColumn stage={column.stage} />}
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) => onOffsetChange(column.stage, nativeEvent.contentOffset.y)}
        // By default FlashList anchors the first visible card, which hides a card inserted above it.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        tabIndex={0}
        contentContainerStyle={{ ...styles.listContent, paddingBottom: contentBottomPadding }}
      />
    </View>
  );
});

function ColumnHeader({ stage, leads, totalAmount }: FunnelColumn): ReactNode {
  const { t } = useTranslation(['funnel', 'leads']);
  const styles = useThemedStyles(createStyles);
  const stageName = t(`leads:stages.${stage}`);
  const amount = formatAmount(totalAmount);

  return (
    <View
      accessible
      role="heading"
      aria-label={t('column.summary', { stage: stageName, count: leads.length, amount })}
      style={styles.header}
    >
      <View style={styles.title}>
        <AppText variant="heading">{stageName}</AppText>
        <Badge label={formatNumber(leads.length)} tone={STAGE_TONES[stage]} />
      </View>
      <AppText variant="secondaryStrong" tone="muted">
        {amount}
      </AppText>
    </View>
  );
}

function EmptyColumn({ stage }: { stage: Stage }): ReactNode {
  const { t } = useTranslation('funnel');
  const styles = useThemedStyles(createStyles);
  return (
    <Card style={styles.emptyCard}>
      <IconCircle icon={STAGE_ICONS[stage]} tone={STAGE_TONES[stage]} />
      <View style={styles.emptyTexts}>
        <AppText variant="bodyStrong">{t('column.empty')}</AppText>
        <AppText variant="secondary" tone="muted">
          {t(`column.descriptions.${stage}`)}
        </AppText>
      </View>
    </Card>
  );
}

const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    column: { height: '100%' },
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.xs,
      paddingLeft: spacing.gutter + spacing.xs,
      paddingRight: spacing.xs,
      paddingVertical: spacing.xs,
    },
    title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    listContent: { paddingLeft: spacing.gutter, paddingTop: spacing.xs },
    emptyCard: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.leadCard },
    emptyTexts: { flex: 1 },
  });
