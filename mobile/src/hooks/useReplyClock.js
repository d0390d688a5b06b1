import { msUntilNextMinute } from '@solferd/rules/countdown.js';
import { MINUTE } from '@solferd/rules/dates.js';
import { replyClock } from '@solferd/rules/replyClock.js';

import { useClock } from './useNow';

/** The thread's `replyClock` plus its elapsed `minutes`, or null. Updates once a minute. */
export function useReplyClock(thread, booking) {
  const getClock = (instant) => replyClock(thread, booking, instant);
  const now = useClock(
    (lastTick) => lastTick + msUntilNextMinute(getClock(lastTick)?.since ?? 0, lastTick),
  );
  const clock = getClock(now);
  return clock && { ...clock, minutes: Math.max(0, Math.floor((now - clock.since) / MINUTE)) };
}
