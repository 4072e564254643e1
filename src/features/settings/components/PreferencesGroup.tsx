import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../shared/ui';
import { preferencesChanged, useAppDispatch, useAppSelector } from '../../../store';
import { PreferenceRow } from './PreferenceRow';

export function PreferencesGroup(): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);

  return (
    <ListGroup title={t('groups.preferences')}>
      <PreferenceRow
        label={t('language.label')}
        icon="globe"
        options={[
          { value: 'system', label: t('language.system'), icon: 'smartphone' },
          { value: 'pt-BR', label: t('language.pt-BR'), icon: 'globe' },
          { value: 'en', label: t('language.en'), icon: 'globe' },
        ]}
        value={preferences.language}
        onChange={(language) => dispatch(preferencesChanged({ language }))}
      />
      <PreferenceRow
        label={t('appearance.label')}
        icon="moon"
        options={[
          { value: 'system', label: t('appearance.system'), icon: 'smartphone' },
          { value: 'light', label: t('appearance.light'), icon: 'sun' },
          { value: 'dark', label: t('appearance.dark'), icon: 'moon' },
        ]}
        value={preferences.appearance}
        onChange={(appearance) => dispatch(preferencesChanged({ appearance }))}
      />
    </ListGroup>
  );
}
