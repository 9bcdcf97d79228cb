import { call } from '../input';
import type { Store } from '../store';
import { SearchInput, searchMeetings } from './search';

export const searchApi = (store: Store) => ({
  /** Every word, in any order and inside words too, and every filter. Newest first. */
  searchMeetings: call(SearchInput, (input) => searchMeetings(store, input)),
});
