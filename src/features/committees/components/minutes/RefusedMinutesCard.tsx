import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateErrorBody, type ErrorBody } from '../../../../shared/api';
import { Button, Card, DetailParagraph, Notice } from '../../../../shared/ui';
import { useAppSelector } from '../../../../store';
import { useDiscardMinutes } from '../../hooks/useDiscardMinutes';
import { MAX_MINUTES_LENGTH, selectUnsentMinutes } from '../../model/minutes';

interface RefusedMinutesCardProps {
  committeeId: string;
  refusal: ErrorBody | null;
}

/** Keeps text that was refused, or is too long to send, available for copying until the user discards it. */
export function RefusedMinutesCard({ committeeId, refusal }: RefusedMinutesCardProps): ReactNode {
  const { t } = useTranslation('meeting', { keyPrefix: 'unsentMinutes' });
  const ownText = useAppSelector((state) => selectUnsentMinutes(state, committeeId) ?? '');
  const discardMinutes = useDiscardMinutes(committeeId);

  if (!refusal && ownText.length <= MAX_MINUTES_LENGTH) {
    return null;
  }
  const reason = refusal ? translateErrorBody(refusal) : t('tooLong');
  return (
    <Card>
      <Notice tone="negative" message={t('refused', { reason })} />
      <DetailParagraph label={t('ownText')} value={ownText} />
      <Button variant="destructive" isCompact icon="trash-2" label={t('discard')} onPress={discardMinutes} />
    </Card>
  );
}
