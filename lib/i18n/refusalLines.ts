import type { Refusal } from '@/engine/refusal';
import type { StringKey } from './translate';

/** A refusal's message, and its cause if it names one, in the language of `say`. */
export function refusalLines(
  { reason, detail }: Refusal,
  say: (key: StringKey) => string,
): { title: string; hint?: string } {
  return { title: say(`refusal.${reason}`), hint: detail && say(`refusalCause.${detail}`) };
}
