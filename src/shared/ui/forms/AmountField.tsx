import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../lib';
import { useTheme } from '../../theme';
import { isKeystroke, readPastedCents, readTypedCents } from './amountEdits';
import { Chip } from './Chip';
import { TextField, type TextFieldProps } from './TextField';

// Fifteen digits is the most that a double keeps exact after the division into reais.
const MAX_CENTS = 10 ** 15 - 1;

export interface AmountFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText' | 'accessory'
> {
  /** Integer cents, or null while the field is empty. */
  value: number | null;
  onChange(cents: number | null): void;
  /** Adds a sign toggle, because number pads have no minus key. */
  allowsNegative?: boolean;
}

/** Typed digits fill in from the cents, as on a card terminal. Pasted text is read as reais. */
export function AmountField({
  value,
  onChange,
  allowsNegative,
  error,
  ...fieldProps
}: AmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const { typography } = useTheme();
  const [isPasteInvalid, setIsPasteInvalid] = useState(false);
  // Holds the sign while `value` is null or zero.
  const [prefersNegative, setPrefersNegative] = useState(false);
  // During fast typing, the native input applies a key to its own text before the mask has replaced it.
  const lastTypedText = useRef('');

  const isNegative = value ? value < 0 : prefersNegative;
  const displayedText = value === null ? '' : formatAmount(value);

  const updateAmount = (magnitude: number | null, hasNegativeSign: boolean): void => {
    setIsPasteInvalid(false);
    setPrefersNegative(hasNegativeSign);
    onChange(magnitude && hasNegativeSign ? -magnitude : magnitude);
  };

  const applyKeystroke = (text: string): void => {
    lastTypedText.current = text;
    const cents = readTypedCents(displayedText, text);
    if (cents === null || cents <= MAX_CENTS) {
      updateAmount(cents, isNegative);
    }
  };

  const applyPaste = (text: string): void => {
    lastTypedText.current = '';
    const cents = readPastedCents(displayedText, text);
    if (cents === null && displayedText.startsWith(text)) {
      // The end of the text was selected and deleted.
      applyKeystroke(text);
    } else if (cents === null || Math.abs(cents) > MAX_CENTS || (cents < 0 && !allowsNegative)) {
      setIsPasteInvalid(true);
    } else {
      updateAmount(Math.abs(cents), cents < 0 || (!value && prefersNegative));
    }
  };

  const applyText = (text: string): void => {
    if (isKeystroke(displayedText, text) || isKeystroke(lastTypedText.current, text)) {
      applyKeystroke(text);
    } else {
      applyPaste(text);
    }
  };

  const signToggle = (
    <Chip
      role="checkbox"
      label="+/−"
      aria-label={t('amountField.negative', { label: fieldProps.label })}
      isSelected={isNegative}
      onPress={() => updateAmount(value && Math.abs(value), !isNegative)}
    />
  );

  return (
    <TextField
      keyboardType="number-pad"
      autoComplete="off"
      autoCorrect={false}
      placeholder={formatAmount(0)}
      {...fieldProps}
      value={displayedText}
      onChangeText={applyText}
      error={isPasteInvalid ? t('amountField.invalidPaste') : error}
      accessory={allowsNegative && signToggle}
      style={value !== null && { fontFamily: typography.bodyStrong.fontFamily }}
    />
  );
}
