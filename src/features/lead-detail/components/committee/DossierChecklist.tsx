import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { AppText, Badge, Card, Icon, SectionTitle } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { DOSSIER_PARTS, selectDossierCounts, type DossierPart } from '../../model/dossierChecklist';

export function DossierChecklist({ leadId }: { leadId: string }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const counts = useAppSelector((state) => selectDossierCounts(state, leadId), shallowEqual);
  const presentCount = DOSSIER_PARTS.filter((part) => counts[part] > 0).length;
  const isComplete = presentCount === DOSSIER_PARTS.length;

  return (
    <Card>
      <SectionTitle
        variant="card"
        title={t('dossier.title')}
        trailing={
          <Badge
            label={t('dossier.progress', { presentCount, totalCount: DOSSIER_PARTS.length })}
            tone={isComplete ? 'positive' : 'warning'}
          />
        }
      />
      {DOSSIER_PARTS.map((part) => (
        <ChecklistRow key={part} part={part} count={counts[part]} />
      ))}
      {!isComplete && (
        <AppText variant="secondary" tone="muted">
          {t('dossier.optionalHint')}
        </AppText>
      )}
    </Card>
  );
}

function ChecklistRow({ part, count }: { part: DossierPart; count: number }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const styles = useThemedStyles(createStyles);
  const isPresent = count > 0;
  const label = t(`dossier.parts.${part}`);
  const value = isPresent ? String(count) : t('dossier.missing');

  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <Icon
        name={isPresent ? 'check-circle' : 'minus-circle'}
        size={18}
        tone={isPresent ? 'positive' : 'muted'}
      />
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant="secondaryStrong" tone={isPresent ? 'muted' : 'warning'} isTabular>
        {value}
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    label: { flex: 1 },
  });
