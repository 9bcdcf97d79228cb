import { at, event, openTestCore, START } from '@test/core';
import { sql } from 'drizzle-orm';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, HOUR } from '../time';
import { fold } from './fold';
import { highlight } from './passage';

const titles = async (app, input) =>
  (await app.api.searchMeetings(input)).items.map((m) => m.title);
const marked = (runs) => runs.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

test.each([
  ['Agreed the budget', 'BUDGET', 'Agreed the [budget]'],
  ['Agreed the budget', 'udge', 'Agreed the b[udge]t'],
  ['Agreed the budget', 'budget  agreed', '[Agreed] the [budget]'],
  ['Call Müller', 'MÜLLER', 'Call [Müller]'],
  ['Call Mu\u0308ller', 'muller', 'Call [Mu\u0308ller]'],
  ['La réunion', 'reunion', 'La [réunion]'],
  ['Hauptstraße 5', 'STRASSE', 'Haupt[straße] 5'],
  ['Łódź, Søren', 'lodz soren', '[Łódź], [Søren]'],
  ['İstanbul ılık', 'istanbul ILIK', '[İstanbul] [ılık]'],
  ['Ο προϋπολογισμός', 'ΠΡΟΥΠΟΛΟΓΙΣΜΟΣ', 'Ο [προϋπολογισμός]'],
  ['Ещё отчёт', 'ОТЧЕТ', 'Ещё [отчёт]'],
  ['明年的预算已批准', '预算', '明年的[预算]已批准'],
  ['예산 회의록', '회의', '예산 [회의]록'],
  ['ｶﾞｲﾄﾞを読む', 'ガイド', '[ｶﾞｲﾄﾞ]を読む'],
  ['مُحَمَّد', 'محمد', '[مُحَمَّد]'],
  ['बजट किताब', 'किताब', 'बजट [किताब]'],
  ['Up 100% 🎉', '0% 🎉', 'Up 10[0%] [🎉]'],
  ['Use a_b or c*', 'a_b c*', 'Use [a_b] or [c*]'],
  ['She said “don’t”', `"don't"`, 'She said [“don’t”]'],
  ['this NOT that', 'NOT', 'this [NOT] that'],
])('%s is found by %s', async (note, text, expected) => {
  const app = await openTestCore();
  await app.write(await app.addMeeting('1'), note);
  await app.write(await app.addMeeting('2'), 'axb 1000 cc dont कताब');
  const { items } = await app.api.searchMeetings({ text });
  expect(items.map(({ passage }) => marked(passage.runs))).toEqual([expected]);
});

test('looks through titles, to-dos and attendees, and cuts a passage around the match', async () => {
  const app = await openTestCore();
  await app.read([event()]);
  const [{ id }] = await app.listed();
  await app.write(id, `First line\n${'before '.repeat(30)}needle${' after'.repeat(60)}`);
  await app.api.addTodo({ meetingId: id, text: 'Send figures' });
  const hit = async (text) => (await app.api.searchMeetings({ text })).items[0];

  expect(marked((await hit('review')).highlightedTitle)).toBe('Budget [review]');
  expect((await hit('figures budget')).passage.from).toBe('todo');
  expect((await hit('okafor')).passage.from).toBe('attendee');
  expect(marked((await hit('needle')).passage.runs)).toMatch(/^…(before ){4}\[needle\] after.*…$/);
  expect(await hit('figures elsewhere')).toBeUndefined();
});

test('combines filters, with days in the device’s zone', async () => {
  const app = await openTestCore({ zone: 'Asia/Tokyo' });
  await app.addMeeting('Before', at('2027-01-03T14:59Z'));
  const meetingId = await app.addMeeting('First minute', at('2027-01-03T15:00Z'));
  await app.addMeeting('Last minute', at('2027-01-05T14:59Z'));
  await app.addMeeting('After', at('2027-01-05T15:00Z'));
  await app.read([event()]);
  const todo = await app.api.addTodo({ meetingId, text: 'Open' });
  const range = { from: '2027-01-04', to: '2027-01-05' };

  expect(await titles(app, range)).toEqual(['Last minute', 'First minute']);
  expect(await titles(app, { ...range, text: 'minute', hasOpenTodos: true })).toEqual([
    'First minute',
  ]);
  await app.api.setTodoDone({ ...todo, done: true });
  expect(await titles(app, { hasOpenTodos: true })).toEqual([]);
  expect(await titles(app, { calendarId: 'work' })).toEqual(['Budget review']);
  await expect(titles(app, { from: '2027-02-30' })).rejects.toThrow('"2027-02-30" is not a date');
});

test('pages newest first without losing meetings that start together', async () => {
  const app = await openTestCore();
  for (let n = 0; n < 9; n++) await app.addMeeting(`Plan ${n}`, START - Math.floor(n / 3) * DAY);
  for (const text of ['', 'pl', 'plan']) {
    const found = [];
    let after = null;
    do {
      const page = await app.api.searchMeetings({ text, after, limit: 2 });
      found.push(...page.items.map(({ title }) => title.at(-1)));
      after = page.next;
    } while (after !== null);
    expect(found.join('')).toBe('210543876');
  }
});

test('the index never drifts from the rows, whatever is edited, moved or deleted', async () => {
  const app = await openTestCore();
  const phrase = fc.string({ unit: fc.constantFrom(...'abÉe 预"%'), maxLength: 12 });
  const steps = await fc.sample(
    fc.record({ n: fc.nat(3), action: fc.nat(3), text: phrase, query: phrase, hour: fc.nat(3) }),
    { seed: 7, numRuns: 150 },
  );
  const model = [];
  for (let n = 0; n < 4; n++) model.push({ id: await app.addMeeting('#'), note: '' });

  for (const { n, action, text, query, hour } of steps) {
    const meeting = model[n];
    const { id } = meeting;
    if (meeting.isDeleted) await app.api.restoreMeeting({ id });
    meeting.isDeleted = action === 0;
    const startAt = START + hour * HOUR;
    if (action === 0) await app.api.deleteMeeting({ id });
    else if (action === 1) {
      await app.api.editMeeting({ id, meeting: { title: `#${n}`, startAt, endAt: startAt + 1 } });
    } else await app.write(id, (meeting.note = text));

    const words = fold(query.slice(0, 4)).split(' ');
    const expected = model.filter(
      (m) => !m.isDeleted && words.every((w) => fold(m.note).includes(w)),
    );
    const { items } = await app.api.searchMeetings({ text: query.slice(0, 4) });
    expect(items.map((m) => m.id).sort()).toEqual(expected.map((m) => m.id).sort());
  }
  app.store.db.run(
    sql`insert into search_index (search_index, rank) values ('integrity-check', 1)`,
  );
});

test('highlighting keeps the text whole', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(5), (text, from) => {
      const runs = highlight(text, [fold(text).slice(from, from + 2) || 'a']);
      expect(runs.map((run) => run.text).join('')).toBe(text);
    }),
    { seed: 3 },
  );
});
