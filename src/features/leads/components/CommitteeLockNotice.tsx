import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeadRecord } from '../../../shared/api';
import { Notice } from '../../../shared/ui';

/** Lists the read-only fields of a locked `lead`, and the event that unlocks them. */
export function CommitteeLockNotice({ lead }: { lead: LeadRecord }): ReactNode {
  const { t } = useTranslation('leads');
  const message = t(lead.stage === 'committee' ? 'locks.inCommittee' : 'locks.decided');
  return <Notice tone="violet" icon="lock" message={message} />;
}
