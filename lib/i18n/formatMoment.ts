import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { subDays } from 'date-fns/subDays';
import { t } from './strings';

function nearness(moment: Date, now: Date) {
  if (isSameDay(moment, now)) return 'today';
  if (isSameDay(moment, subDays(now, 1))) return 'yesterday';
  return isSameYear(moment, now) ? 'thisYear' : 'earlier';
}

/** A past moment, as precisely as is useful. The strings under `date` are date-fns patterns. */
export function formatMoment(iso: string, now = new Date()): string {
  const moment = new Date(iso);
  return format(moment, t(`date.${nearness(moment, now)}`));
}
