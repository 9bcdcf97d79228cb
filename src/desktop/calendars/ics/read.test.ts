import { block, vcalendar, vevent } from '@test/ics';
import { describe, expect, test } from 'vitest';
import { detectionWindow } from '@/core/calendar/detection';
import { splitCalendars } from './components';
import { readEvents } from './read';

// From 14 March to 4 April 2027. Clocks go forward on the 14th in the US and the 28th in Europe.
const NOW = '2027-03-21T00:00Z';

function read(file: string | Buffer, { now = NOW, me = null as string | null } = {}) {
  const window = detectionWindow(Date.parse(now));
  return readEvents(splitCalendars(Buffer.from(file)), { window, zone: 'Asia/Tokyo', me });
}

/** Each occurrence as `UTC start, minutes, title`. */
function times(file: string | Buffer, now = NOW) {
  const { events, skipped } = read(file, { now });
  expect(skipped).toEqual([]);
  return events
    .filter(({ isCancelled }) => !isCancelled)
    .map(({ startAt, endAt, title }) =>
      [new Date(startAt).toISOString().slice(5, 16), (endAt - startAt) / 60_000, title].join(' '),
    )
    .sort();
}

const HOUR = 'DURATION:PT1H';
const berlin = (name: string, time: string) => `${name};TZID=Europe/Berlin:${time}`;

/** Tuesdays at 10:00 in Berlin since 2017: 16, 23 and 30 March. */
const weekly = (...lines: string[]) =>
  vevent('Weekly', ...lines, berlin('DTSTART', '20170103T100000'), HOUR, 'RRULE:FREQ=WEEKLY');
const [FIRST, SECOND, THIRD] = ['03-16T09:00', '03-23T09:00', '03-30T08:00'].map(
  (at) => `${at} 60 Weekly`,
);
const edit = (id: string, start: string, ...lines: string[]) =>
  vevent('Edited', 'UID:Weekly', id, berlin('DTSTART', start), 'DURATION:PT45M', ...lines);
const SECOND_ID = berlin('RECURRENCE-ID', '20270323T100000');

const observance = (name: string, start: string, from: string, to: string, ...lines: string[]) =>
  block(name, `DTSTART:${start}`, `TZOFFSETFROM:${from}`, `TZOFFSETTO:${to}`, ...lines);
const vtimezone = (tzid: string, ...parts: string[]) =>
  block('VTIMEZONE', `TZID:${tzid}`, ...parts);
const fixedZone = (tzid: string, offset: string) =>
  vtimezone(tzid, observance('STANDARD', '16010101T000000', offset, offset));

