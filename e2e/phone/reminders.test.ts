import { HOUR, MINUTE, SECOND } from '@/core/time';
import { eraseAlarms, INEXACT_DELAY, sendResponse } from './stand-ins/notifications';
import { tasks } from './stand-ins/tasks';
import {
  act,
  api,
  calendar,
  dialogs,
  disk,
  isIos,
  notifications,
  outside,
  phone,
  screen,
  settle,
  START,
  user,
} from './support';

const onAndroid = isIos ? () => {} : test;

const addEnding = (title, offset) =>
  calendar.add({ title, startAt: START + offset - 25 * MINUTE, endAt: START + offset });
const titles = (list) => list.map(({ body }) => body.split("'")[1]);
const noteOf = async ({ data }) => (await api.getNote({ meetingId: data.meetingIds[0] })).body;

/** Leaves one reminder on screen, with the app in the background or not running. */
async function remind(state) {
  addEnding('Budget review', 3 * MINUTE);
  await phone.launch();
  await (state === 'killed' ? phone.forceQuit() : phone.background());
  await phone.wait(5 * MINUTE);
  expect(notifications.shown).toHaveLength(1);
  return notifications.shown[0];
}

beforeEach(phone.setUp);

describe.each(['in the background', 'killed'])('with the app %s', (state) => {
  test('a tap that is reported twice opens the note once', async () => {
    const reminder = await remind(state);
    const response = await phone.tap(reminder);
    expect(phone.path).toBe(`/meeting/${reminder.data.meetingIds[0]}`);

    await user.press(await screen.findByRole('button', { name: 'Back' }));
    await act(() => sendResponse(response));
    await settle();
    expect(phone.path).toBe('/');
  });

  test('a typed reply is added to the note once', async () => {
    const reminder = await remind(state);
    const response = await phone.tap(reminder, 'Add note', 'Agreed on 40k');
    await screen.findByDisplayValue('Agreed on 40k');
    expect(notifications.shown).toEqual([]);

    await phone.forceQuit();
    sendResponse(response);
    await phone.launch();
    expect(await noteOf(reminder)).toBe('Agreed on 40k');
  });

  test('Snooze brings the reminder back in ten minutes, and "Nothing to note" ends it', async () => {
    await phone.tap(await remind(state), 'Snooze');
    expect(notifications.shown).toEqual([]);

    await phone.forceQuit();
    await phone.wait(10 * MINUTE - 2 * SECOND);
    expect(notifications.shown).toEqual([]);
    await phone.wait(4 * SECOND);
    expect(titles(notifications.shown)).toEqual(['Budget review']);

    await phone.tap(notifications.shown[0], 'Nothing to note');
    await phone.forceQuit();
    expect([...notifications.shown, ...notifications.scheduled]).toEqual([]);
    expect((await api.getHome()).needsNotes).toEqual([]);
  });
});

test('a reply that cannot be saved is handed back, to copy or to try again', async () => {
  const reminder = await remind('in the background');
  await phone.foreground();
  disk.isFull = true;
  await phone.tap(reminder, 'Add note', 'Agreed on 40k');
  expect(dialogs.alerts[0].message).toMatch(/no storage space left.*Agreed on 40k/s);

  await phone.answerAlert('Try again');
  const { buttons } = dialogs.alerts[0];
  buttons.find(({ text }) => text === 'Copy text').onPress();
  expect(outside.clipboard).toBe('Agreed on 40k');

  disk.isFull = false;
  await phone.answerAlert('Try again');
  expect(await noteOf(reminder)).toBe('Agreed on 40k');
});

test('meetings that end together give one reminder, which opens Needs notes', async () => {
  addEnding('Design', 3 * MINUTE);
  addEnding('Hiring', 4 * MINUTE);
  await phone.launch('/settings');
  await phone.background();
  await phone.wait(6 * MINUTE);

  const [group, ...others] = notifications.delivered;
  expect(others).toEqual([]);
  expect(group.actions.map(({ buttonTitle }) => buttonTitle)).toEqual([
    'Snooze',
    'Nothing to note',
  ]);
  await phone.tap(group);
  expect(phone.path).toBe('/');
  await screen.findByRole('heading', { name: /Needs notes/ });
});

