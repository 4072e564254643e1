import { selectCurrentUser, selectHasRole, type RootState } from '../../../store';

export function selectIsSecretary(state: RootState): boolean {
  return selectHasRole(state, 'secretary');
}

/** Deliberations are named votes, who has yet to vote, minutes, recordings and meeting files. */
export function selectCanReadDeliberations(state: RootState): boolean {
  return selectCurrentUser(state).canVote || selectHasRole(state, 'member', 'secretary', 'admin');
}
