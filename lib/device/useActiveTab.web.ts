import { useEffect, useState } from 'react';
import type { ActiveTab } from './useActiveTab';

/** Held by the tab that the reader chose last. Stealing it tells that tab to stop. */
const CHOSEN_LOCK = 'chosen-tab';
/** Held until the page unloads, so the tab that gets it next knows that no write is still to come. */
const DATA_LOCK = 'stored-data';
/** A tab that the browser has frozen cannot unload, but it writes nothing either. */
const FROZEN_AFTER_MS = 5000;

const holdForGood = () => new Promise<never>(() => {});

function lockData(onLocked: () => void): Promise<unknown> {
  const hold = () => (onLocked(), holdForGood());
  return navigator.locks
    .request(DATA_LOCK, { signal: AbortSignal.timeout(FROZEN_AFTER_MS) }, hold)
    .catch(() => navigator.locks.request(DATA_LOCK, { steal: true }, hold));
}

function claim(options: LockOptions, report: (active: ActiveTab['active']) => void): void {
  navigator.locks
    .request(CHOSEN_LOCK, options, (lock) => (lock ? lockData(() => report('this')) : report('another')))
    // Another tab has taken over. Reloading ends this one's background work, and drops records that will go stale.
    .catch((error) => (error.name === 'AbortError' ? location.reload() : report('this')));
}

/**
 * Tabs share their storage and each holds the records in memory, so only one may run at a time. A browser that
 * blocks site data refuses locks too: its tabs then share nothing, and each runs.
 */
export function useActiveTab(): ActiveTab {
  const [active, setActive] = useState<ActiveTab['active']>(null);
  useEffect(() => claim({ ifAvailable: true }, setActive), []);
  function takeOver() {
    setActive(null);
    claim({ steal: true }, setActive);
  }
  return { active, takeOver };
}
