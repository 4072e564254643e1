import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  ActionSheet,
  Button,
  ListItem,
  Notice,
  PermissionNotice,
  type SheetAction,
} from '../../../shared/ui';
import { useVisitLocation, type LocationStatus } from '../hooks/useVisitLocation';
import { formatLocation } from '../model/coordinates';
import type { VisitDraft, VisitLocation } from '../model/drafts';
import { CoordinatesSheet } from './CoordinatesSheet';

const ROW_ICONS = {
  locating: { icon: 'loader', iconTone: 'info' },
  captured: { icon: 'crosshair', iconTone: 'positive' },
  manual: { icon: 'map-pin', iconTone: 'brand' },
  empty: { icon: 'map-pin', iconTone: 'neutral' },
} as const;

interface LocationRowProps {
  control: Control<VisitDraft>;
  locatesOnMount: boolean;
}

export function LocationRow({ control, locatesOnMount }: LocationRowProps): ReactNode {
  const { t } = useTranslation(['visits', 'common']);
  const { location, status, refreshLocation, setLocation } = useVisitLocation(control, locatesOnMount);
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'coordinates' | null>(null);
  const rowState = getRowState(location, status);
  const hint = t(status === 'locating' ? 'location.locatingHint' : 'location.emptyHint');

  const actions: SheetAction[] = [
    { label: t('location.refresh'), icon: 'crosshair', onPress: refreshLocation },
    { label: t('location.enter'), icon: 'edit-3', onPress: () => setVisibleSheet('coordinates') },
  ];
  if (rowState !== 'empty') {
    actions.push({
      label: t('location.remove'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => setLocation(null),
    });
  }

  const openMenu = (): void => {
    Keyboard.dismiss();
    setVisibleSheet('menu');
  };

  return (
    <>
      <ListItem
        {...ROW_ICONS[rowState]}
        title={t(`location.states.${rowState}`)}
        subtitle={location ? formatLocation(location) : hint}
        trailingControl={
          <Button
            variant="text"
            label={t('common:edit')}
            aria-label={t('location.edit')}
            onPress={openMenu}
          />
        }
      >
        {status === 'denied' && <PermissionNotice message={t('location.failures.denied')} />}
        {(status === 'disabled' || status === 'unavailable') && (
          <Notice
            tone="warning"
            message={t(`location.failures.${status}`)}
            action={{ label: t('common:tryAgain'), onPress: refreshLocation }}
          />
        )}
      </ListItem>
      <ActionSheet
        isVisible={visibleSheet === 'menu'}
        title={t('location.title')}
        actions={actions}
        onClose={() => setVisibleSheet(null)}
      />
      <CoordinatesSheet
        isVisible={visibleSheet === 'coordinates'}
        coordinates={location}
        onConfirm={(coordinates) => setLocation({ ...coordinates, accuracyMeters: null, isManual: true })}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}

function getRowState(location: VisitLocation | null, status: LocationStatus): keyof typeof ROW_ICONS {
  if (status === 'locating') return 'locating';
  if (!location) return 'empty';
  return location.isManual ? 'manual' : 'captured';
}
