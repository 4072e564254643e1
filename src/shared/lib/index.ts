export {
  formatAmount,
  formatCompactAmount,
  formatWholeAmount,
  MAX_AMOUNT_CENTS,
  parseAmount,
} from './amounts';
export {
  formatDate,
  formatElapsedTime,
  formatLongDate,
  formatRelativeDateTime,
  formatRelativeDay,
  formatTime,
  formatWeekday,
} from './dates';
export { extractInitials } from './initials';
export { formatBasisPoints, formatDecimal, formatFileSize, formatNumber, formatPercent } from './numbers';
export { buildTextSchema } from './textSchema';
export { useNow } from './useNow';
