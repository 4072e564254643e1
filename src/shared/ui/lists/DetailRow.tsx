import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { AppText, type TextTone } from '../primitives/AppText';

interface DetailProps {
  label: string;
  value: string;
}

/** A label and a short value on one line of a `Card`. A value that does not fit moves below its label. */
export function DetailRow({ label, value, tone }: DetailProps & { tone?: TextTone }): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible style={styles.row}>
      <AppText tone="muted" style={styles.text}>
        {label}
      </AppText>
      <AppText selectable variant="bodyStrong" tone={tone} style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

/** A label above a paragraph, such as notes or findings. */
export function DetailParagraph({ label, value }: DetailProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible style={styles.paragraph}>
      <AppText variant="secondaryStrong" tone="muted">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
    text: { flexShrink: 1 },
    paragraph: { gap: spacing.xs },
  });
