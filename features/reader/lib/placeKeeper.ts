import type { ReadingSession } from '@/engine/book/session';
import { replaceAutoBookmark } from '@/lib/bookmarks/store';
import { findWork, recordPlace } from '@/lib/library/works';
import { currentSettings } from '@/lib/settings/store';

const SAVE_DELAY_MS = 250;

/** Saves the reader's place through one visit, which may span several sessions as the settings change. */
export class PlaceKeeper {
  /** Where the next session opens. */
  place: number;
  /** Opening somewhere else leaves the saved place alone until the reader moves. */
  private savedPlace: number;
  private session: ReadingSession | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private recorded = '';

  constructor(
    private readonly workId: string,
    startAt: number | null,
  ) {
    this.savedPlace = findWork(workId)?.lastCharOffset ?? 0;
    this.place = startAt ?? (currentSettings().restoreOnResume ? this.savedPlace : 0);
  }

  follow(session: ReadingSession): void {
    this.session = session;
    session.subscribe(() => {
      const { place, moves } = session.getState();
      this.place = place;
      if (moves > 0) this.savedPlace = place;
      this.timer ??= setTimeout(() => this.save(), SAVE_DELAY_MS);
    });
  }

  /** For leaving the Reader or the app. */
  async putDown(): Promise<void> {
    const { session, place } = this;
    this.save();
    if (!session?.getState().current || place !== this.savedPlace || !currentSettings().restoreOnResume)
      return;
    // The snippet may need a section that can no longer be read, and the bookmark matters more.
    const snippet = await session.snippetAt(place).catch(() => '');
    const pageAtSave = session.pageOf(place) ?? findWork(this.workId)?.lastPage ?? 1;
    await replaceAutoBookmark(this.workId, { charOffset: place, pageAtSave, snippet });
  }

  private save(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    const { session, savedPlace } = this;
    if (!session?.getState().current) return;
    const record = {
      charOffset: savedPlace,
      page: session.pageOf(savedPlace),
      totalPages: session.getState().totalPages,
    };
    if (JSON.stringify(record) === this.recorded) return;
    this.recorded = JSON.stringify(record);
    void recordPlace(this.workId, record).then((isStored) => isStored || (this.recorded = ''));
  }
}