describe('zones', () => {
  const atNoon = (tzid: string, title = 'Call') =>
    vevent(title, `DTSTART;TZID=${tzid}:20270331T120000`, HOUR);

  test.each([
    ['Europe/Berlin', '10:00'],
    ['"europe/berlin"', '10:00'],
    ['US/Eastern', '16:00'],
    ['Etc/GMT-2', '10:00'],
    ['W. Europe Standard Time', '10:00'],
    ['"Pacific Standard Time"', '19:00'],
    ['GMT Standard Time', '11:00'],
    ['Eastern Standard Time 1', '16:00'],
    ['Eastern Daylight Time', '16:00'],
    ['Central Standard Time (Mexico)', '18:00'],
    ['Central Asia Standard Time', '06:00'],
    ['Russia Time Zone 3', '08:00'],
    ['Pacific Time (US & Canada)', '19:00'],
    ['"(UTC-05:00) Eastern Time (US & Canada)"', '16:00'],
    ['"(GMT-08.00) Pacific Time (US & Canada); Tijuana"', '19:00'],
    ['"(UTC+01:00) Amsterdam, Berlin, Bern, Rom, Stockholm, Wien"', '10:00'],
    ['(UTC+01:00) Brussels, Copenhagen, Madrid, Paris', '10:00'],
    ['"(UTC) Dublin, Edinburgh, Lisbon, London"', '11:00'],
    ['"(UTC) Coordinated Universal Time"', '12:00'],
    ['"(UTC+05:30) Chennai, Kolkata, Mumbai, New Delhi"', '06:30'],
    ['"(UTC-07:00) Arizona"', '19:00'],
    ['"(UTC+09:00) 大阪、札幌、東京"', '03:00'],
    ['/mozilla.org/20050126_1/America/New_York', '16:00'],
    ['/freeassociation.sourceforge.net/Tzfile/America/Argentina/Buenos_Aires', '15:00'],
    ['/Europe/Stockholm', '10:00'],
    ['"tzone://Microsoft/Utc"', '12:00'],
    ['UTC+11', '01:00'],
    ['GMT-0330', '15:30'],
    ['CET', '10:00'],
  ])('%s needs no VTIMEZONE', (tzid, utc) => {
    expect(times(vcalendar(atNoon(tzid)))).toEqual([`03-31T${utc} 60 Call`]);
  });

  test.each(['Customized Time Zone', 'BST', '"(UTC+01:00) Somewhere"'])(
    '%s is reported, not guessed',
    (tzid) => {
      const { events, skipped } = read(vcalendar(atNoon(tzid)));
      expect(events).toEqual([]);
      expect(skipped).toEqual([
        { seriesId: 'Call', reason: expect.stringMatching(/time zone .* is unknown/) },
      ]);
    },
  );

  test('a custom zone follows the rules of each era', () => {
    const yearly = (month: number, day: string) =>
      `RRULE:FREQ=YEARLY;BYMONTH=${month};BYDAY=${day}`;
    const zone = vtimezone(
      'Office\\, east',
      observance('STANDARD', '16010101T030000', '+0400', '+0300', yearly(10, '-1SU')),
      observance(
        'DAYLIGHT',
        '16010101T020000',
        '+0300',
        '+0400',
        `${yearly(4, '1SU')};UNTIL=20060401T230000Z`,
      ),
      observance('DAYLIGHT', '20070325T020000', '+0300', '+0400', yearly(3, '-1SU')),
    );
    const series = vevent(
      'Call',
      'DTSTART;TZID="Office, east":20000322T120000',
      HOUR,
      'RRULE:FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=22,31',
    );
    const file = vcalendar(series, zone);
    expect(times(file)).toEqual(['03-22T09:00 60 Call', '03-31T08:00 60 Call']);
    expect(times(file, '2005-03-21')).toEqual(['03-22T09:00 60 Call', '03-31T09:00 60 Call']);
  });

  test('a custom zone that starts after the event gives its earliest offset', () => {
    const zone = vtimezone('Late', observance('STANDARD', '20271031T030000', '+0200', '+0100'));
    expect(times(vcalendar(zone, atNoon('Late')))).toEqual(['03-31T10:00 60 Call']);
  });

  test('a stale copy of an IANA zone gives way to the real one', () => {
    const file = vcalendar(fixedZone('Europe/Berlin', '+0100'), atNoon('Europe/Berlin'));
    expect(times(file)).toEqual(['03-31T10:00 60 Call']);
  });

  test('each calendar keeps its own meaning of a name', () => {
    const file = ['+0100', '+0500'].map((offset) =>
      vcalendar(fixedZone('Custom', offset), atNoon('Custom', offset)),
    );
    expect(times(file.join(''))).toEqual(['03-31T07:00 60 +0500', '03-31T11:00 60 +0100']);
  });

  test('floating times are read in the device’s zone', () => {
    const file = vcalendar(vevent('Call', 'DTSTART:20270322T120000', 'DTEND:20270322T123000'));
    expect(times(file)).toEqual(['03-22T03:00 30 Call']);
  });

  test('an event may end in another zone', () => {
    const flight = vevent(
      'Flight',
      berlin('DTSTART', '20270322T100000'),
      'DTEND;TZID=America/New_York:20270322T130000',
    );
    expect(times(vcalendar(flight))).toEqual(['03-22T09:00 480 Flight']);
  });

  test('a series keeps its clock time, also in the skipped and the repeated hour', () => {
    const file = vcalendar(
      vevent('Night', berlin('DTSTART', '20270103T023000'), HOUR, 'RRULE:FREQ=WEEKLY'),
    );
    const starts = (now: string) => times(file, now).map((line) => line.slice(0, 11));
    expect(starts('2027-03-25')).toEqual(['03-21T01:30', '03-28T01:30', '04-04T00:30']);
    expect(starts('2027-10-28')).toEqual(['10-24T00:30', '10-31T00:30', '11-07T01:30']);
  });
});

