/** A phone keeps no log of its own; this reaches the system's, for a developer with a cable. */
export function reportError(context: string, error: unknown): void {
  console.error(`${context}:`, error);
}

/** Runs work that no caller waits for. */
export function inBackground(context: string, work: Promise<unknown>): void {
  work.catch((error: unknown) => reportError(context, error));
}
