import type { RecordStore } from '../../../src/shared/device';
import { runTransaction } from './database';

export const recordStore: RecordStore = {
  async readRows() {
    const request = await runTransaction('records', 'readonly', (store) => store.getAll());
    return request.result;
  },

  writeRows({ replacesAll, upserts, deletions }) {
    return runTransaction('records', 'readwrite', (store) => {
      if (replacesAll) {
        store.clear();
      }
      upserts.forEach((row) => store.put(row));
      deletions.forEach(({ collection, id }) => store.delete([collection, id]));
    });
  },

  async clearRows() {
    await runTransaction('records', 'readwrite', (store) => store.clear());
  },
};
