import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice } from '../../../shared/ui';
import { LeadPickerField } from '../../leads';
import type { DraftLead } from '../hooks/useDraftLead';

export function ReplacementLeadCard({ lead }: { lead: DraftLead }): ReactNode {
  const { t } = useTranslation('drafts');
  return (
    <Card>
      <Notice tone="warning" message={t('leadMissing')} />
      <LeadPickerField label={t('lead')} value={lead.id} onChange={lead.replaceLead} />
    </Card>
  );
}
