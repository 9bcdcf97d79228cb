/** Shares one successful run among all callers. After a failure, the next call tries again. */
export function once<Result>(run: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | null = null;
  return () =>
    (result ??= run().catch((error: unknown) => {
      result = null;
      throw error;
    }));
}
