import { useQueryClient } from '@tanstack/react-query';
import type { Settings } from '@/core/settings/rules';
import { showFailure } from './action';
import { useApi } from './context';
import { useApiQuery } from './query';

const QUERY_KEY = ['getSettings', undefined];

/** The settings, undefined while they load. A change shows at once, and is taken back if it fails. */
export function useSettings(): [Settings | undefined, (changes: Partial<Settings>) => void] {
  const api = useApi();
  const client = useQueryClient();
  const { data } = useApiQuery('getSettings', undefined, { topics: ['settings'] });

  function change(changes: Partial<Settings>) {
    client.setQueryData(QUERY_KEY, data && { ...data, ...changes });
    api.updateSettings(changes).catch((error) => {
      client.setQueryData(QUERY_KEY, data);
      showFailure(error);
    });
  }
  return [data, change];
}
