import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Api } from '@/core/api';
import type { Topic } from '@/core/events';
import { useApi } from './context';

export type Input<Name extends keyof Api> = Parameters<Api[Name]>[0];
export type Output<Name extends keyof Api> = Awaited<ReturnType<Api[Name]>>;

interface QueryOptions {
  enabled?: boolean;
  /** Reloads only on changes to these, where the default is any change. */
  topics?: Topic[];
  /** Keeps showing the last answer while the one for a new input loads. */
  keepPrevious?: boolean;
}

type Arguments<Name extends keyof Api> =
  undefined extends Input<Name>
    ? [input?: Input<Name>, options?: QueryOptions]
    : [input: Input<Name>, options?: QueryOptions];

/** The live answer to a call that only reads. */
export function useApiQuery<Name extends keyof Api>(
  name: Name,
  ...[input, { enabled, topics, keepPrevious } = {}]: Arguments<Name>
): UseQueryResult<Output<Name>> {
  const api = useApi();
  return useQuery({
    queryKey: [name, input],
    queryFn: () => (api[name] as (input: unknown) => Promise<Output<Name>>)(input),
    enabled,
    meta: { topics },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}
