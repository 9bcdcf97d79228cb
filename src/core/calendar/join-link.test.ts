import { expect, test } from 'vitest';
import { findJoinUrl } from './join-link';

const TEAMS = 'https://teams.microsoft.com/l/meetup-join/19%3ameeting/0?context=%7b%7d';

test.each([
  ['Join at https://meet.google.com/abc-defg-hij.', 'https://meet.google.com/abc-defg-hij'],
  ['<a href="https://x.zoom.us/j/1?pwd=a&amp;b=c">', 'https://x.zoom.us/j/1?pwd=a&b=c'],
  [`Get https://teams.microsoft.com/download, then join<${TEAMS}>`, TEAMS],
  [
    `https://eur01.safelinks.protection.outlook.com/ap/t-1/?url=${encodeURIComponent(TEAMS)}&d=1`,
    TEAMS,
  ],
  ['(https://acme.webex.com/acme/j.php?MTID=m1)', 'https://acme.webex.com/acme/j.php?MTID=m1'],
  ['http://zoom.us/j/1', null],
  ['https://notzoom.us/j/1 https://zoom.us.example.com/j/1 https://zoom.us@example.com/j/1', null],
  ['https://www.google.com/url?q=javascript:alert(1)', null],
])('%s', (text, link) => {
  expect(findJoinUrl(null, text)).toBe(link);
});

test('the first text with a link wins', () => {
  expect(findJoinUrl('Room 4', 'https://meet.jit.si/a', 'https://meet.jit.si/b')).toBe(
    'https://meet.jit.si/a',
  );
});
