import { t } from './strings';

/** Both languages group digits in threes. */
export const formatNumber = (value: number): string => value.toLocaleString('en-US');

/** "1 work", "1,200 works". */
export function formatCount(count: number, noun: 'work' | 'file' | 'bookmark' | 'highlight'): string {
  return t(`count.${noun}.${count === 1 ? 'one' : 'other'}`, { count: formatNumber(count) });
}
