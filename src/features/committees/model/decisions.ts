import {
  buildRequest,
  type AgendaItemRecord,
  type Decision,
  type DecisionInput,
  type Quorum,
  type Tally,
} from '../../../shared/api';
import type { AppThunk } from '../../../store';
import { sendOnlineWrite } from '../../../sync';

const DECISION_PATH = '/agenda-items/{agenda_item_id}/decision';

type JustificationCause = 'noQuorum' | 'noVotes' | 'tie' | 'againstMajority';

/** Returns why `decision` needs a written justification, or null if it needs none. */
export function findJustificationCause(
  decision: Decision | null,
  tally: Tally,
  quorum: Quorum,
): JustificationCause | null {
  if (decision === null || decision === 'postponed') {
    return null;
  }
  if (!quorum.isMet) {
    return 'noQuorum';
  }
  if (tally.approve === tally.reject) {
    return tally.approve === 0 ? 'noVotes' : 'tie';
  }
  const majorityDecision = tally.approve > tally.reject ? 'approved' : 'rejected';
  return decision === majorityDecision ? null : 'againstMajority';
}

export function decideItem(itemId: string, body: DecisionInput): AppThunk<Promise<AgendaItemRecord>> {
  const path = { agenda_item_id: itemId };
  return sendOnlineWrite('agendaItems', buildRequest('put', DECISION_PATH, { path, body }));
}

export function reopenItem(itemId: string): AppThunk<Promise<AgendaItemRecord>> {
  const path = { agenda_item_id: itemId };
  return sendOnlineWrite('agendaItems', buildRequest('delete', DECISION_PATH, { path }));
}
