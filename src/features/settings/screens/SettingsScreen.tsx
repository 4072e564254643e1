import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LargeTopBar, Screen, ScrollBody } from '../../../shared/ui';
import { useForceSync } from '../../../sync';
import { SyncStatusGroup } from '../../outbox';
import { AboutGroup } from '../components/AboutGroup';
import { PreferencesGroup } from '../components/PreferencesGroup';
import { ProfileCard } from '../components/ProfileCard';
import { SignOutButton } from '../components/SignOutButton';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'app']);
  const forceSync = useForceSync();
  return (
    <Screen topBar={<LargeTopBar title={t('app:tabs.Settings')} />}>
      <ScrollBody onRefresh={forceSync}>
        <ProfileCard />
        <SyncStatusGroup title={t('groups.sync')} />
        <PreferencesGroup />
        <AboutGroup />
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
