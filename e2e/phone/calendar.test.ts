import { DAY, HOUR, MINUTE } from '@/core/time';
import { api, calendar, isIos, MY_ADDRESS, notifications, phone, START } from './support';

const DELAY = 2 * MINUTE;
const me = { name: 'Me', email: MY_ADDRESS };
const sam = { name: 'Sam Okafor', email: 'sam@example.com' };

const at = (offset) => ({ startAt: START + offset, endAt: START + offset + 30 * MINUTE });
const addReview = (details) => calendar.add({ title: 'Review', ...at(HOUR), ...details });
/** Six days ago, tomorrow, and in eight days. */
const addWeekly = () => addReview({ ...at(-6 * DAY), every: 7 * DAY, count: 3 });

/** Reads the calendar and returns the listed meetings, earliest first. */
async function refresh() {
  await api.refreshCalendars();
  return (await api.searchMeetings({})).items.reverse();
}

/** Gives each meeting a note of its own: "note 0", "note 1" and so on. */
async function refreshAndWrite() {
  for (const [index, { id }] of (await refresh()).entries()) {
    await api.appendToNote({ meetingId: id, text: `note ${index}` });
  }
  return refresh();
}

const moved = (meeting, by) => ({
  ...meeting,
  startAt: meeting.startAt + by,
  endAt: meeting.endAt + by,
});
const essentials = (meetings) =>
  meetings.map(({ id, title, startAt, endAt, noteStart, isCancelled }) => ({
    id,
    title,
    startAt,
    endAt,
    noteStart,
    isCancelled,
  }));
const reminders = () =>
  notifications.scheduled.map(({ data, fireAt }) => [...data.meetingIds, fireAt]);

/** The library holds exactly these, and the system a reminder for each one still ahead. */
async function expectMeetings(expected) {
  expect(essentials(await refresh())).toEqual(essentials(expected));
  const ahead = expected.filter(({ endAt, isCancelled }) => endAt > Date.now() && !isCancelled);
  expect(reminders()).toEqual(ahead.map(({ id, endAt }) => [id, endAt + DELAY]));
}

beforeEach(phone.setUp);

describe('a meeting keeps its note', () => {
  // Android always gives the edited occurrence a new id; iOS may.
  test.each(isIos ? [false, true] : [true])(
    'when one occurrence of a weekly series moves, and the others are untouched (new id: %s)',
    async (ownId) => {
      const series = addWeekly();
      const [first, second, third] = await refreshAndWrite();

      series.shiftOne(1, DAY + HOUR, { ownId });
      await expectMeetings([first, moved(second, DAY + HOUR), third]);

      series.changeOne(1, { title: 'Review with Sam' });
      series.shiftOne(1, HOUR);
      const renamed = { ...moved(second, DAY + 2 * HOUR), title: 'Review with Sam' };
      await expectMeetings([first, renamed, third]);
    },
  );

  test('when two occurrences move within their days between two reads', async () => {
    const series = addWeekly();
    const [first, second, third] = await refreshAndWrite();
    series.shiftOne(1, 2 * HOUR);
    series.shiftOne(2, -HOUR);
    await expectMeetings([first, moved(second, 2 * HOUR), moved(third, -HOUR)]);
  });

  test('when it moves to another day, is renamed, or goes beyond the window and back', async () => {
    const event = addReview();
    const [meeting] = await refreshAndWrite();

    event.shift(2 * DAY);
    event.change({ title: 'Quarterly review' });
    const changed = { ...moved(meeting, 2 * DAY), title: 'Quarterly review' };
    await expectMeetings([changed]);

    event.shift(30 * DAY);
    await refresh();
    expect(reminders()).toEqual([]);

    event.shift(-29 * DAY);
    await expectMeetings([moved(changed, DAY)]);
  });

  test('when its occurrence is cancelled, in either spelling', async () => {
    const series = addWeekly();
    const [first, second, third] = await refreshAndWrite();
    series.changeOne(1, { isCancelled: true });
    await expectMeetings([first, { ...second, isCancelled: true }, third]);
  });

  test('and a past one its time, when the whole series shifts by an hour', async () => {
    const series = addWeekly();
    const [first, second, third] = await refreshAndWrite();
    series.shift(HOUR);
    await expectMeetings([first, moved(second, HOUR), moved(third, HOUR)]);
  });

  test.each([0, HOUR])('when its series is split, and moved by %i ms', async (by) => {
    const series = addWeekly();
    const [first, second, third] = await refreshAndWrite();
    series.splitAt(1).shift(by);
    await expectMeetings([first, moved(second, by), moved(third, by)]);
  });

  test('when every id is replaced', async () => {
    addWeekly();
    addReview({ title: 'Interview' });
    const meetings = await refreshAndWrite();
    calendar.replaceAllIds();
    await expectMeetings(meetings);
  });
});

