import type { ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { AppText } from '../primitives/AppText';
import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import { FieldFrame, getFieldBoxStyle, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  icon: IconName;
  valueText: string | null;
  /** Shown while `valueText` is null. */
  placeholder: string;
  onPress(): void;
}

/** A form field that shows a value and opens a picker to change it. */
export function PickerField({
  icon,
  valueText,
  placeholder,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactNode {
  const styles = useThemedStyles(createStyles);
  const displayedText = valueText ?? placeholder;

  const openPicker = (): void => {
    Keyboard.dismiss();
    onPress();
  };

  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${displayedText}`}
        onPress={openPicker}
        style={[styles.box, !!fieldProps.error && styles.invalid]}
      >
        <Icon name={icon} size={18} tone="brand" />
        <AppText tone={valueText ? 'default' : 'muted'} style={styles.value}>
          {displayedText}
        </AppText>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    box: { ...getFieldBoxStyle(theme), gap: theme.spacing.md, padding: theme.spacing.md },
    invalid: { borderColor: theme.tones.negative.color },
    value: { flex: 1 },
  });
