import '../stand-ins/calendar';
import '../stand-ins/crypto';
import { eraseDisk } from '../stand-ins/file-system';
import '../stand-ins/notifications';
import '../stand-ins/screen';
import '../stand-ins/security';
import '../stand-ins/outside';
import '../stand-ins/sqlite';
import '../stand-ins/tasks';
import { endApp, errors, START } from './process';

// Hermes has only the collator and the date and number formats, and neither formats a range.
for (const name of [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  delete Intl[name];
}
delete Intl.DateTimeFormat.prototype.formatRange;

beforeEach(() => {
  jest.useFakeTimers({ now: START, doNotFake: ['nextTick', 'queueMicrotask', 'Intl'] });
});

afterEach(async () => {
  await endApp();
  eraseDisk();
  // A test that expects an error takes it out of this list.
  expect(errors.splice(0)).toEqual([]);
});
