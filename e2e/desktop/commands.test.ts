import { describe, expect, test } from 'vitest';
import { startApp } from './support';

describe.each(['running', 'stopped'])('commands, with the process %s', (state) => {
  test('write, search and configure, and name the cause of a refusal', async () => {
    await using app = await startApp({ env: { TZ: 'Asia/Tokyo' } });
    const add = (title: string, start: string) =>
      app.api.addMeeting({
        title,
        startAt: Date.parse(start),
        endAt: Date.parse(start) + 1_800_000,
      });
    const { id } = await add('Budget \x1b[31mreview', '2026-03-02T16:00Z');
    await add('Hiring', '2026-03-04T09:00Z');
    if (state === 'stopped') await app.stop();
    const output = async (...args: string[]) => {
      const { code, stdout, stderr } = await app.run(...args);
      expect(code, stderr).toBe(0);
      return stdout;
    };
    const refusal = async (...args: string[]) => {
      const { code, stdout, stderr } = await app.run(...args);
      expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
      return stderr;
    };

    const lines = ['- Agreed on 40k', '--force is no option here', 'Zoë: "$(done)"'];
    await Promise.all(lines.map((line) => output('note', id, line)));
    await output('todo', id, 'Send the figures');
    const [found, ...others] = JSON.parse(await output('search', 'AGREED', '40k', '--json'));
    expect(others).toEqual([]);
    expect(found).toMatchObject({
      id,
      startAt: '2026-03-02T16:00:00.000Z',
      endAt: '2026-03-02T16:30:00.000Z',
      todos: [{ text: 'Send the figures', done: false, dueDate: null }],
    });
    expect(found.note.split('\n').sort()).toEqual(lines.toSorted());

    const day = await output('search', '--from', '2026-03-03', '--to', '2026-03-03');
    expect(day).toContain(`${id}  2026-03-03 01:00  Budget  [31mreview`);
    expect(day).not.toContain('Hiring');
    expect(await output('search', '--limit', '1')).toMatch(/^\S+ {2}2026-03-04 18:00 {2}Hiring\n$/);

    await output('config', 'skipWeekends', 'true');
    expect(await output('config')).toContain('skipWeekends true\n');
    expect(await refusal('config', 'reminderDelayMin', '61')).toContain('from 0 to 60');
    expect(await refusal('config', 'entitlementActive', 'true')).toContain('entitlementActive');
    expect(await refusal('search', '--from', '2026-02-30')).toContain('"2026-02-30" is not a date');
    expect(await refusal('note', 'unknown', 'Text')).toContain('meeting');
  });
});
