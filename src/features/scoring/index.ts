export { FinancialAnalysis } from './components/FinancialAnalysis';
export { LeadStatements } from './components/LeadStatements';
export { RiskAnalysis } from './components/RiskAnalysis';
export { ScoreBadge } from './components/ScoreBadge';
export { RISK_BAND_TONES } from './model/grades';
export { StatementFormScreen } from './screens/StatementFormScreen';
