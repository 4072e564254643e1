import type { CommitteeRecord } from '../../../shared/api';
import { formatDate, formatTime } from '../../../shared/lib';

/** Returns the interpolation values of the messages that name a meeting. */
export function formatSchedule({ scheduledAt }: CommitteeRecord): { date: string; time: string } {
  return { date: formatDate(scheduledAt), time: formatTime(scheduledAt) };
}
