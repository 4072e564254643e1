import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import { IconButton, TextField } from '../../../shared/ui';
import { MIN_QUERY_LENGTH } from '../model/search';

interface LeadSearchFieldProps {
  query: string;
  isQueryTooShort: boolean;
  autoFocus?: boolean;
  onChange(query: string): void;
}

export function LeadSearchField({
  query,
  isQueryTooShort,
  autoFocus,
  onChange,
}: LeadSearchFieldProps): ReactNode {
  const { t } = useTranslation('leads');
  const styles = useThemedStyles(createStyles);

  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        variant="plain"
        tone="muted"
        icon="x"
        label={t('search.clear')}
        onPress={() => onChange('')}
      />
    </View>
  );

  return (
    <TextField
      label={t('search.field')}
      isLabelHidden
      placeholder={t('search.field')}
      hint={
        isQueryTooShort ? t('search.minLengthHint', { minLength: MIN_QUERY_LENGTH }) : t('search.scopeHint')
      }
      icon="search"
      accessory={query !== '' && clearButton}
      value={query}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="search"
    />
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // The button's touch target already pads its icon.
    clearButton: { marginRight: -spacing.md },
  });
