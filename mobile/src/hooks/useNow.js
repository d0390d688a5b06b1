// The time lives in state, since the React Compiler would freeze a `Date.now()` read in render.
import { msUntilNextMinute } from '@solferd/rules/countdown.js';
import { HOUR, msOf } from '@solferd/rules/dates.js';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time in ms, renewed at the instant that `nextChange(now)` names, and on resume. */
export function useClock(nextChange) {
  const [now, setNow] = useState(Date.now);
  const wakeAt = Math.min(nextChange(now), now + HOUR);

  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setTimeout(tick, Math.max(1, wakeAt - Date.now()));
    // Timers stand still while the app sleeps.
    const resume = AppState.addEventListener('change', (state) => state === 'active' && tick());
    return () => {
      clearTimeout(timer);
      resume.remove();
    };
  }, [now, wakeAt]);

  return now;
}

/** The time in ms, renewed at each whole minute from `anchor`. Keep it in a small component. */
export const useMinute = (anchor = 0) => useClock((now) => now + msUntilNextMinute(anchor, now));

/** The time in ms, renewed as each of these instants passes, and otherwise once an hour. */
export const useNow = (instants = []) =>
  useClock((now) => Math.min(...instants.map(msOf).filter((instant) => instant > now)));
