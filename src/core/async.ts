/** Lets the interface and timers run between the pages of a long job. */
export const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** Runs one at a time. Calls made during a run share the next one, which sees their changes. */
export function oneAtATime<Result>(run: () => Promise<Result>) {
  let settled: Promise<unknown> = Promise.resolve();
  let queued: Promise<Result> | null = null;
  const call = (): Promise<Result> => {
    if (!queued) {
      queued = settled.then(() => {
        queued = null;
        return run();
      });
      settled = queued.catch(() => {});
    }
    return queued;
  };
  return Object.assign(call, { idle: () => settled });
}
