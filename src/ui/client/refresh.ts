import type { Query, QueryClient } from '@tanstack/react-query';
import type { Topic } from '@/core/events';

/** Long jobs commit many times a second, and the screens need not follow each. */
const REST_MS = 100;

const isAbout = (query: Query, changed: Topic[] | undefined): boolean => {
  const topics = query.meta?.topics as Topic[] | undefined;
  return !changed || !topics || topics.some((topic) => changed.includes(topic));
};

/** Returns the function that reloads the queries about some topics, or all of them. */
export function createRefresher(client: QueryClient): (changed?: Topic[]) => void {
  const waiting = new WeakSet<Query>();

  // An answer under way may predate the change, and cancelling it could starve a slow query.
  // So it is left to arrive, and then asked for once more.
  function reload(query: Query) {
    if (waiting.has(query)) return;
    if (query.state.fetchStatus === 'idle') {
      void client.invalidateQueries({ queryKey: query.queryKey, exact: true });
      return;
    }
    waiting.add(query);
    setTimeout(() => {
      waiting.delete(query);
      reload(query);
    }, REST_MS);
  }

  return (changed) =>
    client
      .getQueryCache()
      .findAll({ predicate: (query) => isAbout(query, changed) })
      .forEach(reload);
}
