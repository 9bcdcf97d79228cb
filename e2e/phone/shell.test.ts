import { HOUR, MINUTE } from '@/core/time';
import {
  act,
  api,
  calendar,
  dialogs,
  fireEvent,
  isIos,
  phone,
  screen,
  setScreenSize,
  settle,
  START,
  user,
} from './support';

const button = (name) => screen.findByRole('button', { name });
async function press(name, role = 'button') {
  await user.press(await screen.findByRole(role, { name }));
  await settle();
}

/** Opens a date or time field, and chooses a moment in the system's picker. */
async function pick(field, moment) {
  await press(field);
  if (!isIos) return act(() => dialogs.picker.onValueChange({}, moment));
  const [picker] = screen.root.queryAll((node) => node.type === 'DateTimePicker');
  await fireEvent(picker, 'valueChange', {}, moment);
  await press('Done');
}

function addEnded(title, hoursAgo) {
  const endAt = START - hoursAgo * HOUR;
  calendar.add({ title, startAt: endAt - 30 * MINUTE, endAt });
}

beforeEach(phone.setUp);

test('Add meeting takes its times from the system’s pickers, and asks before discarding', async () => {
  await phone.launch();
  await user.press((await screen.findAllByRole('button', { name: 'Add meeting' }))[0]);
  await user.type(await screen.findByLabelText('Title'), 'Corridor chat');
  await pick(/^Start date/, new Date(2027, 2, 12, 3, 0));
  await pick(/^Start time/, new Date(2001, 0, 15, 16, 15));
  await button('End time: 16:45');

  await press('Back');
  await phone.answerAlert('Keep editing');
  await press('Save');
  expect(phone.path).toMatch(/^\/meeting\//);
  expect((await api.getHome()).upcoming).toMatchObject([
    { title: 'Corridor chat', startAt: new Date(2027, 2, 12, 16, 15).getTime() },
  ]);
});

test('Nothing to note for all empties Needs notes, and Undo fills it again', async () => {
  addEnded('Standup', 1);
  addEnded('Retro', 20);
  await phone.launch();
  await press('More for Needs notes');
  await press('Nothing to note for all', 'menuitem');
  expect(screen.queryByText('Needs notes')).toBeNull();
  await press('Undo');
  await button('Nothing to note in Standup');
  await button('Nothing to note in Retro');
});

test('turning a tablet moves the list aside and keeps the open note as typed', async () => {
  addEnded('Standup', 1);
  setScreenSize(1180, 700);
  await phone.launch();
  await press(/^Standup, /);
  const note = await screen.findByLabelText('Note');
  await user.type(note, 'Ship it');
  expect(await button(/^Standup, /)).toBeOnTheScreen();

  await act(() => setScreenSize(700, 1180));
  expect(screen.queryByRole('button', { name: /^Standup, / })).toBeNull();
  expect(note).toBeOnTheScreen();
  expect(note).toHaveDisplayValue('Ship it');
});

test('the tabs lead to Settings, where a subscription starts and ends', async () => {
  await phone.launch();
  await press('Settings', 'tab');
  await press('Quiet weekends', 'switch');
  expect(await api.getSettings()).toMatchObject({ skipWeekends: true });
  await press('Restore subscription');
  expect(dialogs.toasts).toEqual(['No subscription to restore']);

  await press('Manage subscription');
  await press('Subscribe');
  expect(phone.path).toBe('/settings');
  await screen.findByText('Subscribed');
  await press('Manage subscription');
  await phone.answerAlert('End subscription');
  await screen.findByText('Free trial');
});
