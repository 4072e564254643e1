import type { LeadRecord, Product, UserRecord } from '../../../shared/api';
import { canEditLeads } from '../../leads';

/** A null value matches every lead. */
export interface FunnelFilter {
  ownerId: string | null;
  product: Product | null;
}

export const EMPTY_FILTER: FunnelFilter = { ownerId: null, product: null };

/** Only agents own leads, so other users start with everyone's. */
export function getDefaultFilter(user: UserRecord): FunnelFilter {
  return canEditLeads(user) ? { ...EMPTY_FILTER, ownerId: user.id } : EMPTY_FILTER;
}

export function filterLeads(leads: readonly LeadRecord[], { ownerId, product }: FunnelFilter): LeadRecord[] {
  return leads.filter(
    (lead) =>
      (ownerId === null || lead.ownerId === ownerId) && (product === null || lead.product === product),
  );
}
