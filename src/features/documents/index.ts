export { LeadDocuments } from './components/LeadDocuments';
export { DocumentFormScreen } from './screens/DocumentFormScreen';
