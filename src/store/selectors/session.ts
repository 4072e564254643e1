import type { OrganizationRecord, Role, SessionProfile, UserRecord } from '../../shared/api';
import type { RootState } from '../types';

export function selectIsSignedIn(state: RootState): boolean {
  return state.session.token !== null;
}

/** Prefers the synced record, which follows role changes, to the profile received at sign-in. */
export function selectCurrentUser(state: RootState): UserRecord {
  const { user } = selectProfile(state);
  return state.records.collections.users.get(user.id) ?? user;
}

export function selectOrganization(state: RootState): OrganizationRecord {
  const { organization } = selectProfile(state);
  return state.records.collections.organizations.get(organization.id) ?? organization;
}

/** Returns true if the current user holds at least one of `roles`. */
export function selectHasRole(state: RootState, ...roles: Role[]): boolean {
  return selectCurrentUser(state).roles.some((role) => roles.includes(role));
}

function selectProfile(state: RootState): SessionProfile {
  if (!state.session.profile) {
    throw new Error('session.profile is null; this selector requires a signed-in user');
  }
  return state.session.profile;
}