describe('rules', () => {
  const days = (start: string, ...lines: string[]) =>
    times(vcalendar(vevent('Call', berlin('DTSTART', `${start}T100000`), HOUR, ...lines)))
      .map((line) => line.slice(3, 5))
      .join(' ');

  test.each([
    ['20170103', 'FREQ=WEEKLY;INTERVAL=2', '16 30'],
    ['20170110', 'FREQ=WEEKLY;INTERVAL=2', '23'],
    ['20170103', 'FREQ=WEEKLY;COUNT=534', '16 23'],
    ['20170103', 'FREQ=WEEKLY;COUNT=-1', '16 23 30'],
    ['20270322', 'freq=weekly;byday=mo, tu, we;count=4;', '22 23 24 29'],
    ['20170131', 'FREQ=MONTHLY', '31'],
    ['20170131', 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', '31'],
    ['20170130', 'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1', '30'],
    ['19700317', 'FREQ=YEARLY;BYMONTH=3;BYDAY=3TU', '16'],
    ['20170103', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', ''],
  ])('from %s, %s', (start, rule, expected) => {
    expect(days(start, `RRULE:${rule}`)).toBe(expected);
  });

  test.each([
    ['20270323T090000Z', '16 23'],
    ['20270323T085959Z', '16'],
    ['20270323T100000', '16 23'],
    ['20270323T095959', '16'],
    ['20270323', '16 23'],
    ['2027-03-23', '16 23'],
    ['20270322', '16'],
  ])('UNTIL=%s', (until, expected) => {
    expect(days('20170103', `RRULE:FREQ=WEEKLY;UNTIL=${until}`)).toBe(expected);
  });

  test('two rules add up, and an EXRULE takes away', () => {
    const rules = [
      'RRULE:FREQ=WEEKLY',
      'RRULE:FREQ=MONTHLY;BYMONTHDAY=23,25',
      'EXRULE:FREQ=MONTHLY;BYDAY=-1TU',
    ];
    expect(days('20170103', ...rules)).toBe('16 23 25');
  });

  test.each([
    berlin('EXDATE', '20200107T100000,20270323T100000'),
    'EXDATE:20270323T090000Z',
    'EXDATE;TZID=America/New_York:20270323T050000',
    'EXDATE:20270323T100000',
    'EXDATE;VALUE=DATE:20270323',
  ])('%s', (line) => {
    expect(times(vcalendar(weekly(line)))).toEqual([FIRST, THIRD]);
  });

  test('RDATEs add occurrences, periods with their own length, and never twice', () => {
    const series = weekly(
      berlin('RDATE', '20270325T150000,20270323T100000'),
      'RDATE;VALUE=PERIOD:20270326T080000Z/PT2H,20270327T080000Z/20270327T083000Z',
      'RDATE;VALUE=DATE:20270329',
    );
    const added = ['03-25T14:00 60', '03-26T08:00 120', '03-27T08:00 30', '03-29T08:00 60'];
    expect(times(vcalendar(series))).toEqual([
      FIRST,
      SECOND,
      ...added.map((at) => `${at} Weekly`),
      THIRD,
    ]);
  });

  test.each([
    ['DURATION:PT1H30M', 90],
    ['DURATION:+P0DT0H15M0S', 15],
    ['DURATION:P1W', 10_080],
    ['X-NO-END:', 0],
  ])('%s', (line, minutes) => {
    const alarm = block('VALARM', 'DURATION:PT5M', 'SUMMARY:Alarm', 'UID:alarm');
    const file = vcalendar(vevent('Call', alarm, 'DTSTART:20270322T120000Z', line));
    expect(times(file)).toEqual([`03-22T12:00 ${minutes} Call`]);
  });

  test('a date makes an all-day event, with or without VALUE=DATE', () => {
    const { events } = read(
      vcalendar(vevent('A', 'DTSTART;VALUE=DATE:20270322'), vevent('B', 'DTSTART:20270322')),
    );
    expect(events.map(({ isAllDay }) => isAllDay)).toEqual([true, true]);
  });

  test.each(['FREQ=SECONDLY', 'FREQ=MINUTELY', 'FREQ=SECONDLY;COUNT=2000000000'])(
    '%s is refused',
    (rule) => {
      const flood = vevent('Flood', 'DTSTART:20170103T100000Z', HOUR, `RRULE:${rule}`);
      const { events, skipped } = read(vcalendar(flood, weekly()));
      expect(skipped).toEqual([
        { seriesId: 'Flood', reason: expect.stringContaining('repeats too often') },
      ]);
      expect(events).toHaveLength(3);
    },
  );

  test('so is a calendar whose rules are too many together', () => {
    const hourly = (n: number) =>
      vevent(`E${n}`, 'DTSTART:20270101T000000Z', HOUR, 'RRULE:FREQ=HOURLY');
    const file = vcalendar(...Array.from({ length: 50 }, (_, n) => hourly(n)));
    expect(() => read(file)).toThrow('more than 20,000 events');
    expect(() => read(file.replaceAll('HOURLY', 'SECONDLY'))).toThrow('repeat without bound');
  });
});

describe('overrides', () => {
  const MOVED = '03-24T14:00 45 Edited';

  test.each([
    SECOND_ID,
    'RECURRENCE-ID:20270323T090000Z',
    'RECURRENCE-ID:20270323T100000',
    'RECURRENCE-ID;VALUE=DATE:20270323',
  ])('%s moves one occurrence, which keeps its identity', (id) => {
    const file = vcalendar(edit(id, '20270324T150000'), weekly());
    expect(times(file)).toEqual([FIRST, MOVED, THIRD]);
    const originalStartAt = Date.parse('2027-03-23T09:00Z');
    const identity = {
      seriesId: 'Weekly',
      uid: 'Weekly',
      occurrenceId: String(originalStartAt),
      originalStartAt,
    };
    expect(read(vcalendar(weekly())).events[1]).toMatchObject({ ...identity, isDetached: false });
    expect(read(file).events[0]).toMatchObject({ ...identity, isDetached: true });
  });

  test('an occurrence moves out of the window, and another in', () => {
    const movedIn = edit(berlin('RECURRENCE-ID', '20270601T100000'), '20270324T150000');
    expect(times(vcalendar(weekly(), edit(SECOND_ID, '20270901T100000'), movedIn))).toEqual([
      FIRST,
      MOVED,
      THIRD,
    ]);
  });

  test('an override stands without its series', () => {
    expect(times(vcalendar(edit(SECOND_ID, '20270324T150000')))).toEqual([MOVED]);
  });

  test('an occurrence is cancelled, or deleted after it was edited', () => {
    const cancelled = edit(SECOND_ID, '20270323T100000', 'STATUS:CANCELLED');
    expect(times(vcalendar(weekly(), cancelled))).toEqual([FIRST, THIRD]);
    const deleted = weekly(berlin('EXDATE', '20270323T100000'));
    expect(times(vcalendar(deleted, edit(SECOND_ID, '20270324T150000')))).toEqual([FIRST, THIRD]);
  });

  test('a notice of cancellation cancels the invitation beside it', () => {
    const notice = vcalendar('METHOD:CANCEL', edit(SECOND_ID, '20270323T100000'));
    expect(times(notice + vcalendar(weekly()))).toEqual([FIRST, THIRD]);
  });

  test('THISANDFUTURE shifts later occurrences on the clock, but not those edited by themselves', () => {
    const future = edit('RECURRENCE-ID;RANGE=THISANDFUTURE:20250701T080000Z', '20250702T160000');
    const single = edit(SECOND_ID, '20270323T070000', 'SUMMARY:Single');
    expect(times(vcalendar(weekly(), future, single))).toEqual([
      '03-17T15:00 45 Edited',
      '03-23T06:00 45 Single',
      '03-31T14:00 45 Edited',
    ]);
  });

  test('the highest SEQUENCE wins, wherever it stands and even outside the window', () => {
    const versions = [
      edit(SECOND_ID, '20270324T150000', 'SEQUENCE:10'),
      edit(SECOND_ID, '20270325T150000', 'SEQUENCE:9'),
    ];
    expect(times(vcalendar(weekly(), ...versions))).toEqual([FIRST, MOVED, THIRD]);
    expect(times(vcalendar(weekly(), ...versions.reverse()))).toEqual([FIRST, MOVED, THIRD]);
    const postponed = vevent('Weekly', 'SEQUENCE:1', 'DTSTART:20280101T100000Z', HOUR);
    expect(times(vcalendar(postponed, weekly()))).toEqual([]);
  });

  test('a single event keeps its identity when it moves', () => {
    const { events } = read(vcalendar(vevent('Call', 'DTSTART:20270322T120000Z', HOUR)));
    expect(events).toMatchObject([{ seriesId: 'Call', occurrenceId: '', originalStartAt: null }]);
  });
});

describe('people and places', () => {
  const invitation = vcalendar(
    vevent(
      'Review',
      'DTSTART:20270322T120000Z',
      HOUR,
      'LOCATION:Room 4\\, first floor',
      'DESCRIPTION:Agenda: https://example.com/a\\nJoin <https://acme.zoom.us/j/123?pwd=x>\\nBye',
      'ORGANIZER;CN="Doe, Ann":MAILTO:Ann@example.com',
      'ATTENDEE;PARTSTAT=ACCEPTED:mailto:ann@example.com',
      'ATTENDEE;CN=bo@example.com;PARTSTAT=DECLINED:mailto:Bo@example.com',
      'ATTENDEE;CN=Cy;EMAIL=cy@example.com:urn:uuid:1234',
      'ATTENDEE;CN=Room 4;CUTYPE=ROOM;PARTSTAT=DECLINED:mailto:room4@example.com',
      'ATTENDEE;CN=Projector:mailto:c_1@resource.calendar.google.com',
      'ATTENDEE;CN=No value',
    ),
  );

  test('attendees are people, each once, with the place and the join link', () => {
    expect(read(invitation, { me: 'cy@example.com' }).events[0]).toMatchObject({
      attendees: [
        { name: 'Doe, Ann', email: 'ann@example.com', isMe: false },
        { name: null, email: 'bo@example.com', isMe: false },
        { name: 'Cy', email: 'cy@example.com', isMe: true },
      ],
      location: 'Room 4, first floor',
      joinUrl: 'https://acme.zoom.us/j/123?pwd=x',
    });
  });

  test.each([
    [null, false],
    ['ann@example.com', false],
    ['BO@example.com', true],
  ])('declined by %s: %s', (me, isDeclined) => {
    expect(read(invitation, { me }).events[0]).toMatchObject({ isDeclined });
  });
});

describe('files as they are saved', () => {
  const other = vevent('Grüße\\, 会議', 'DTSTART:20270322T120000Z', HOUR);
  const clean = vcalendar(weekly(), other);
  const bytes = Buffer.from(clean).toString('latin1');

  test.each<[string, string | Buffer]>([
    ['a byte-order mark', `\uFEFF${clean}`],
    ['UTF-16', Buffer.from(`\uFEFF${clean}`, 'utf16le')],
    ['LF', clean.replaceAll('\r\n', '\n')],
    ['CR', clean.replaceAll('\r\n', '\r')],
    ['doubled line ends', clean.replaceAll('\r\n', '\r\r\n')],
    ['blank lines', `\n  ${clean.replaceAll('\r\n', '\r\n\r\n \r\n')}`],
    ['trailing spaces', clean.replaceAll('\r\n', ' \r\n')],
    [
      'lower-case names',
      clean.replace(/^(BEGIN.*|END.*|[A-Z]+(;TZID)?)/gm, (name) => name.toLowerCase()),
    ],
    [
      'folds inside characters',
      Buffer.from(bytes.replace(/[^\r\n](?=[^\r\n])/g, '$&\r\n\t'), 'latin1'),
    ],
    ['several calendars', `${vcalendar(weekly())}\uFEFF${vcalendar(other)}`],
    ['calendars joined without a line break', vcalendar(weekly()).trim() + vcalendar(other)],
    ['something after the end', `${clean.trim()}<!-- cached -->`],
  ])('%s', (_, file) => {
    expect(times(file)).toEqual([FIRST, '03-22T12:00 60 Grüße, 会議', SECOND, THIRD]);
  });

  test.each([
    [vevent('Bad', 'DTSTART:2027-bad'), 'is not a date'],
    [vevent('Bad', 'DTSTART:20270230T100000Z'), 'is not a date'],
    [vevent('Bad'), 'has no start'],
    [vevent('Bad', 'DTSTART:20270322T120000Z', 'DURATION:long'), 'is not a duration'],
    [vevent('Bad', 'DTSTART:20270322T120000Z', 'DTEND:20270322T110000Z'), 'ends before it starts'],
    [vevent('Bad', 'DTSTART:20270322T120000Z', 'RRULE:FREQ=OFTEN'), 'rule is not valid'],
    [vevent('Bad', 'DTSTART:20270322T120000Z').replace('END:VEVENT', ''), 'lacks'],
  ])('a malformed event is skipped and reported (%#)', (bad, cause) => {
    const { events, skipped } = read(vcalendar(bad, weekly()));
    expect(events).toHaveLength(3);
    expect(skipped).toEqual([
      { seriesId: 'Bad', reason: expect.stringMatching(`^“Bad” was skipped: .*${cause}`) },
    ]);
  });

  test.each([
    [' \r\n', 'is empty'],
    ['<!doctype html><title>Sign in</title>', 'sign-in page'],
    ['PK\x03\x04', 'zip archive'],
    ['{"error":"unauthorized"}', 'not an iCalendar'],
    [vcalendar('BEGIN:X\r\n'.repeat(100)), 'too deeply'],
  ])('%j is refused', (file, cause) => {
    expect(() => read(file)).toThrow(cause);
  });

  test('a file cut off at any point is refused', () => {
    for (let length = 'BEGIN:VCALENDAR'.length; length < clean.trim().length; length++) {
      expect(() => read(clean.slice(0, length))).toThrow('cut off');
    }
  });
});
