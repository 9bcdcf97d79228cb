import { SECOND, type Instant } from '../time';

const KEYS_PER_SECOND = 2 ** 20;

/**
 * A search row's key is its meeting's start, then a counter. The trigram index therefore yields
 * hits newest first and stops after a page, and a date filter is a range of keys.
 */
export const firstKeyAt = (at: Instant): number => Math.floor(at / SECOND) * KEYS_PER_SECOND;

export const lastKeyAt = (at: Instant): number => firstKeyAt(at) + KEYS_PER_SECOND - 1;
