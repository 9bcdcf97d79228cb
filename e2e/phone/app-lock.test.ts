import { HOUR, MINUTE, SECOND } from '@/core/time';
import { setAppState } from './stand-ins/screen';
import {
  act,
  api,
  calendar,
  dialogs,
  isIos,
  notifications,
  phone,
  screen,
  security,
  settle,
  START,
  user,
} from './support';

const isCovered = () => screen.queryByTestId('cover') !== null;

async function answerPrompt(isOwner) {
  await act(() => security.answer(isOwner));
  await settle();
}

async function leaveFor(duration) {
  await phone.background();
  await phone.wait(duration);
  await phone.foreground();
}

beforeEach(async () => {
  await phone.setUp();
  calendar.add({ title: 'Salary review', startAt: START - HOUR, endAt: START + 3 * MINUTE });
});

test('switching it on needs a passcode, and asks for it', async () => {
  security.hasPasscode = false;
  await phone.launch('/settings');
  const toggle = async () => {
    await user.press(await screen.findByRole('switch', { name: /App lock/ }));
    await settle();
  };

  await toggle();
  expect(dialogs.alerts.pop().message).toMatch(/Set a passcode/);

  security.hasPasscode = true;
  await toggle();
  await answerPrompt(false);
  expect((await api.getSettings()).appLock).toBe(false);

  await toggle();
  await answerPrompt(true);
  expect((await api.getSettings()).appLock).toBe(true);
  expect(isCovered()).toBe(false);
});

describe('with the lock on', () => {
  beforeEach(() => api.updateSettings({ appLock: true }));

  test('nothing shows until the owner answers, and then the tapped reminder opens', async () => {
    await api.refreshCalendars();
    await phone.forceQuit();
    await phone.wait(5 * MINUTE);
    const [reminder] = notifications.shown;
    await phone.tap(reminder);

    await answerPrompt(false);
    expect(security.prompts).toBe(1);
    expect(screen.queryByText(/Salary/, { includeHiddenElements: true })).toBeNull();

    await user.press(screen.getByRole('button', { name: 'Unlock' }));
    await settle();
    await answerPrompt(true);
    expect(phone.path).toBe(`/meeting/${reminder.data.meetingIds[0]}`);
  });

  test('it covers the app switcher, locks after a minute away, and keeps what was typed', async () => {
    await phone.launch('/add-meeting');
    await answerPrompt(true);
    await user.type(await screen.findByLabelText('Title'), 'Draft');

    await act(() => setAppState(isIos ? 'inactive' : 'background'));
    expect(isCovered()).toBe(true);
    await leaveFor(30 * SECOND);
    expect([isCovered(), security.prompts]).toEqual([false, 1]);

    await leaveFor(MINUTE);
    expect(screen.queryByDisplayValue('Draft')).toBeNull();
    await answerPrompt(true);
    expect(screen.getByDisplayValue('Draft')).toBeOnTheScreen();

    await phone.background();
    jest.setSystemTime(Date.now() - HOUR);
    await phone.foreground();
    expect(isCovered()).toBe(true);
  });

  test('a cancelled passcode page does not come back by itself', async () => {
    await phone.launch();
    await phone.background();
    await answerPrompt(false);
    await phone.foreground();
    expect([isCovered(), security.prompts]).toEqual([true, 1]);

    await leaveFor(SECOND);
    expect([isCovered(), security.prompts]).toEqual([true, 2]);
  });

  test('a device whose passcode was removed still opens', async () => {
    security.hasPasscode = false;
    await phone.launch();
    await screen.findByText('Salary review');
  });
});
