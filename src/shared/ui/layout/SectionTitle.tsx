import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { AppText } from '../primitives/AppText';

const TEXT_PROPS = {
  group: { variant: 'secondaryStrong', tone: 'muted' },
  large: { variant: 'heading' },
  card: { variant: 'bodyStrong' },
} as const;

interface SectionTitleProps {
  title: string;
  /** `group` labels the card below it, `large` starts a section, and `card` is the first row in a card. */
  variant?: keyof typeof TEXT_PROPS;
  trailing?: ReactNode;
}

export function SectionTitle({ title, variant = 'group', trailing }: SectionTitleProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.row, variant !== 'card' && styles.outsideCard]}>
      <AppText role="heading" {...TEXT_PROPS[variant]} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      rowGap: spacing.xs,
    },
    outsideCard: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
    title: { flexShrink: 1 },
  });
