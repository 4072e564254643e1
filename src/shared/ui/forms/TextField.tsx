import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme, useThemedStyles, type Theme } from '../../theme';
import { useMaxFontScale } from '../primitives/fontScale';
import { Icon, type IconName } from '../primitives/Icon';
import { FieldFrame, getFieldBoxStyle, type FieldProps } from './FieldFrame';
import { useFocusGroup } from './FocusGroup';

const MULTILINE_MIN_HEIGHT = 96;
const MULTILINE_MAX_HEIGHT = 240;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'editable' | 'readOnly'> {
  ref?: Ref<TextInput | null>;
  icon?: IconName;
  /** A unit or a button at the end of the field. */
  accessory?: ReactNode;
  /** Shows the error border without a message, for a field whose error is a `Notice`. */
  isInvalid?: boolean;
  isDisabled?: boolean;
}

export function TextField({
  ref,
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  accessory,
  isInvalid,
  isDisabled = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme, tones } = useTheme();
  const styles = useThemedStyles(createStyles);
  const maxFontScale = useMaxFontScale('body');
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const focusNextInput = useFocusGroup(inputRef, !isDisabled);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  const returnKeyProps: TextInputProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextInput,
    // The iOS number pads have no Return key, so React Native adds a toolbar button with this label.
    inputAccessoryViewButtonLabel: t('next'),
  };
  const movesFocusOnReturn = !inputProps.multiline && !inputProps.returnKeyType;

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <View style={[styles.box, isFocused && styles.focused, (isInvalid || !!error) && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} tone="muted" />
          </View>
        )}
        <TextInput
          ref={inputRef}
          aria-label={label}
          accessibilityHint={error ?? hint}
          editable={!isDisabled}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colors.textPlaceholder}
          cursorColor={tones.brand.color}
          {...(movesFocusOnReturn && returnKeyProps)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            isDisabled && styles.disabled,
            style,
          ]}
        />
        {(isDisabled || !!accessory) && (
          <View style={styles.accessory}>
            {isDisabled ? <Icon name="lock" size={16} tone="muted" /> : accessory}
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const createStyles = (theme: Theme) => {
  const { colors, spacing, tones, typography } = theme;
  return StyleSheet.create({
    box: getFieldBoxStyle(theme),
    focused: { borderColor: tones.brand.color },
    invalid: { borderColor: tones.negative.color },
    // A `lineHeight` would misalign single-line text on iOS. The box's border replaces the focus outline.
    input: {
      flex: 1,
      alignSelf: 'stretch',
      minWidth: 0,
      padding: spacing.md,
      color: colors.text,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: {
      minHeight: MULTILINE_MIN_HEIGHT,
      maxHeight: MULTILINE_MAX_HEIGHT,
      lineHeight: typography.body.lineHeight,
      textAlignVertical: 'top',
    },
    disabled: { color: colors.textMuted },
    icon: { paddingLeft: spacing.md },
    accessory: { paddingRight: spacing.md },
  });
};
