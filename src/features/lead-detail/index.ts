export { LeadDetailScreen } from './screens/LeadDetailScreen';
