import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Touchable } from '../primitives/Touchable';
import type { TabsProps } from './ChipTabs';

const SEGMENT_INSET = 3;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, options.length === 2 && styles.halfWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText variant="secondaryStrong" tone={isSelected ? 'default' : 'muted'} isCentered>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    // Segments wrap at large text sizes, so that no label is truncated.
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radius.field + SEGMENT_INSET,
      backgroundColor: colors.divider,
    },
    touchTarget: { flexGrow: 1, padding: SEGMENT_INSET },
    halfWidth: { minWidth: '49%' },
    segment: {
      justifyContent: 'center',
      minHeight: sizes.touchTarget - 2 * SEGMENT_INSET,
      paddingHorizontal: spacing.xs,
      borderRadius: radius.field,
    },
    selected: { backgroundColor: colors.raisedSurface },
  });
