export { LeadStatements } from './components/LeadStatements';
export { ScoreBadge } from './components/ScoreBadge';
