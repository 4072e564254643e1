import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LeadRecord } from '../../../../shared/api';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import { Badge, Touchable } from '../../../../shared/ui';
import { STAGE_TONES, StagePicker } from '../../../leads';

export function StageButton({ lead }: { lead: LeadRecord }): ReactNode {
  const { t } = useTranslation(['leadDetail', 'leads']);
  const styles = useThemedStyles(createStyles);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const stageName = t(`leads:stages.${lead.stage}`);

  return (
    <>
      <Touchable
        aria-label={t('header.stage', { stageName })}
        onPress={() => setIsPickerVisible(true)}
        style={styles.touchTarget}
      >
        <Badge
          label={stageName}
          tone={STAGE_TONES[lead.stage]}
          trailingIcon={lead.isLocked ? 'lock' : 'chevron-down'}
        />
      </Touchable>
      <StagePicker leadId={lead.id} isVisible={isPickerVisible} onClose={() => setIsPickerVisible(false)} />
    </>
  );
}

const createStyles = ({ sizes }: Theme) =>
  StyleSheet.create({
    touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
  });
