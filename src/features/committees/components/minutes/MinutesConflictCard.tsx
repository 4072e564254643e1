import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { CommitteeRecord } from '../../../../shared/api';
import { Button, ButtonRow, Card, DetailParagraph, Notice } from '../../../../shared/ui';
import { useAppDispatch, useAppSelector } from '../../../../store';
import { useConfirmedWrite } from '../../hooks/useConfirmedWrite';
import { useDiscardMinutes } from '../../hooks/useDiscardMinutes';
import { useSubmission } from '../../hooks/useSubmission';
import { selectConfirmedMeeting } from '../../model/meetings';
import { mergeMinutes, resolveMinutesConflict, selectUnsentMinutes } from '../../model/minutes';

export function MinutesConflictCard({ committee }: { committee: CommitteeRecord }): ReactNode {
  const { t } = useTranslation('meeting');
  const dispatch = useAppDispatch();
  const savedCommittee = useAppSelector((state) => selectConfirmedMeeting(state, committee.id) ?? committee);
  const ownText = useAppSelector((state) => selectUnsentMinutes(state, committee.id) ?? '');
  const { isPending, errorMessage, submitRequest } = useSubmission();
  const { confirmWrite } = useConfirmedWrite();
  const keepSavedText = useDiscardMinutes(committee.id);
  const savedText = savedCommittee.minutes ?? '';

  const keepBothTexts = () =>
    submitRequest(() => dispatch(resolveMinutesConflict(savedCommittee, mergeMinutes(savedText, ownText))));

  const keepOwnText = () =>
    confirmWrite({
      confirmation: {
        title: t('unsentMinutes.replaceTitle'),
        message: t('unsentMinutes.replaceMessage'),
        confirmLabel: t('unsentMinutes.replace'),
        isDestructive: true,
      },
      thunk: resolveMinutesConflict(savedCommittee, ownText),
    });

  return (
    <Card>
      <DetailParagraph label={t('unsentMinutes.savedText')} value={savedText || t('minutes.blank')} />
      {errorMessage !== null && <Notice tone="negative" message={errorMessage} />}
      <Button
        icon="git-merge"
        label={t('unsentMinutes.keepBoth')}
        isLoading={isPending}
        onPress={keepBothTexts}
      />
      <ButtonRow>
        <Button variant="outline" isCompact label={t('unsentMinutes.keepOwn')} onPress={keepOwnText} />
        <Button variant="outline" isCompact label={t('unsentMinutes.keepSaved')} onPress={keepSavedText} />
      </ButtonRow>
    </Card>
  );
}
