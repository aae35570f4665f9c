import type { SessionState } from '@/engine/book/session';
import type { WayBack } from '@/lib/library/records';
import { holds } from './ranges';

/** A reader who has turned this many pages since a jump has settled there. */
export const TURNS_TO_SETTLE = 6;

type Moment = Pick<SessionState, 'turns' | 'pageRange'>;

/** The way back once the reader has moved from the place `from`, by a turn or by a jump. */
export function wayBackAfterMove(
  wayBack: WayBack | null,
  from: number,
  before: Moment,
  after: Moment,
): WayBack | null {
  const isJump = after.turns === before.turns;
  const kept = isJump
    ? { charOffset: wayBack?.charOffset ?? from, turnsSince: 0 }
    : wayBack && { ...wayBack, turnsSince: wayBack.turnsSince + 1 };
  return kept && kept.turnsSince < TURNS_TO_SETTLE && !holds(after.pageRange, kept.charOffset) ? kept : null;
}
