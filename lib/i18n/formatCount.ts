import type en from './en.json';
import { t } from './strings';

/** Both languages group digits in threes. */
export const formatNumber = (value: number): string => value.toLocaleString('en-US');

/** "1 work", "1,200 works". */
export function formatCount(count: number, noun: keyof typeof en.count): string {
  return t(`count.${noun}.${count === 1 ? 'one' : 'other'}`, { count: formatNumber(count) });
}
