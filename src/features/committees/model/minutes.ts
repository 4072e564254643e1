import i18next from 'i18next';
import { createLocalError, type CommitteeRecord, type ErrorBody } from '../../../shared/api';
import { formatDate } from '../../../shared/lib';
import {
  draftChanged,
  draftRemoved,
  flushDrafts,
  isInEffect,
  selectCommitteesById,
  selectDraft,
  selectEntries,
  selectSyncState,
  type AppThunk,
  type EntryOf,
  type RootState,
  type SyncState,
} from '../../../store';
import { discardEntry, forceSync, saveChanges } from '../../../sync';
import { createDraftsSelector } from './drafts';

export const MAX_MINUTES_LENGTH = 100_000;
const DRAFT_KEY_PREFIX = 'minutes:';

/** Text that has been typed and is not in the outbox yet. */
interface MinutesDraft {
  committeeId: string;
  title: string;
  text: string;
  /** The minutes that `text` is an edit of, and the meeting's version at that time. */
  baseText: string | null;
  baseVersion: number;
}

export const selectMinutesDrafts = createDraftsSelector<MinutesDraft>(DRAFT_KEY_PREFIX);

function selectMinutesDraft(state: RootState, committeeId: string): MinutesDraft | undefined {
  return selectDraft(state, buildDraftKey(committeeId));
}

/** The user's latest text, if the server has not stored it. */
export function selectUnsentMinutes(state: RootState, committeeId: string): string | undefined {
  return (
    selectMinutesDraft(state, committeeId)?.text ??
    selectMinutesEntries(state, committeeId).at(-1)?.payload.minutes
  );
}

export function selectMinutesText(state: RootState, committee: CommitteeRecord): string {
  return selectUnsentMinutes(state, committee.id) ?? committee.minutes ?? '';
}

/** Counts a draft as if it were already in the outbox. */
export function selectMinutesSyncState(state: RootState, committeeId: string): SyncState {
  const syncState = selectSyncState(state, committeeId);
  const draft = selectMinutesDraft(state, committeeId);
  if (!draft || syncState !== 'synced') {
    return syncState;
  }
  return state.syncStatus.isOnline && draft.text.length <= MAX_MINUTES_LENGTH ? 'uploading' : 'local';
}

/** Why the server refused the user's text, or null if it has refused none. */
export function selectMinutesRefusal(state: RootState, committeeId: string): ErrorBody | null {
  return selectRefusedEntry(state, committeeId)?.lastError ?? null;
}

/** Excludes a draft longer than `MAX_MINUTES_LENGTH`, and one whose meeting has a refused outbox entry. */
export function selectQueueableDrafts(state: RootState): MinutesDraft[] {
  return selectMinutesDrafts(state).filter(
    ({ committeeId, text }) => text.length <= MAX_MINUTES_LENGTH && !selectMinutesRefusal(state, committeeId),
  );
}

export function editMinutes(committee: CommitteeRecord, text: string): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectMinutesDraft(getState(), committee.id);
    // An edit of refused text keeps that entry's `version`, so it conflicts even if the entry is discarded.
    const baseCommittee = { ...committee, ...selectRefusedEntry(getState(), committee.id)?.payload };
    dispatch(writeDraft(draft ? { ...draft, text } : buildDraft(baseCommittee, text)));
  };
}

/** Moves the meeting's draft to the outbox. */
export function queueMinutes(committeeId: string): AppThunk {
  return async (dispatch, getState) => {
    const draft = selectQueueableDrafts(getState()).find(
      (candidate) => candidate.committeeId === committeeId,
    );
    if (!draft) {
      return;
    }
    // When someone else has changed the text, the stale `baseVersion` makes the server report the conflict.
    const committee = selectCommitteesById(getState()).get(committeeId);
    const version = committee?.minutes === draft.baseText ? committee.version : draft.baseVersion;
    const payload = { version, minutes: draft.text };
    await dispatch(
      saveChanges([{ op: 'updateMinutes', recordId: committeeId, title: draft.title, payload }]),
    );

    const latestDraft = selectMinutesDraft(getState(), committeeId);
    if (latestDraft && latestDraft.text !== draft.text) {
      dispatch(writeDraft({ ...latestDraft, baseText: draft.text, baseVersion: version }));
    } else {
      dispatch(draftRemoved({ key: buildDraftKey(committeeId) }));
    }
  };
}

/** Resolves only when the server has stored everything that was typed. */
export function flushMinutes(committeeId: string): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(queueMinutes(committeeId));
    await dispatch(forceSync());
    if (selectUnsentMinutes(getState(), committeeId) !== undefined) {
      throw createLocalError('minutes_not_stored');
    }
  };
}

/** Saves `text` over the minutes of `reviewedCommittee`. A change that the user has not seen conflicts again. */
export function resolveMinutesConflict(reviewedCommittee: CommitteeRecord, text: string): AppThunk {
  return async (dispatch) => {
    dispatch(writeDraft(buildDraft(reviewedCommittee, text)));
    await dispatch(flushDrafts());
    await dispatch(discardMinutesEntries(reviewedCommittee.id));
    await dispatch(queueMinutes(reviewedCommittee.id));
  };
}

export function discardUnsentMinutes(committeeId: string): AppThunk {
  return (dispatch) => {
    dispatch(draftRemoved({ key: buildDraftKey(committeeId) }));
    return dispatch(discardMinutesEntries(committeeId));
  };
}

/** Appends `ownText` to `savedText`, without repeating the lines that both start with. */
export function mergeMinutes(savedText: string, ownText: string): string {
  const savedLines = savedText.split('\n');
  const ownLines = ownText.split('\n');
  const firstDifferenceIndex = ownLines.findIndex((line, index) => line !== savedLines[index]);
  const addedText = firstDifferenceIndex === -1 ? '' : ownLines.slice(firstDifferenceIndex).join('\n');
  return [savedText.trimEnd(), addedText.trim()].filter(Boolean).join('\n\n');
}

function selectMinutesEntries(state: RootState, committeeId: string): EntryOf<'updateMinutes'>[] {
  return selectEntries(state)
    .filter((entry) => entry.op === 'updateMinutes')
    .filter((entry) => entry.recordId === committeeId);
}

function selectRefusedEntry(state: RootState, committeeId: string): EntryOf<'updateMinutes'> | undefined {
  return selectMinutesEntries(state, committeeId).find((entry) => !isInEffect(entry));
}

function discardMinutesEntries(committeeId: string): AppThunk {
  return async (dispatch, getState) => {
    for (const entry of selectMinutesEntries(getState(), committeeId)) {
      await dispatch(discardEntry(entry.id));
    }
  };
}

function buildDraft(committee: CommitteeRecord, text: string): MinutesDraft {
  return {
    committeeId: committee.id,
    title: i18next.t('meeting:name', { date: formatDate(committee.scheduledAt) }),
    text,
    baseText: committee.minutes,
    baseVersion: committee.version,
  };
}

function writeDraft(draft: MinutesDraft) {
  return draftChanged({ key: buildDraftKey(draft.committeeId), value: draft });
}

function buildDraftKey(committeeId: string): string {
  return DRAFT_KEY_PREFIX + committeeId;
}
