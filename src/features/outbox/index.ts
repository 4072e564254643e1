export { SyncBannerProvider } from './components/SyncBannerProvider';
export { SyncStatusGroup } from './components/SyncStatusGroup';
export { selectPendingCount } from './model/syncSummary';
export { PendingUploadsScreen } from './screens/PendingUploadsScreen';
