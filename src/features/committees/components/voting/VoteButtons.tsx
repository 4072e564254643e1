import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { VoteChoice } from '../../../../shared/api';
import { useTheme, useThemedStyles, type Theme } from '../../../../shared/theme';
import { AppText, Icon, Touchable, type IconName } from '../../../../shared/ui';
import { VOTE_CHOICES, VOTE_TONES } from '../../model/voting';

// Fits the longest label at a font scale of 1. With larger text the buttons wrap.
const MIN_BUTTON_WIDTH = 78;
const MIN_BUTTON_HEIGHT = 72;
// In a narrower window, a full-size label would touch the button's border.
const MIN_WINDOW_WIDTH_FOR_FULL_LABEL = 360;

const VOTE_ICONS: Record<VoteChoice, IconName> = {
  approve: 'thumbs-up',
  reject: 'thumbs-down',
  abstain: 'minus-circle',
};

interface VoteButtonsProps {
  selectedChoice: VoteChoice | undefined;
  pendingChoice: VoteChoice | null;
  enabledChoices: readonly VoteChoice[];
  onSelect(choice: VoteChoice): void;
}

export function VoteButtons({
  selectedChoice,
  pendingChoice,
  enabledChoices,
  onSelect,
}: VoteButtonsProps): ReactNode {
  const { t } = useTranslation('agendaItem');
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={t('vote.title')} style={styles.group}>
      {VOTE_CHOICES.map((choice) => (
        <VoteButton
          key={choice}
          choice={choice}
          isSelected={choice === selectedChoice}
          isPending={choice === pendingChoice}
          isDisabled={!enabledChoices.includes(choice)}
          onPress={() => onSelect(choice)}
        />
      ))}
    </View>
  );
}

interface VoteButtonProps {
  choice: VoteChoice;
  isSelected: boolean;
  isPending: boolean;
  isDisabled: boolean;
  onPress(): void;
}

function VoteButton({ choice, isSelected, isPending, isDisabled, onPress }: VoteButtonProps): ReactNode {
  const { t } = useTranslation('agendaItem');
  const { colors, tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const tone = tones[VOTE_TONES[choice]];
  const isDimmed = isDisabled && !isSelected && !isPending;
  const color = isDimmed ? colors.textPlaceholder : tone.color;
  const label = t(`vote.choices.${choice}`);

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { flexBasis: MIN_BUTTON_WIDTH * fontScale },
        isDimmed && styles.dimmed,
        isSelected && { borderColor: tone.color, backgroundColor: tone.tint },
      ]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={VOTE_ICONS[choice]} color={color} />
      )}
      <AppText
        variant={width < MIN_WINDOW_WIDTH_FOR_FULL_LABEL ? 'secondaryStrong' : 'bodyStrong'}
        isCentered
        style={{ color }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minHeight: MIN_BUTTON_HEIGHT,
      paddingVertical: spacing.sm,
      borderRadius: radius.button,
      borderWidth: 1.5,
      borderColor: colors.divider,
    },
    dimmed: { borderColor: colors.field, backgroundColor: colors.field },
  });
