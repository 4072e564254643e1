export { FirstSyncGate } from './FirstSyncGate';
export { discardEntry, moveEntriesToLead, saveChanges } from './outboxWrites';
export { signOut, startSession } from './session';
export { startSyncTriggers } from './startSyncTriggers';
export { forceSync, retryEntry, sendOnlineWrite, syncRecords } from './synchronize';
export { SYNC_STATE_STYLES, SyncStateBadge } from './SyncStateBadge';
export { useForceSync } from './useForceSync';
