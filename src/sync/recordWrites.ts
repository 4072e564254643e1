import type { Deletion, SyncPage } from '../shared/api';
import type { RecordWrite } from '../shared/device';
import type { AppThunk } from '../store';
import {
  applyDelta,
  buildDeletionDelta,
  buildPageDelta,
  buildResponseDelta,
  type RecordsDelta,
} from '../store/records/delta';
import {
  EMPTY_RECORDS,
  recordsChanged,
  type CollectionName,
  type RecordsState,
  type ServerRecord,
} from '../store/records/recordsState';
import { buildDeltaWrite, buildFullWrite } from '../store/records/rows';

export function storeRecord(collection: CollectionName, record: ServerRecord): AppThunk {
  return commitDelta((state) => buildResponseDelta(state, { collection, record }));
}

export function storeDeletion(deletion: Deletion): AppThunk {
  return commitDelta((state) => buildDeletionDelta(state, deletion));
}

export function storePage(page: SyncPage): AppThunk {
  return commitDelta((state) => buildPageDelta(state, page, new Date().toISOString()));
}

/** Swaps in a complete download at once, so that no open screen sees its record disappear. */
export function replaceRecords(pages: SyncPage[]): AppThunk {
  return commitRecords(() => {
    const receivedAt = new Date().toISOString();
    const nextState = pages.reduce(
      (state, page) => applyDelta(state, buildPageDelta(state, page, receivedAt)),
      EMPTY_RECORDS,
    );
    return { nextState, write: buildFullWrite(nextState) };
  });
}

function commitDelta(buildDelta: (state: RecordsState) => RecordsDelta): AppThunk {
  return commitRecords((state) => {
    const delta = buildDelta(state);
    const nextState = applyDelta(state, delta);
    return { nextState, write: state.isStored ? buildDeltaWrite(delta) : buildFullWrite(nextState) };
  });
}

function commitRecords(
  buildCommit: (state: RecordsState) => { nextState: RecordsState; write: RecordWrite },
): AppThunk {
  return (dispatch, getState, { services, queues }) =>
    queues.recordWrites.runTask(async () => {
      if (!getState().session.token) {
        return;
      }
      const { nextState, write } = buildCommit(getState().records);
      // A full disk must not stop the outbox from draining, so the records then live in memory.
      const isStored = await services.recordStore.writeRows(write).then(
        () => true,
        () => false,
      );
      if (getState().session.token) {
        dispatch(recordsChanged({ ...nextState, isStored }));
      }
    });
}
