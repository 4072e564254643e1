import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useThemedStyles, type Theme } from '../../theme';
import { AppText } from '../primitives/AppText';

export interface FieldProps {
  /** Also the accessible name of the control. */
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
}

/** Puts the label above a form control, and its hint or error below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.frame}>
      {!isLabelHidden && (
        <AppText variant="secondaryStrong" tone="muted" style={styles.text}>
          {label}
        </AppText>
      )}
      {children}
      {!!error && (
        <AppText role="alert" aria-live="polite" variant="secondary" tone="negative" style={styles.text}>
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="secondary" tone="muted" style={styles.text}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** The filled box that text fields and picker fields share. */
export function getFieldBoxStyle({ colors, radius, sizes }: Theme): ViewStyle {
  return {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.field,
    backgroundColor: colors.field,
  };
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    frame: { gap: spacing.xs },
    text: { paddingHorizontal: spacing.xs },
  });
