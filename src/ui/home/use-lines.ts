import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useApi, useApiQuery, type Input } from '@/ui/client';
import { advanceClock } from '@/ui/client/now';
import { homeLines, sectionLines, type SectionName } from './lines';
import { hasFilters, useSearch } from './search-state';

/** The list's lines: Home's sections, or the results while a search or filter is in force. */
export function useLines(expanded: SectionName[]) {
  const api = useApi();
  const text = useSearch((search) => search.text);
  const filters = useSearch((search) => search.filters);
  const isSearching = !!text || hasFilters(filters);

  const home = useApiQuery('getHome');
  const earlier = useInfiniteQuery({
    queryKey: ['listEarlier', 'pages'],
    queryFn: ({ pageParam }) => api.listEarlier({ after: pageParam }),
    initialPageParam: null as Input<'listEarlier'>['after'],
    getNextPageParam: (page) => page.next,
    enabled: !isSearching,
  });
  const results = useInfiniteQuery({
    queryKey: ['searchMeetings', 'pages', text, filters],
    queryFn: ({ pageParam }) => api.searchMeetings({ text, ...filters, after: pageParam }),
    initialPageParam: null as number | null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    enabled: isSearching,
  });

  const { refetch } = home;
  const staleAt = home.data?.staleAt;
  useEffect(() => {
    if (staleAt === undefined) return;
    const timer = setTimeout(
      () => {
        advanceClock();
        void refetch();
      },
      staleAt - Date.now() + 50,
    );
    return () => clearTimeout(timer);
  }, [staleAt, refetch]);

  const paged = isSearching ? results : earlier;
  const pages = paged.data?.pages;
  const lines = useMemo(() => {
    const meetings = pages?.flatMap((page) => page.items);
    if (!meetings) return undefined;
    if (isSearching) return sectionLines('Results', meetings);
    return home.data && homeLines(home.data, meetings, expanded);
  }, [pages, isSearching, home.data, expanded]);

  return {
    lines,
    isSearching,
    /** Differs for each search, whose results start at their top. */
    listKey: isSearching ? JSON.stringify([text, filters]) : 'home',
    error: paged.error ?? home.error,
    retry: () => void Promise.all([paged.refetch(), refetch()]),
    loadMore: () => void (paged.hasNextPage && paged.fetchNextPage({ cancelRefetch: false })),
  };
}
