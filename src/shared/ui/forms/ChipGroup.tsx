import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { Chip, type Choice } from './Chip';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface ChipGroupProps<Value> extends FieldProps {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  isDisabled?: boolean;
}

/** A single-choice form field whose chips wrap onto further lines. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  isDisabled,
  ...fieldProps
}: ChipGroupProps<Value>): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <FieldFrame {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  });
