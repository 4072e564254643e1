import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties } from 'react-native-reanimated';
import type { LeadRecord } from '../../../shared/api';
import { useDeviceServices } from '../../../shared/device';
import { formatAmount } from '../../../shared/lib';
import { useStackNavigation } from '../../../shared/navigation';
import { useTheme, useThemedStyles, type Theme } from '../../../shared/theme';
import { AppText, Badge, Card, IconButton, Touchable } from '../../../shared/ui';
import { selectCurrentUser, selectUsersById, useAppSelector } from '../../../store';
import { SyncStateBadge } from '../../../sync';
import { NextTaskBadge } from '../../tasks';

const EXIT_ANIMATION: CSSAnimationProperties = {
  animationName: { to: { opacity: 0, transform: [{ translateX: 120 }] } },
  animationTimingFunction: 'ease-in',
  animationFillMode: 'forwards',
};

interface LeadCardProps {
  lead: LeadRecord;
  isExiting: boolean;
  /** Undefined for a user who cannot move leads. */
  onRequestMove?(leadId: string): void;
}

export const LeadCard = memo(function LeadCard({ lead, isExiting, onRequestMove }: LeadCardProps): ReactNode {
  const { t } = useTranslation('funnel');
  const { haptics } = useDeviceServices();
  const { motion } = useTheme();
  const navigation = useStackNavigation();
  const styles = useThemedStyles(createStyles);

  const moveProps = onRequestMove && {
    accessibilityActions: [{ name: 'longpress', label: t('card.moveAction') }],
    onAccessibilityAction: () => onRequestMove(lead.id),
    onLongPress: () => {
      haptics.playImpact();
      onRequestMove(lead.id);
    },
  };

  return (
    <Animated.View
      style={[styles.container, isExiting && { ...EXIT_ANIMATION, animationDuration: motion.durationMs }]}
    >
      <Touchable {...moveProps} onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}>
        <LeadCardContent lead={lead} />
      </Touchable>
      {onRequestMove && (
        <View style={styles.moveButton}>
          <IconButton
            variant="plain"
            tone="muted"
            icon={lead.isLocked ? 'lock' : 'corner-up-right'}
            label={t('card.moveButton', { name: lead.companyName })}
            onPress={() => onRequestMove(lead.id)}
          />
        </View>
      )}
    </Animated.View>
  );
});

function LeadCardContent({ lead }: { lead: LeadRecord }): ReactNode {
  const { t } = useTranslation('leads');
  const styles = useThemedStyles(createStyles);
  const otherOwnerName = useAppSelector((state) =>
    lead.ownerId === selectCurrentUser(state).id ? undefined : selectUsersById(state).get(lead.ownerId)?.name,
  );
  const details = [t(`products.${lead.product}`), lead.lostReason ?? lead.contactName];

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {lead.companyName}
        </AppText>
        <AppText variant="secondary" tone="muted" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View style={styles.footer}>
        <AppText variant="bodyStrong" style={styles.amount}>
          {formatAmount(lead.requestedAmount)}
        </AppText>
        <SyncStateBadge recordId={lead.id} hidesSynced />
        {!!otherOwnerName && <Badge icon="user" label={otherOwnerName} />}
        <NextTaskBadge leadId={lead.id} />
      </View>
    </Card>
  );
}

const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    container: { paddingBottom: spacing.md },
    card: { gap: spacing.sm, paddingVertical: spacing.md, borderRadius: radius.leadCard },
    titles: { paddingRight: spacing.xl },
    footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
    amount: { flexGrow: 1, flexShrink: 1 },
    moveButton: { position: 'absolute', top: spacing.xs / 2, right: spacing.xs / 2 },
  });
