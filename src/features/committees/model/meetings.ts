import { createSelector } from '@reduxjs/toolkit';
import moment from 'moment';
import type { CommitteeRecord } from '../../../shared/api';
import { selectCommitteesById, type RootState } from '../../../store';

const DEFAULT_START_HOUR = 10;

/** The meeting as the server last sent it, without the minutes queued in the outbox. */
export function selectConfirmedMeeting(state: RootState, committeeId: string): CommitteeRecord | undefined {
  return state.records.collections.committees.get(committeeId);
}

/** Closed meetings are latest first, and the others earliest first. */
export const selectMeetingsByStatus = createSelector([selectCommitteesById], (committeesById) => {
  const committees = [...committeesById.values()].sort(
    (first, second) => Date.parse(first.scheduledAt) - Date.parse(second.scheduledAt),
  );
  return {
    inSession: committees.filter(({ status }) => status === 'in_session'),
    scheduled: committees.filter(({ status }) => status === 'scheduled'),
    closed: committees.filter(({ status }) => status === 'closed').reverse(),
  };
});

/** A scheduled meeting whose day has passed receives no new items. */
export function isMeetingOverdue(committee: CommitteeRecord, now: Date): boolean {
  return moment(committee.scheduledAt).isBefore(now, 'day');
}

/** The meeting that receives new and postponed items. */
export function selectNextMeeting(state: RootState, now: Date): CommitteeRecord | undefined {
  return selectMeetingsByStatus(state).scheduled.find((committee) => !isMeetingOverdue(committee, now));
}

/** Suggests one week after the last of `committees`, or tomorrow morning if that is not in the future. */
export function suggestMeetingDate(committees: Iterable<CommitteeRecord>, now: Date): Date {
  const latestMs = Math.max(0, ...[...committees].map(({ scheduledAt }) => Date.parse(scheduledAt)));
  const followingWeek = moment(latestMs).add(1, 'week');
  const tomorrowMorning = moment(now).add(1, 'day').startOf('day').hour(DEFAULT_START_HOUR);
  return (followingWeek.isAfter(now) ? followingWeek : tomorrowMorning).toDate();
}
