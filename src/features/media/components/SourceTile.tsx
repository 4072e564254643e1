import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme, useThemedStyles, type Theme } from '../../../shared/theme';
import { AppText, Icon, Touchable, type IconName, type LabeledAction } from '../../../shared/ui';
import { TileCell } from './TileGrid';

// The tile cannot grow with its label.
const MAX_FONT_SCALE = 1.3;

interface SourceTileProps extends LabeledAction {
  icon: IconName;
  isLoading?: boolean;
  isDisabled: boolean;
}

/** A grid cell that opens the camera or a picker. */
export function SourceTile({
  icon,
  label,
  onPress,
  isLoading = false,
  isDisabled,
}: SourceTileProps): ReactNode {
  const { tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const tone = isDisabled && !isLoading ? 'neutral' : 'brand';
  const { color, tint } = tones[tone];
  return (
    <TileCell>
      <Touchable
        aria-label={label}
        aria-busy={isLoading}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.tile, { borderColor: color, backgroundColor: tint }]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          <Icon name={icon} size={22} tone={tone} />
        )}
        <AppText variant="secondaryStrong" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
      </Touchable>
    </TileCell>
  );
}

const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    tile: {
      width: '100%',
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      borderRadius: radius.field,
      borderWidth: 1,
      borderStyle: 'dashed',
    },
  });
