export { AgendaItemScreen } from './screens/AgendaItemScreen';
export { CommitteesScreen } from './screens/CommitteesScreen';
export { AgendaItemStatusBadge } from './components/voting/AgendaItemStatusBadge';
export { DecisionSummary } from './components/voting/DecisionSummary';
export { TallyBar } from './components/voting/TallyBar';
export { VotePromptCard } from './components/VotePromptCard';
export { useWithdrawItem } from './hooks/useItemActions';
