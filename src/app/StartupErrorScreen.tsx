import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../shared/api';
import { ErrorView, LargeTopBar, Screen, ScrollBody } from '../shared/ui';
import { PreferencesProvider } from './PreferencesProvider';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry(): void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactNode {
  const { t } = useTranslation('app');
  return (
    <PreferencesProvider language="system" appearance="system">
      <Screen topBar={<LargeTopBar title={t('name')} />}>
        <ScrollBody>
          <ErrorView title={t('startupFailed')} message={describeError(error)} onRetry={onRetry} />
        </ScrollBody>
      </Screen>
    </PreferencesProvider>
  );
}
