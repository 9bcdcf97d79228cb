import * as dbus from '@jellybrick/dbus-next';
import { NOW, openCalendars } from '@test/desktop-calendars';
import { block, icsTime, meetingAt, vevent } from '@test/ics';
import { lacks } from '@test/programs';
import { usePrivateSessionBus } from '@test/session-bus';
import { expect, test } from 'vitest';
import { DAY } from '@/core/time';

const EDS = 'org.gnome.evolution.dataserver';
const isMissing = lacks('dbus-daemon', '/usr/libexec/evolution-calendar-factory');

/** Writes to the personal calendar, as GNOME Calendar would. */
async function openPersonalCalendar(bus: dbus.MessageBus) {
  const factory = await bus.getProxyObject(
    `${EDS}.Calendar8`,
    '/org/gnome/evolution/dataserver/CalendarFactory',
  );
  const [path, name] = await factory
    .getInterface(`${EDS}.CalendarFactory`)
    .OpenCalendar('system-calendar');
  const calendar = (await bus.getProxyObject(name, path)).getInterface(`${EDS}.Calendar`);
  await calendar.Open();
  return calendar;
}

test.skipIf(isMissing)('calendars in a real Evolution Data Server', async () => {
  const session = await usePrivateSessionBus();
  const calendars = openCalendars();
  const added = await calendars.add({ source: 'system' });
  expect(added).toMatchObject([{ title: 'Personal', account: 'On This Computer' }]);
  const [{ id }] = added;
  expect(await calendars.titles(id)).toEqual([]);

  const bus = dbus.sessionBus();
  const personal = await openPersonalCalendar(bus);
  const offsets = block(
    'STANDARD',
    'DTSTART:19700101T000000',
    'TZOFFSETFROM:+0315',
    'TZOFFSETTO:+0315',
  );
  await personal.AddTimezone(block('VTIMEZONE', 'TZID:Our office', offsets));
  await personal.CreateObjects(
    [
      meetingAt('Weekly', NOW - 699 * DAY, 'RRULE:FREQ=WEEKLY'),
      meetingAt('Long past', NOW - 100 * DAY),
      vevent('Custom zone', 'DTSTART;TZID=Our office:20270321T151500', 'DURATION:PT1H'),
      vevent('Berlin', 'DTSTART;TZID=Europe/Berlin:20270321T130000', 'DURATION:PT1H'),
    ],
    0,
  );
  const movedAway = meetingAt('Weekly', NOW + 90 * DAY, `RECURRENCE-ID:${icsTime(NOW + DAY)}`);
  await personal.ModifyObjects([movedAway], 'this', 0);

  const { events, skipped } = await calendars.read(id);
  expect(skipped).toEqual([]);
  expect(events.map(({ title, startAt }) => `${title} ${(startAt - NOW) / DAY}`).sort()).toEqual([
    'Berlin 0',
    'Custom zone 0',
    'Weekly -6',
    'Weekly 8',
  ]);
  const parses = calendars.parses();
  await calendars.read(id);
  expect(calendars.parses()).toBe(parses);

  bus.disconnect();
  await session.stop();
  await expect(calendars.read(id)).rejects.toThrow('Evolution Data Server');
});
