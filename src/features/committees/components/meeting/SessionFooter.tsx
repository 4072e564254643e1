import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionFooter, Button } from '../../../../shared/ui';
import { selectCanSendRequests, useAppSelector } from '../../../../store';
import { useAttachFile } from '../../hooks/useAttachFile';

interface SessionFooterProps {
  committeeId: string;
  onCloseMeeting(): void;
}

export function SessionFooter({ committeeId, onCloseMeeting }: SessionFooterProps): ReactNode {
  const { t } = useTranslation('meeting');
  const isOnline = useAppSelector(selectCanSendRequests);
  const attachFile = useAttachFile(committeeId);
  return (
    <ActionFooter hint={isOnline ? undefined : t('close.offline')}>
      <Button variant="outline" icon="paperclip" label={t('files.attach')} onPress={attachFile} />
      <Button icon="lock" label={t('close.action')} isDisabled={!isOnline} onPress={onCloseMeeting} />
    </ActionFooter>
  );
}