test('the next 50 are scheduled, and the background task rolls the rest forward', async () => {
  const all = Array.from(
    { length: 70 },
    (_, index) => addEnding(`M${index}`, (index + 1) * HOUR).title,
  );
  await api.refreshCalendars();
  expect(titles(notifications.scheduled)).toEqual(all.slice(0, 50));

  await phone.launch('/settings');
  expect(tasks.periodic.minimumInterval).toBe(15);
  await phone.forceQuit();
  await phone.wait(20.5 * HOUR);
  addEnding('Added since', 20.75 * HOUR);
  await phone.runBackgroundTask();

  expect(titles(notifications.delivered)).toEqual(all.slice(0, 20));
  expect(titles(notifications.scheduled)).toEqual(['Added since', ...all.slice(20, 69)]);
});

test('a reminder that is due within a second is still shown, once', async () => {
  addEnding('Budget review', 3 * MINUTE);
  await api.refreshCalendars();
  await phone.forceQuit();
  await phone.wait(5 * MINUTE - 300);
  await api.refreshCalendars();
  await phone.wait(MINUTE);
  await api.refreshCalendars();
  expect(titles(notifications.delivered)).toEqual(['Budget review']);
});

test('hiding titles rewrites the reminders that are already scheduled', async () => {
  addEnding('Salary review', HOUR);
  await api.refreshCalendars();
  await api.updateSettings({ hideTitles: true });
  expect(notifications.scheduled).toHaveLength(1);
  expect(JSON.stringify(notifications.scheduled)).not.toContain('Salary');
});

test('writing in the meeting takes its reminder off the screen', async () => {
  const { data } = await remind('killed');
  await api.appendToNote({ meetingId: data.meetingIds[0], text: 'Done' });
  expect(notifications.shown).toEqual([]);
});

test('without notifications Home says so, and allowing them later brings the reminders', async () => {
  notifications.permission.deny();
  addEnding('Ended', -HOUR);
  addEnding('Later', HOUR);
  await phone.launch();
  await screen.findByRole('heading', { name: /Needs notes/ });
  await user.press(await screen.findByRole('button', { name: /Open settings/i }));
  expect(outside.settingsOpened).toBe(1);

  await phone.background();
  notifications.permission.grant();
  await phone.foreground();
  expect(screen.queryByRole('button', { name: /Open settings/i })).toBeNull();
  await phone.forceQuit();
  await phone.wait(2 * HOUR);
  expect(titles(notifications.delivered)).toEqual(['Later']);
});

onAndroid('a late alarm is left to ring, and exact alarms put the next on time', async () => {
  notifications.hasExactAlarms = false;
  addEnding('First', 3 * MINUTE);
  addEnding('Second', HOUR);
  await api.refreshCalendars();
  await phone.wait(10 * MINUTE);

  await phone.launch();
  await user.press(await screen.findByRole('button', { name: /Allow/ }));
  await settle();
  await phone.forceQuit();
  await phone.wait(HOUR);
  expect(notifications.delivered.map(({ shownAt }) => shownAt - START)).toEqual([
    5 * MINUTE + INEXACT_DELAY,
    62 * MINUTE,
  ]);
});

onAndroid('alarms erased by a force stop are set again at the next start', async () => {
  addEnding('Budget review', HOUR);
  await api.refreshCalendars();
  await phone.forceQuit();
  eraseAlarms();

  await api.refreshCalendars();
  await phone.wait(2 * HOUR);
  expect(notifications.delivered).toMatchObject([{ channelId: 'reminders' }]);
});

onAndroid('a silenced channel counts as notifications being off', async () => {
  await api.refreshCalendars();
  notifications.channels.get('reminders').importance = 2;
  expect((await api.getStatus()).notifications.permission).toBe('denied');
});
