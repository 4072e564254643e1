import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { LeadRecord } from '../../../shared/api';
import { useTheme } from '../../../shared/theme';

/**
 * Delays the removal of the lead `leadId` from `leads` while its card animates out.
 * Reanimated's `exiting` cannot do this, because FlashList recycles a card instead of unmounting it.
 */
export function useExitingLead(
  leads: LeadRecord[],
  leadId: string | null,
): { visibleLeads: LeadRecord[]; exitingLeadId: string | null } {
  const { motion } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [visibleLeads, setVisibleLeads] = useState(leads);
  const hasLeadId = (lead: LeadRecord): boolean => lead.id === leadId;
  const isExiting = !isMotionReduced && visibleLeads.some(hasLeadId) && !leads.some(hasLeadId);

  if (!isExiting && visibleLeads !== leads) {
    setVisibleLeads(leads);
  }

  useEffect(() => {
    if (!isExiting) {
      return undefined;
    }
    const timer = setTimeout(() => setVisibleLeads(leads), motion.durationMs);
    return () => clearTimeout(timer);
  }, [isExiting, leads, motion.durationMs]);

  return { visibleLeads, exitingLeadId: isExiting ? leadId : null };
}
