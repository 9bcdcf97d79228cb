import type { PlainDate } from '@/core/time';
import { addDays } from '@/ui/design/local-time';

/** The usual ranges. `firstWeekday` counts from 1 for Sunday, as expo-localization does. */
export function dateRanges(today: PlainDate, firstWeekday: number) {
  const weekday = new Date(today).getUTCDay() + 1;
  const weekStart = addDays(today, -((weekday - firstWeekday + 7) % 7));
  return [
    { label: 'This week', from: weekStart, to: addDays(weekStart, 6) },
    { label: 'Last week', from: addDays(weekStart, -7), to: addDays(weekStart, -1) },
    { label: 'Last 30 days', from: addDays(today, -29), to: today },
  ];
}
