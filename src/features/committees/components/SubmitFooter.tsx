import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, type LabeledAction } from '../../../shared/ui';
import { selectCanSendRequests, useAppSelector } from '../../../store';

interface SubmitFooterProps extends LabeledAction {
  isPending: boolean;
  errorMessage: string | null;
}

/** The footer of a sheet whose action needs a connection. */
export function SubmitFooter({ isPending, errorMessage, ...action }: SubmitFooterProps): ReactNode {
  const { t } = useTranslation('errors');
  const isOnline = useAppSelector(selectCanSendRequests);
  return (
    <>
      {!isOnline && <Notice tone="warning" icon="wifi-off" message={t('offline')} />}
      {isOnline && errorMessage !== null && <Notice tone="negative" message={errorMessage} />}
      <Button {...action} isLoading={isPending} isDisabled={!isOnline} />
    </>
  );
}
