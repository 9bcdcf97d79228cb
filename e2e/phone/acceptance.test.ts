import { HOUR, MINUTE, SECOND } from '@/core/time';
import { api, calendar, notifications, phone, screen, settle, START, user } from './support';

const addEnding = (offset) =>
  calendar.add({
    title: 'Budget review',
    startAt: START + offset - 30 * MINUTE,
    endAt: START + offset,
  });
async function press(name, role = 'button') {
  await user.press((await screen.findAllByRole(role, { name }))[0]);
  await settle();
}

beforeEach(phone.setUp);

test('acceptance 1: a meeting that ends in 3 minutes is reminded of in 5, and a tap opens it', async () => {
  addEnding(3 * MINUTE);
  await phone.launch();
  await phone.forceQuit();
  await phone.wait(4 * MINUTE + 50 * SECOND);
  expect(notifications.shown).toEqual([]);
  await phone.wait(10 * SECOND);
  expect(notifications.shown).toMatchObject([
    { body: "How did 'Budget review' go? Add notes and to-dos." },
  ]);
  await phone.tap(notifications.shown[0]);
  expect(await screen.findByRole('heading', { name: 'Budget review' })).toBeOnTheScreen();
  expect(await screen.findByLabelText('Note')).toBeOnTheScreen();
});

test('acceptance 2: moving a meeting an hour later moves its reminder', async () => {
  const event = addEnding(HOUR);
  await phone.launch();
  await phone.background();
  event.change({ startAt: START + 90 * MINUTE, endAt: START + 2 * HOUR });
  await phone.foreground();
  await phone.background();
  await phone.wait(2 * HOUR + MINUTE);
  expect(notifications.shown).toEqual([]);
  await phone.wait(MINUTE);
  expect(notifications.shown).toHaveLength(1);
});

test('acceptance 3: a note survives a force-quit two seconds after typing', async () => {
  addEnding(-MINUTE);
  await phone.launch();
  await press(/^Budget review, /);
  await user.type(await screen.findByLabelText('Note'), 'Agreed on 40k.', { skipBlur: true });
  await phone.wait(2 * SECOND);
  await phone.forceQuit();
  await phone.launch();
  await press(/^Budget review, /);
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Agreed on 40k.');
});

test('acceptance 4: of two to-dos, the ticked one leaves the To-dos screen', async () => {
  addEnding(-MINUTE);
  await phone.launch();
  await press(/^Budget review, /);
  for (const text of ['Call', 'Send']) {
    await user.type(await screen.findByLabelText('Add a to-do'), text, { submitEditing: true });
    await settle();
  }
  await press('Call', 'checkbox');
  await press('Back');
  await screen.findByRole('button', { name: /1 of 2 to-dos open/ });
  await press('To-dos', 'tab');
  await screen.findByRole('checkbox', { name: 'Send' });
  expect(screen.queryByRole('checkbox', { name: 'Call' })).toBeNull();
});

test('acceptance 9: without calendar access there is a banner, and a manual meeting saves', async () => {
  calendar.permission.deny();
  await phone.launch();
  await screen.findByText('Calendar access is off');
  await press('Add meeting');
  await user.type(await screen.findByLabelText('Title'), 'Corridor chat');
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Corridor chat' })).toBeOnTheScreen();
  expect((await api.searchMeetings({})).items).toMatchObject([{ source: 'manual' }]);
});
