import { createSignedInStore, type StoreOptions } from '../../../../tests/support/createSignedInStore';
import { connectivityChanged, outboxActions, selectEntries, type Change } from '../../../store';
import { saveChanges, syncRecords } from '../../../sync';
import { selectPendingUploads } from '../model/pendingUploads';

/** Creates an offline store whose outbox holds one entry for each of `changes`, in order. */
export async function createOutbox(changes: Change[], storeOptions?: StoreOptions) {
  const { store } = await createSignedInStore(storeOptions);
  store.dispatch(connectivityChanged(false));
  await store.dispatch(saveChanges(changes));
  // Awaits the sync that the save started, so that a later change of connectivity sends nothing.
  await store.dispatch(syncRecords());

  const getEntry = (entryIndex: number) => getElement(selectEntries(store.getState()), entryIndex);
  const getUpload = (uploadIndex: number) => getElement(selectPendingUploads(store.getState()), uploadIndex);

  function refuseEntry(entryIndex: number, code: string): void {
    store.dispatch(
      outboxActions.entryRefused({ entryId: getEntry(entryIndex).id, error: { code, message: '' } }),
    );
  }

  return { store, getEntry, getUpload, refuseEntry };
}

function getElement<Element>(elements: Element[], index: number): Element {
  const element = elements[index];
  if (!element) {
    throw new Error(`index ${index} is out of range for length ${elements.length}`);
  }
  return element;
}
