import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../../shared/device';
import { ListGroup, ListItem, showToast } from '../../../shared/ui';
import { selectHasRole, useAppSelector } from '../../../store';

export function AboutGroup(): ReactNode {
  const { t } = useTranslation(['settings', 'app']);
  const { system } = useDeviceServices();
  const consoleUrl = useAppSelector((state) => `${state.serverUrl}/console`);
  const isAdmin = useAppSelector((state) => selectHasRole(state, 'admin'));
  const isAnalyst = useAppSelector((state) => selectHasRole(state, 'member', 'secretary'));

  async function openConsole(): Promise<void> {
    try {
      await system.openUrl(consoleUrl);
    } catch {
      showToast({ tone: 'negative', message: t('webConsole.failed', { url: consoleUrl }) });
    }
  }

  return (
    <ListGroup title={t('groups.about')}>
      {(isAdmin || isAnalyst) && (
        <ListItem
          role="link"
          icon="monitor"
          title={t('webConsole.title')}
          subtitle={t(isAdmin ? 'webConsole.adminHint' : 'webConsole.analystHint')}
          trailingIcon="external-link"
          onPress={openConsole}
        />
      )}
      <ListItem
        icon="info"
        title={t('app:name')}
        subtitle={t('version', { version: system.getAppVersion() })}
      />
    </ListGroup>
  );
}
