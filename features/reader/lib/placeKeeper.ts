import type { ReadingSession, SessionState } from '@/engine/book/session';
import type { Library } from '@/lib/library/library';
import type { Work } from '@/lib/library/records';
import type { ReachedPlace } from '@/lib/library/works';
import { bookmarkedPlace } from './bookmarkedPlace';
import { wayBackAfterMove } from './wayBack';

/** Saves the reader's place through one visit, which may span several sessions as the settings change. */
export class PlaceKeeper {
  private readonly workId: string;
  /** A position holds only within one edition: an update or another encoding moves the text under it. */
  private edition: number;
  /** The place on screen. If the work was opened elsewhere than at its saved place, that stays until a move. */
  private place: number;
  private session: ReadingSession | null = null;

  constructor(
    private readonly library: Library,
    work: Work,
    startAt: number | null,
  ) {
    this.workId = work.id;
    this.edition = work.edition;
    this.place = startAt ?? (library.settings.get().restoreOnResume ? work.lastCharOffset : 0);
  }

  /** Where a new session on the work opens. */
  placeIn(work: Work): number {
    if (work.edition !== this.edition) {
      this.edition = work.edition;
      this.place = work.lastCharOffset;
      this.session = null;
    }
    return this.place;
  }

  follow(session: ReadingSession): void {
    this.session = session;
    let before = session.getState();
    session.subscribe(() => {
      const state = session.getState();
      const work = this.workShownBy(session);
      if (work && state.moves > before.moves) this.recordMove(session, work, before);
      else if (work) this.recordPageNumbers(session, work);
      before = state;
    });
  }

  /** For leaving the Reader or the app: saves the automatic bookmark, and on the last page finishes the work. */
  async leave(): Promise<void> {
    const { session, place, library } = this;
    if (!session || this.workShownBy(session)?.lastCharOffset !== place) return;
    if (session.getState().isLastPage) this.record(session, { charOffset: place, isAtEnd: true });
    if (library.settings.get().restoreOnResume)
      await library.bookmarks.replaceAutomatic(this.workId, await bookmarkedPlace(session));
  }

  /** Null while there is no page, after a failure, and once the work has a newer edition. */
  private workShownBy(session: ReadingSession): Work | null {
    const work = this.library.works.find(this.workId);
    const { current, error } = session.getState();
    return current && !error && work?.edition === this.edition ? work : null;
  }

  private recordMove(session: ReadingSession, work: Work, before: SessionState): void {
    const state = session.getState();
    this.place = state.place;
    this.record(session, {
      charOffset: state.place,
      wayBack: wayBackAfterMove(work.wayBack, work.lastCharOffset, before, state),
      // Turning to the last page finishes the work. Jumping there does not.
      isAtEnd: state.isLastPage && state.turns > before.turns,
    });
  }

  /** The saved place gets its page number as the count reaches it, and another after a relayout. */
  private recordPageNumbers(session: ReadingSession, work: Work): void {
    const { lastCharOffset: charOffset } = work;
    const { totalPages, isLastPage } = session.getState();
    if (session.pageOf(charOffset) === work.lastPage && totalPages === work.totalPages) return;
    const isAtEnd = work.status === 'finished' && isLastPage && charOffset === this.place;
    this.record(session, { charOffset, isAtEnd });
  }

  private record(session: ReadingSession, place: Omit<ReachedPlace, 'page' | 'totalPages'>): void {
    const numbers = { page: session.pageOf(place.charOffset), totalPages: session.getState().totalPages };
    void this.library.works.recordPlace(this.workId, { ...place, ...numbers });
  }
}
