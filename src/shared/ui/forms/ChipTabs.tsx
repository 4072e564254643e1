import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useThemedStyles, type Theme } from '../../theme';
import { Chip, type Choice } from './Chip';

export interface TabsProps<Value> {
  /** The accessible name of the tab list. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** One full-width line of chips that scrolls to keep the selected chip centered. */
export function ChipTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabsProps<Value>): ReactNode {
  const styles = useThemedStyles(createStyles);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = chipCenters[value];

  useEffect(() => {
    if (selectedCenter !== undefined && viewportWidth > 0) {
      scrollViewRef.current?.scrollTo({
        x: Math.max(0, selectedCenter - viewportWidth / 2),
        animated: !isMotionReduced,
      });
    }
  }, [isMotionReduced, selectedCenter, viewportWidth]);

  const storeChipCenter = (chipValue: Value, { x, width }: LayoutRectangle): void => {
    setChipCenters((centers) => ({ ...centers, [chipValue]: x + width / 2 }));
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
      style={styles.viewport}
    >
      <View role="tablist" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="tab"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={(event) => storeChipCenter(option.value, event.nativeEvent.layout)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    viewport: { flexGrow: 0, flexShrink: 0 },
    chips: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  });
