import type { SessionState } from '@/engine/book/session';
import { holds } from '@/engine/layout/page';
import type { WayBack } from '@/lib/library/records';

/** A reader who has turned this many pages since a jump has settled there. */
export const TURNS_TO_SETTLE = 6;

type Moment = Pick<SessionState, 'turns' | 'pageRange'>;

function afterTurn(wayBack: WayBack | null): WayBack | null {
  if (!wayBack || wayBack.turnsSince + 1 >= TURNS_TO_SETTLE) return null;
  return { ...wayBack, turnsSince: wayBack.turnsSince + 1 };
}

function afterJump(wayBack: WayBack | null, from: number, { pageRange }: Moment): WayBack {
  // If the reader turned pages and then took the way back, it now leads to the page that they left.
  const leavesReading = !wayBack || (wayBack.turnsSince > 0 && holds(pageRange, wayBack.charOffset));
  return { charOffset: leavesReading ? from : wayBack.charOffset, turnsSince: 0 };
}

/** The way back once the reader has moved from the place `from`, by a turn or by a jump. */
export function wayBackAfterMove(
  wayBack: WayBack | null,
  from: number,
  before: Moment,
  after: Moment,
): WayBack | null {
  const next = after.turns === before.turns ? afterJump(wayBack, from, after) : afterTurn(wayBack);
  return next && !holds(after.pageRange, next.charOffset) ? next : null;
}
