type StoreName = 'records' | 'files';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open('alcada');
    request.onupgradeneeded = () => {
      request.result.createObjectStore('records', { keyPath: ['collection', 'id'] });
      request.result.createObjectStore('files');
    };
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Resolves with the return value of `sendRequests` after the transaction commits. */
export async function runTransaction<Result>(
  storeName: StoreName,
  mode: IDBTransactionMode,
  sendRequests: (store: IDBObjectStore) => Result,
): Promise<Result> {
  const database = await openDatabase();
  return new Promise<Result>((resolve, reject) => {
    const transaction = database.transaction(storeName, mode);
    const result = sendRequests(transaction.objectStore(storeName));
    transaction.oncomplete = () => resolve(result);
    transaction.onabort = () => reject(transaction.error);
  }).finally(() => database.close());
}
