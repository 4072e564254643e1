import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LeadRecord } from '../../../../shared/api';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { AppText, Card, Icon, Touchable, type IconName } from '../../../../shared/ui';
import { useUserName } from '../../../../store';
import { formatPhoneNumber } from '../../../leads';

/** The contact, the owner and the notes. The notes start collapsed, to keep the tabs in view. */
export function LeadDetails({ lead }: { lead: LeadRecord }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const styles = useThemedStyles(createStyles);
  const ownerName = useUserName(lead.ownerId);
  const [isExpanded, setIsExpanded] = useState(false);
  const contact = [lead.contactName, formatPhoneNumber(lead.contactPhone)].filter(Boolean).join(' · ');

  const card = (
    <Card style={styles.card}>
      <View style={styles.lines}>
        <DetailLine icon="user" text={contact || t('details.noContact')} />
        <DetailLine icon="briefcase" text={t('details.owner', { ownerName })} />
        {!!lead.notes && <DetailLine icon="file-text" text={lead.notes} isTruncated={!isExpanded} />}
      </View>
      {!!lead.notes && <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />}
    </Card>
  );

  if (!lead.notes) {
    return card;
  }
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      {card}
    </Touchable>
  );
}

interface DetailLineProps {
  icon: IconName;
  text: string;
  isTruncated?: boolean;
}

function DetailLine({ icon, text, isTruncated }: DetailLineProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} tone="muted" />
      <AppText variant="secondary" numberOfLines={isTruncated ? 1 : undefined} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
    lines: { flex: 1, gap: spacing.sm },
    line: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    text: { flex: 1 },
  });
