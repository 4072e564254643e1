import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quorum } from '../../../shared/api';
import { Badge } from '../../../shared/ui';

export function QuorumBadge({ quorum }: { quorum: Quorum }): ReactNode {
  const { t } = useTranslation('committees');
  return quorum.isMet ? (
    <Badge tone="positive" label={t('quorum.met')} />
  ) : (
    <Badge tone="warning" label={t('quorum.notMet')} />
  );
}
