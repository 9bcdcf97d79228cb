import { getCalendars } from 'expo-localization';

/** A phone's 24-hour switch overrides its locale, and Intl does not know of it. */
export function clockOptions(): Intl.DateTimeFormatOptions {
  const uses24Hours = getCalendars()[0]?.uses24hourClock;
  return typeof uses24Hours === 'boolean' ? { hourCycle: uses24Hours ? 'h23' : 'h12' } : {};
}
