const LOOK_EVERY_MS = 15_000;

/**
 * Rings once at a time on the wall clock. Node's timers stand still while the machine sleeps and
 * ignore changes to the clock, so a long wait is made of short ones.
 */
export function createAlarm(ring: () => void) {
  let timer: NodeJS.Timeout | undefined;

  function set(at: number | null) {
    clearTimeout(timer);
    if (at === null) return;
    const wait = Math.min(Math.max(at - Date.now(), 0), LOOK_EVERY_MS);
    timer = setTimeout(() => (Date.now() >= at ? ring() : set(at)), wait).unref();
  }

  return { set };
}

/** Runs `work` once `everyMs` have passed awake or asleep, whatever is done to the clock. */
export function repeat(everyMs: number, work: () => void) {
  let lastAt = Date.now();
  setInterval(() => {
    if (Math.abs(Date.now() - lastAt) < everyMs) return;
    lastAt = Date.now();
    work();
  }, LOOK_EVERY_MS).unref();
}
