import { Refusal } from '@/engine/refusal';
import { t } from '@/lib/i18n/strings';
import { Observable } from '@/lib/observable';

type OpeningState =
  | { kind: 'slow'; fraction: number | null; cancel: () => void }
  | { kind: 'refused'; message: string; detail?: string };

/** What there is to tell about the file being opened. It lives outside React, so a quick import renders nothing. */
export const openingState = new Observable<OpeningState | null>(null);

export function showRefusalText(message: string, detail?: string): void {
  openingState.set({ kind: 'refused', message, detail });
}

/** Says why a file was not taken. The second line is the cause, or else `reassurance`. */
export function showRefusal(error: unknown, reassurance?: string): void {
  const { reason, detail } = error instanceof Refusal ? error : new Refusal('unreadable');
  showRefusalText(t(`refusal.${reason}`), detail ? t(`refusalCause.${detail}`) : reassurance);
}
