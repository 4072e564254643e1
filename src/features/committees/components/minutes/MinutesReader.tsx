import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card, SectionTitle } from '../../../../shared/ui';

const PREVIEW_LENGTH = 700;

export function MinutesReader({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('meeting');
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > PREVIEW_LENGTH;
  const visibleText =
    isLong && !isExpanded ? `${text.slice(0, PREVIEW_LENGTH).replace(/\s+\S*$/, '')}…` : text;

  return (
    <Card>
      <SectionTitle variant="card" title={t('minutes.title')} />
      {text.trim() ? (
        <AppText selectable>{visibleText}</AppText>
      ) : (
        <AppText tone="muted">{t('minutes.blank')}</AppText>
      )}
      {isLong && (
        <Button
          variant="text"
          label={t(isExpanded ? 'minutes.showLess' : 'minutes.showAll')}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
