import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LeadRecord } from '../../../../shared/api';
import { formatAmount } from '../../../../shared/lib';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { AppText, Avatar, Card, FittedText } from '../../../../shared/ui';
import { selectCurrentUser, useAppSelector } from '../../../../store';
import { SyncStateBadge } from '../../../../sync';
import { canEditLeads, formatDocumentNumber, STAGE_TONES, StageBadge } from '../../../leads';
import { LeadShortcuts } from './LeadShortcuts';
import { StageButton } from './StageButton';
import { StageProgress } from './StageProgress';

export function LeadSummary({ lead }: { lead: LeadRecord }): ReactNode {
  const { t } = useTranslation(['leadDetail', 'leads']);
  const styles = useThemedStyles(createStyles);
  const canEdit = canEditLeads(useAppSelector(selectCurrentUser));

  return (
    <Card>
      <View style={styles.row}>
        <Avatar name={lead.companyName} tone={STAGE_TONES[lead.stage]} size="large" />
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {lead.companyName}
          </AppText>
          <View style={styles.documentRow}>
            <AppText selectable variant="secondary" tone="muted">
              {formatDocumentNumber(lead.documentNumber)}
            </AppText>
            <SyncStateBadge recordId={lead.id} hidesSynced />
          </View>
        </View>
      </View>
      <View style={styles.stageRow}>
        <AppText variant="secondary" tone="muted" style={styles.amountLabel}>
          {t('header.requested', { product: t(`leads:products.${lead.product}`) })}
        </AppText>
        {canEdit ? <StageButton lead={lead} /> : <StageBadge stage={lead.stage} />}
      </View>
      <FittedText>{formatAmount(lead.requestedAmount)}</FittedText>
      <StageProgress stage={lead.stage} />
      <LeadShortcuts lead={lead} />
    </Card>
  );
}

const createStyles = ({ sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    texts: { flex: 1, alignSelf: 'center' },
    // The stage's touch target extends into the gaps around the row.
    stageRow: {
      zIndex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: sizes.touchTarget,
      marginTop: -spacing.md,
      marginBottom: -(spacing.md + spacing.sm),
    },
    amountLabel: { flex: 1, paddingVertical: spacing.sm },
    documentRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
  });
