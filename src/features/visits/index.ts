export { VisitDraftNotice } from './components/VisitDraftNotice';
export { VisitRow } from './components/VisitRow';
export { formatCoordinates } from './model/coordinates';
export { VISIT_DRAFT_TYPE } from './model/drafts';
export { VisitCorrectionScreen } from './screens/VisitCorrectionScreen';
export { VisitDetailScreen } from './screens/VisitDetailScreen';
export { VisitFormScreen } from './screens/VisitFormScreen';
