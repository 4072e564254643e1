export { DocumentDraftNotice } from './components/DocumentDraftNotice';
export { LeadDocuments } from './components/LeadDocuments';
export { DOCUMENT_DRAFT_TYPE } from './model/drafts';
export { DocumentFormScreen } from './screens/DocumentFormScreen';
