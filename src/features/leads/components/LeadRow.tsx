import type { ReactNode } from 'react';
import type { LeadRecord } from '../../../shared/api';
import { Avatar, ListItem } from '../../../shared/ui';
import { formatDocumentNumber } from '../model/documentNumber';
import { STAGE_TONES, StageBadge } from './StageBadge';

export function LeadRow({ lead, onPress }: { lead: LeadRecord; onPress(): void }): ReactNode {
  return (
    <ListItem
      title={lead.companyName}
      subtitle={formatDocumentNumber(lead.documentNumber)}
      leading={<Avatar name={lead.companyName} tone={STAGE_TONES[lead.stage]} />}
      trailing={<StageBadge stage={lead.stage} />}
      onPress={onPress}
    />
  );
}
