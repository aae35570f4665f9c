import type { StringKey, StringValues } from './i18n/translate';
import { Observable } from './observable';

export interface Notice {
  key: StringKey;
  values?: StringValues;
  action?: { label: StringKey; run(): void };
}

/** A thousand unreadable chapters must not queue a thousand toasts. */
const MOST_OF_ONE_KIND = 3;

/** The toasts that are waiting to be shown. */
export class Notices {
  private readonly waiting = new Observable<readonly Notice[]>([]);

  readonly subscribe = this.waiting.subscribe;
  readonly current = (): Notice | null => this.waiting.get()[0] ?? null;

  /** A notice with an action answers what the reader has just done, so it goes first and replaces any other. */
  show(notice: Notice): void {
    const waiting = this.waiting.get();
    if (notice.action) return this.waiting.set([notice, ...waiting.filter(({ action }) => !action)]);
    const alike = waiting.filter(({ key }) => key === notice.key);
    const isRepeat = alike.some(({ values }) => JSON.stringify(values) === JSON.stringify(notice.values));
    if (!isRepeat && alike.length < MOST_OF_ONE_KIND) this.waiting.set([...waiting, notice]);
  }

  dismiss(notice: Notice): void {
    this.waiting.set(this.waiting.get().filter((other) => other !== notice));
  }
}
