import { expect, test } from 'vitest';
import { checkDraft, newDraft, withEnd, withStart } from './draft';

const draft = { ...newDraft(new Date(2027, 0, 6, 14, 47, 12).getTime()), title: 'Chat' };

test('a new meeting is the half hour under way', () => {
  expect(checkDraft(draft).meeting).toEqual({
    title: 'Chat',
    startAt: new Date(2027, 0, 6, 14, 30).getTime(),
    endAt: new Date(2027, 0, 6, 15, 0).getTime(),
  });
});

test('the end follows the start, over midnight and through a half-typed time', () => {
  const longer = withEnd(draft, { time: '16:00' });
  const halfTyped = withStart(longer, { time: null });
  expect(checkDraft(halfTyped).errors).toMatchObject({ startAt: ['Enter a date and time.'] });
  expect(withStart(halfTyped, { time: '23:00' }).end).toEqual({
    date: '2027-01-07',
    time: '00:30',
  });
});

test('an end at the start is refused', () => {
  expect(checkDraft(withEnd(draft, { time: '14:30' })).errors).toEqual({
    endAt: ['The end must be after the start.'],
  });
});
