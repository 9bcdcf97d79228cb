import { expect, test } from 'vitest';
import { dateRanges } from './date-ranges';

test.each([
  ['a Sunday, where weeks start on Monday', '2027-01-03', 2, '2026-12-21', '2026-12-27'],
  ['a Sunday, where weeks start on Sunday', '2027-01-03', 1, '2026-12-27', '2027-01-02'],
  ['a Friday, where weeks start on Saturday', '2027-01-08', 7, '2026-12-26', '2027-01-01'],
  ['the Monday after a clock change', '2027-03-29', 2, '2027-03-22', '2027-03-28'],
])('last week, seen from %s', (_, today, firstWeekday, from, to) => {
  expect(dateRanges(today, firstWeekday)).toContainEqual({ label: 'Last week', from, to });
});
