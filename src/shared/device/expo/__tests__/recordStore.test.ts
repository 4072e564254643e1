import { deleteDatabaseAsync } from 'expo-sqlite';
import { createRecordStore } from '../recordStore';

const mockTransaction = { runAsync: jest.fn() };
const mockDatabase = {
  execAsync: jest.fn(),
  getAllAsync: jest.fn(),
  closeAsync: jest.fn(),
  withExclusiveTransactionAsync: (task: (transaction: unknown) => Promise<void>) => task(mockTransaction),
};

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => mockDatabase,
  deleteDatabaseAsync: jest.fn(),
}));

const ROW = { collection: 'leads', id: 'lead-1', json: '{"name":"Café"}' };
const WRITE = { replacesAll: false, upserts: [ROW], deletions: [{ collection: 'tasks', id: 'task-1' }] };

afterEach(() => jest.resetAllMocks());

test('reads the stored rows', async () => {
  mockDatabase.getAllAsync.mockResolvedValue([ROW]);

  expect(await createRecordStore().readRows()).toEqual([ROW]);
});

test('applies upserts and then deletions inside the transaction', async () => {
  await createRecordStore().writeRows(WRITE);

  expect(mockTransaction.runAsync.mock.calls).toEqual([
    [expect.stringContaining('INSERT OR REPLACE'), JSON.stringify(WRITE.upserts)],
    [expect.stringContaining('DELETE'), JSON.stringify(WRITE.deletions)],
  ]);
});

test('deletes every row first when the write replaces all', async () => {
  await createRecordStore().writeRows({ ...WRITE, replacesAll: true });

  expect(mockTransaction.runAsync).toHaveBeenNthCalledWith(1, 'DELETE FROM records');
});

test('writes 10,000 rows in two statements', async () => {
  const upserts = Array.from({ length: 10_000 }, (_, index) => ({ ...ROW, id: `lead-${index}` }));

  await createRecordStore().writeRows({ ...WRITE, upserts });

  expect(mockTransaction.runAsync).toHaveBeenCalledTimes(2);
});

test('rejects and closes the database when a write fails', async () => {
  mockTransaction.runAsync.mockRejectedValue(new Error('database or disk is full'));

  await expect(createRecordStore().writeRows(WRITE)).rejects.toThrow('disk is full');
  expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
});

test('deletes a corrupt database after a failed read', async () => {
  mockDatabase.execAsync.mockRejectedValue(new Error('file is not a database'));
  const recordStore = createRecordStore();
  await expect(recordStore.readRows()).rejects.toThrow('not a database');

  await recordStore.clearRows();

  expect(deleteDatabaseAsync).toHaveBeenCalledWith('records.db');
});

test('closes the connection of a write in progress before deleting the database', async () => {
  let closedConnectionCount = 0;
  jest.mocked(deleteDatabaseAsync).mockImplementation(async () => {
    closedConnectionCount = mockDatabase.closeAsync.mock.calls.length;
  });
  const recordStore = createRecordStore();

  await Promise.all([recordStore.writeRows(WRITE), recordStore.clearRows()]);

  expect(closedConnectionCount).toBe(2);
});
