import { create } from 'zustand';
import type { PlainDate } from '@/core/time';

export interface Filters {
  from: PlainDate | null;
  to: PlainDate | null;
  hasOpenTodos: boolean;
  hasAttachments: boolean;
  calendarId: string | null;
}

export const NO_FILTERS: Filters = {
  from: null,
  to: null,
  hasOpenTodos: false,
  hasAttachments: false,
  calendarId: null,
};

export const hasFilters = (filters: Filters): boolean => Object.values(filters).some(Boolean);

/** Kept outside the list, which moves between panes as the window's width changes. */
export const useSearch = create(() => ({
  typed: '',
  /** What is searched for: `typed`, once typing has paused. */
  text: '',
  filters: NO_FILTERS,
  wantsFocus: false,
}));

export const setFilters = (filters: Filters): void => useSearch.setState({ filters });

export const requestSearchFocus = (): void => useSearch.setState({ wantsFocus: true });

export const clearSearch = (): void =>
  useSearch.setState({ typed: '', text: '', filters: NO_FILTERS });
