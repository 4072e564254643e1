import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { SerialQueue } from '../../async/SerialQueue';
import type { RecordRow, RecordStore, RecordWrite } from '../contracts/storage';

// WAL mode stays off: deleteDatabaseAsync removes only the main file and would leave records in the log.
const DATABASE_NAME = 'records.db';

const CREATE_TABLE_SQL = `
  CREATE TABLE IF NOT EXISTS records (
    collection TEXT NOT NULL, id TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (collection, id)
  )`;

// Rows are bound as one JSON array, so the number of native calls does not depend on the row count.
const UPSERT_SQL = `
  INSERT OR REPLACE INTO records (collection, id, json)
  SELECT value ->> 'collection', value ->> 'id', value ->> 'json' FROM json_each(?)`;

const DELETE_SQL = `
  DELETE FROM records
  WHERE (collection, id) IN (SELECT value ->> 'collection', value ->> 'id' FROM json_each(?))`;

async function runWithDatabase<Result>(task: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  try {
    await database.execAsync(CREATE_TABLE_SQL);
    return await task(database);
  } finally {
    await database.closeAsync();
  }
}

function selectRows(database: SQLiteDatabase): Promise<RecordRow[]> {
  return database.getAllAsync<RecordRow>('SELECT collection, id, json FROM records');
}

function applyWrite(database: SQLiteDatabase, write: RecordWrite): Promise<void> {
  return database.withExclusiveTransactionAsync(async (transaction) => {
    if (write.replacesAll) {
      await transaction.runAsync('DELETE FROM records');
    }
    await transaction.runAsync(UPSERT_SQL, JSON.stringify(write.upserts));
    await transaction.runAsync(DELETE_SQL, JSON.stringify(write.deletions));
  });
}

async function deleteDatabase(): Promise<void> {
  // deleteDatabaseAsync rejects for a missing file. Opening creates one and succeeds on a corrupt one.
  const database = await openDatabaseAsync(DATABASE_NAME);
  await database.closeAsync();
  await deleteDatabaseAsync(DATABASE_NAME);
}

export function createRecordStore(): RecordStore {
  // An open database cannot be deleted, so a sign-out has to wait for the write in progress.
  const queue = new SerialQueue();
  return {
    readRows: () => queue.runTask(() => runWithDatabase(selectRows)),
    writeRows: (write) => queue.runTask(() => runWithDatabase((database) => applyWrite(database, write))),
    clearRows: () => queue.runTask(deleteDatabase),
  };
}
