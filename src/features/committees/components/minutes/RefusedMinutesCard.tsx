import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateErrorBody, type ErrorBody } from '../../../../shared/api';
import { Button, Card, DetailParagraph, Notice } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { useDiscardMinutes } from '../../hooks/useDiscardMinutes';
import { selectUnsentMinutes } from '../../model/minutes';

interface RefusedMinutesCardProps {
  committeeId: string;
  refusal: ErrorBody;
}

/** Keeps text that the server refused available for copying until the user discards it. */
export function RefusedMinutesCard({ committeeId, refusal }: RefusedMinutesCardProps): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'unsentMinutes' });
  const ownText = useAppSelector((state) => selectUnsentMinutes(state, committeeId) ?? '');
  const discardMinutes = useDiscardMinutes(committeeId);
  return (
    <Card>
      <Notice tone="negative" message={t('refused', { reason: translateErrorBody(refusal) })} />
      <DetailParagraph label={t('ownText')} value={ownText} />
      <Button variant="destructive" isCompact icon="trash-2" label={t('discard')} onPress={discardMinutes} />
    </Card>
  );
}
