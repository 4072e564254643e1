export { CommitteesScreen } from './screens/CommitteesScreen';
export { AgendaItemStatusBadge } from './components/voting/AgendaItemStatusBadge';
export { DecisionSummary } from './components/voting/DecisionSummary';
export { TallyBar } from './components/voting/TallyBar';
