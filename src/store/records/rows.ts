import type { RecordRow, RecordWrite } from '../../shared/device';
import { applyDelta, type RecordsDelta } from './delta';
import {
  COLLECTION_NAMES,
  EMPTY_RECORDS,
  type Checkpoint,
  type CollectionName,
  type RecordsState,
  type ServerRecord,
} from './recordsState';

// Increment when records gain a field that screens require: phones then download their records again.
const CACHE_FORMAT_VERSION = '1';
const CHECKPOINT_COLLECTION = 'checkpoint';

export function parseRows(rows: RecordRow[]): RecordsState {
  const checkpointRow = rows.find((row) => row.collection === CHECKPOINT_COLLECTION);
  if (checkpointRow?.id !== CACHE_FORMAT_VERSION) {
    return EMPTY_RECORDS;
  }
  const upserts = rows
    .filter((row) => row !== checkpointRow)
    .map((row) => ({
      collection: row.collection as CollectionName,
      record: JSON.parse(row.json) as ServerRecord,
    }));
  const checkpoint = JSON.parse(checkpointRow.json) as Checkpoint;
  return { ...applyDelta(EMPTY_RECORDS, { upserts, removals: [], checkpoint }), isStored: true };
}

export function buildDeltaWrite(delta: RecordsDelta): RecordWrite {
  const recordRows = delta.upserts.map(({ collection, record }) => buildRecordRow(collection, record));
  return {
    replacesAll: false,
    upserts: [...recordRows, buildCheckpointRow(delta.checkpoint)],
    deletions: delta.removals,
  };
}

export function buildFullWrite(state: RecordsState): RecordWrite {
  const recordRows = COLLECTION_NAMES.flatMap((collection) =>
    [...state.collections[collection].values()].map((record) => buildRecordRow(collection, record)),
  );
  return { replacesAll: true, upserts: [...recordRows, buildCheckpointRow(state.checkpoint)], deletions: [] };
}

function buildRecordRow(collection: CollectionName, record: ServerRecord): RecordRow {
  return { collection, id: record.id, json: JSON.stringify(record) };
}

function buildCheckpointRow(checkpoint: Checkpoint): RecordRow {
  return { collection: CHECKPOINT_COLLECTION, id: CACHE_FORMAT_VERSION, json: JSON.stringify(checkpoint) };
}