test('a deleted event leaves the list, unless its meeting has content', async () => {
  const events = [addReview(), addReview({ title: 'Lunch', ...at(3 * HOUR) })];
  const [review] = await refresh();
  await api.appendToNote({ meetingId: review.id, text: 'Agenda' });

  events.forEach((event) => event.remove());
  await expectMeetings([{ ...review, noteStart: 'Agenda', isCancelled: true }]);
});

test('one invitation in two calendars is one meeting, and a deleted meeting stays deleted', async () => {
  addReview();
  addReview({ calendar: calendar.addCalendar('Personal') });
  const meetings = await refresh();
  expect(meetings).toHaveLength(1);
  await expectMeetings(meetings);

  await api.deleteMeeting({ id: meetings[0].id });
  await expectMeetings([]);
  calendar.replaceAllIds();
  await expectMeetings([]);
});

test('only my own decline, an all-day event or an odd length keeps an event out', async () => {
  const colleague = calendar.addCalendar('Sam', { owner: sam.email });
  const declined = (person) => ({ ...person, status: 'declined' });
  addReview({ title: 'Sam declined', attendees: [me, declined(sam)] });
  addReview({
    title: 'In Sam’s calendar',
    ...at(2 * HOUR),
    calendar: colleague,
    attendees: [me, declined(sam)],
  });
  addReview({ title: null, ...at(3 * HOUR) });
  addReview({ title: 'I declined', attendees: [declined(me), sam] });
  addReview({ title: 'Holiday', allDay: true });
  addReview({ title: 'Ping', endAt: START + HOUR + 4 * MINUTE });

  const titles = (await refresh()).map(({ title }) => title);
  expect(titles).toEqual(['Sam declined', 'In Sam’s calendar', 'Untitled meeting']);
});

test('people, the place and the join link are kept, and rooms are not people', async () => {
  addReview({
    organiser: { email: 'Ada@Example.com' },
    attendees: [
      me,
      sam,
      { name: 'Room 4', email: 'room4@example.com', isRoom: true },
      { name: 'Room 5', email: 'c_1@resource.calendar.google.com' },
    ],
    location: 'Room 4',
    notes: 'Join at https://meet.google.com/abc-defg-hij',
  });
  const [{ id }] = await refresh();
  const meeting = await api.getMeeting({ id });

  expect(meeting).toMatchObject({
    attendeeCount: 3,
    location: 'Room 4',
    joinUrl: 'https://meet.google.com/abc-defg-hij',
  });
  expect(meeting.attendees.map(({ email }) => email).sort()).toEqual([
    'ada@example.com',
    MY_ADDRESS,
    sam.email,
  ]);
});

test('revoked access and an unreadable event cancel nothing', async () => {
  const event = addReview();
  const meetings = await refresh();

  calendar.permission.deny();
  await expectMeetings(meetings);

  calendar.permission.grant();
  event.change({ attendees: new Error('Attendees could not be found') });
  await expectMeetings(meetings);
  expect((await api.listCalendars())[0].skipped).toHaveLength(1);
});

test('a calendar hidden and shown again gives the same meetings', async () => {
  const side = calendar.addCalendar('Side project');
  addReview({ calendar: side });
  const meetings = await refreshAndWrite();

  side.isVisible = false;
  expect(essentials(await refresh())).toEqual(essentials(meetings));
  side.isVisible = true;
  await expectMeetings(meetings);
});
