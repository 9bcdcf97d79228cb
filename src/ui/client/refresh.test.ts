import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';
import { createRefresher } from './refresh';

function watch(queryFn, topics?) {
  const client = new QueryClient();
  const observer = new QueryObserver(client, { queryKey: ['x'], queryFn, meta: { topics } });
  observer.subscribe(() => {});
  return { refresh: createRefresher(client), shown: () => observer.getCurrentResult().data };
}

test('changes during a first load are shown afterwards, by one more load', async () => {
  const slow = Promise.withResolvers();
  const load = vi.fn().mockReturnValueOnce(slow.promise).mockResolvedValue('new');
  const { refresh, shown } = watch(load);
  for (let change = 0; change < 50; change++) refresh(['notes']);
  slow.resolve('old');
  await expect.poll(shown).toBe('new');
  expect(load).toHaveBeenCalledTimes(2);
});

test('a query that names its topics reloads only for those', async () => {
  const load = vi.fn().mockResolvedValue('loaded');
  const { refresh, shown } = watch(load, ['settings']);
  await expect.poll(shown).toBe('loaded');
  refresh(['notes']);
  expect(load).toHaveBeenCalledTimes(1);
  refresh(['notes', 'settings']);
  expect(load).toHaveBeenCalledTimes(2);
});
