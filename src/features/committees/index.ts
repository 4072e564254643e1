export { CommitteesScreen } from './screens/CommitteesScreen';
