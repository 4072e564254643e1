import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AgendaItemRecord } from '../../../shared/api';
import { useThemedStyles, type Theme } from '../../../shared/theme';
import { AppText, Button, Card, SectionTitle } from '../../../shared/ui';

const PREVIEW_LINE_COUNT = 3;

/** Collapsed at first, so that the score, the methodology and the first criteria share one viewport. */
export function MethodologyCard({ item }: { item: AgendaItemRecord }): ReactNode {
  const { t } = useTranslation('scoring', { keyPrefix: 'methodology' });
  const styles = useThemedStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const paragraphs = item.methodology.split('\n\n');

  return (
    <Card style={styles.card}>
      <SectionTitle
        variant="card"
        title={t('title')}
        trailing={
          <Button
            variant="text"
            isCompact
            label={t(isExpanded ? 'showLess' : 'showAll')}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        }
      />
      {isExpanded ? (
        <View style={styles.paragraphs}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
          <AppText variant="secondary" tone="muted">
            {t('modelVersion', { version: item.modelVersion })}
          </AppText>
        </View>
      ) : (
        <AppText variant="secondary" numberOfLines={PREVIEW_LINE_COUNT}>
          {paragraphs[0]}
        </AppText>
      )}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    card: { gap: 0, paddingTop: spacing.xs },
    paragraphs: { gap: spacing.md },
  });
