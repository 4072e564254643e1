import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LeadRecord } from '../../../../shared/api';
import { useDeviceServices } from '../../../../shared/device';
import { useStackNavigation } from '../../../../shared/navigation';
import { useThemedStyles, type Theme } from '../../../../shared/theme';
import {
  AppText,
  IconCircle,
  showToast,
  Touchable,
  type IconName,
  type LabeledAction,
} from '../../../../shared/ui';
import { selectCurrentUser, useAppSelector } from '../../../../store';
import { canEditLeads, formatPhoneNumber } from '../../../leads';
import { selectCanManageTasks } from '../../../tasks';

// The largest scale at which each word of a label fits a quarter of a 320-point screen.
const MAX_LABEL_FONT_SCALE = 1.3;

export function LeadShortcuts({ lead }: { lead: LeadRecord }): ReactNode {
  const { t } = useTranslation('leadDetail');
  const { navigate } = useStackNavigation();
  const { system } = useDeviceServices();
  const styles = useThemedStyles(createStyles);
  const canEdit = canEditLeads(useAppSelector(selectCurrentUser));
  const canManageTasks = useAppSelector(selectCanManageTasks);
  const { id: leadId, contactPhone } = lead;

  async function callContact(): Promise<void> {
    try {
      await system.openUrl(`tel:${contactPhone}`);
    } catch {
      // iOS also rejects when the user cancels its call prompt, so this is not shown as an error.
      showToast({ message: t('callNotStarted', { phone: formatPhoneNumber(contactPhone) }), tone: 'info' });
    }
  }

  if (!contactPhone && !canManageTasks) {
    return null;
  }
  return (
    <View style={styles.row}>
      {!!contactPhone && <Shortcut icon="phone" label={t('actions.call')} onPress={callContact} />}
      {canEdit && (
        <Shortcut
          icon="map-pin"
          label={t('actions.newVisit')}
          onPress={() => navigate('VisitForm', { leadId })}
        />
      )}
      {canManageTasks && (
        <Shortcut
          icon="check-circle"
          label={t('actions.newTask')}
          onPress={() => navigate('TaskForm', { leadId })}
        />
      )}
      {canEdit && (
        <Shortcut
          icon="paperclip"
          label={t('actions.attach')}
          onPress={() => navigate('DocumentForm', { leadId })}
        />
      )}
    </View>
  );
}

function Shortcut({ icon, label, onPress }: LabeledAction & { icon: IconName }): ReactNode {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.shortcut}>
      <IconCircle icon={icon} />
      <AppText variant="badge" isCentered maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs },
  });
