import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, useThemedStyles, type Theme } from '../../theme';
import { ProgressBar } from '../feedback/ProgressBar';
import { AppText, type TextTone } from '../primitives/AppText';
import { Badge } from '../primitives/Badge';
import { Card } from '../primitives/Card';
import { FittedText } from '../primitives/FittedText';
import type { IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

// The largest scale at which R$ 1.000.000.000,00 fits on one line of a 320-point screen.
const MAX_FIGURE_FONT_SCALE = 1.2;
// Keeps a label smaller than its figure.
const MAX_LABEL_FONT_SCALE = 1.5;

export interface SummaryFigure {
  label: string;
  value: string;
  tone?: TextTone;
}

interface SummaryCardProps {
  label: string;
  value: string;
  caption?: string;
  badge?: { label: string; icon?: IconName };
  /** `value` runs from 0 to 1; `label` is the bar's accessible name. */
  progress?: { value: number; label: string };
  figures: SummaryFigure[];
  onPress?(): void;
}

export function SummaryCard({
  label,
  value,
  caption,
  badge,
  progress,
  figures,
  onPress,
}: SummaryCardProps): ReactNode {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);

  const content = (
    <>
      <LinearGradient
        colors={[colors.summaryStart, colors.summaryEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.headline}
      >
        <View style={styles.labelRow}>
          <AppText variant="secondary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={styles.mutedText}>
            {label}
          </AppText>
          {badge && <Badge tone="accent" {...badge} />}
        </View>
        <FittedText style={styles.value}>{value}</FittedText>
        {!!caption && (
          <AppText variant="secondary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} style={styles.mutedText}>
            {caption}
          </AppText>
        )}
        {progress && (
          <View style={styles.progress}>
            <ProgressBar tone="accent" {...progress} />
          </View>
        )}
      </LinearGradient>
      <FigureCard figures={figures} />
    </>
  );

  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : <View>{content}</View>;
}

function FigureCard({ figures }: { figures: SummaryFigure[] }): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <Card style={styles.figureCard}>
      <View style={styles.figureRow}>
        {figures.map(({ label, value, tone }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
            <AppText variant="secondary" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} tone="muted">
              {label}
            </AppText>
            <AppText variant="heading" tone={tone} maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
              {value}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    headline: {
      gap: spacing.xs / 2,
      padding: spacing.lg,
      paddingBottom: spacing.xl + spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.summaryEnd,
    },
    labelRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
    },
    mutedText: { flexShrink: 1, color: colors.textMutedOnSummary },
    value: { color: colors.textOnSummary },
    progress: { paddingVertical: spacing.xs },
    figureCard: {
      marginTop: -spacing.xl,
      marginHorizontal: spacing.sm,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.md,
      borderRadius: radius.leadCard,
    },
    // Figures wrap when they do not fit. The negative margin clips the divider that starts each line.
    figureRow: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, overflow: 'hidden' },
    figure: {
      flexGrow: 1,
      maxWidth: '100%',
      marginLeft: -1,
      paddingLeft: spacing.md,
      paddingRight: spacing.sm,
      borderLeftWidth: 1,
      borderLeftColor: colors.divider,
    },
  });
