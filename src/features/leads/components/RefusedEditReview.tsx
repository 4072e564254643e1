import type { TFunction } from 'i18next';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { translateErrorBody, type LeadRecord } from '../../../shared/api';
import { formatAmount } from '../../../shared/lib';
import { AppText, Card, DetailParagraph, DetailRow, Divider, Notice, SectionTitle } from '../../../shared/ui';
import { selectCurrentUser, useAppSelector, type OutboxEntry } from '../../../store';
import { applyRefusedEdit, canApplyField } from '../model/formSource';
import { buildFormValues, listChangedFields, type LeadFieldName, type LeadFields } from '../model/formValues';

interface RefusedEditReviewProps {
  lead: LeadRecord;
  refusedEntry: OutboxEntry;
}

/** Shows why the server refused an entry, and the current values that saving it again would replace. */
export function RefusedEditReview({ lead, refusedEntry }: RefusedEditReviewProps): ReactNode {
  const { t } = useTranslation('leads');
  const user = useAppSelector(selectCurrentUser);
  const editedFields = applyRefusedEdit(lead, refusedEntry);
  const changedFieldNames = listChangedFields(lead, editedFields);

  const renderComparison = (fieldName: LeadFieldName): ReactNode => {
    const Detail = fieldName === 'notes' || fieldName === 'lostReason' ? DetailParagraph : DetailRow;
    return (
      <Fragment key={fieldName}>
        <Divider />
        <AppText variant="secondaryStrong">{t(`fields.${fieldName}`)}</AppText>
        <Detail label={t('review.currentValue')} value={formatField(t, lead, fieldName)} />
        <Detail label={t('review.editedValue')} value={formatField(t, editedFields, fieldName)} />
        {!canApplyField(user, lead, editedFields, fieldName) && (
          <Notice tone="neutral" icon="lock" message={t('review.notApplicable')} />
        )}
      </Fragment>
    );
  };

  return (
    <>
      {refusedEntry.lastError && (
        <Notice tone="warning" message={translateErrorBody(refusedEntry.lastError)} />
      )}
      {changedFieldNames.length > 0 && (
        <Card>
          <SectionTitle variant="card" title={t('review.title')} />
          {changedFieldNames.map(renderComparison)}
        </Card>
      )}
    </>
  );
}

function formatField(t: TFunction<'leads'>, fields: LeadFields, fieldName: LeadFieldName): string {
  const formattedFields = {
    ...buildFormValues(fields),
    requestedAmount: formatAmount(fields.requestedAmount),
    product: t(`products.${fields.product}`),
    stage: t(`stages.${fields.stage}`),
  };
  return formattedFields[fieldName] || t('review.emptyValue');
}
