/** A clock that runs on from wherever a test puts it. */
export function createClock() {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    set: (instant) => (offset = new Date(instant).getTime() - Date.now()),
    advance: (ms) => (offset += ms),
    reset: () => (offset = 0),
  };
}
