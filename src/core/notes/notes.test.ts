import { openTestCore, START } from '@test/core';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY, MINUTE, SECOND } from '../time';
import { openDraft } from './draft';

async function withNote(text = '') {
  const app = await openTestCore();
  const meetingId = await app.addMeeting();
  await app.write(meetingId, text);
  async function openEditor() {
    const draft = openDraft((await app.api.getNote({ meetingId })).state);
    const save = (next, more = {}) =>
      app.api.saveNote({ meetingId, state: draft.edit(next), ...more });
    return { draft, save };
  }
  const history = async () => (await app.api.listNoteVersions({ meetingId })).map((v) => v.body);
  return { app, meetingId, openEditor, history, note: () => app.noteOf(meetingId) };
}

describe('saving', () => {
  test('two edits of one line both survive, whole', async () => {
    const { openEditor, note } = await withNote('Intro\nBudget 40k\nEnd');
    const [a, b] = [await openEditor(), await openEditor()];
    await a.save('Intro\nBudget 50k\nEnd');
    await b.save('Intro\nBudget 60k\nEnd');
    expect(await note()).toMatch(/^Intro\n(Budget 50k\nBudget 60k|Budget 60k\nBudget 50k)\nEnd$/);
  });

  test('a line that arrives during typing survives, and a retried save adds nothing', async () => {
    const { app, meetingId, openEditor, note } = await withNote('One');
    const { draft, save } = await openEditor();
    await app.api.appendToNote({ meetingId, text: 'From the command line' });
    await save('Zero\nOne');
    await app.restart();
    await save('Zero\nOne');
    expect(await note()).toBe('Zero\nOne\nFrom the command line');
    const { state } = await app.api.getNote({ meetingId });
    expect(draft.receive(state, 'Zero, more\nOne')).toBe('Zero, more\nOne\nFrom the command line');
  });

  test('any number of editors lose no line and bring back none', async () => {
    const step = fc.record({ editor: fc.nat(2), at: fc.nat(), action: fc.nat(3) });
    for (const steps of await fc.sample(fc.array(step, { minLength: 30 }), {
      seed: 5,
      numRuns: 8,
    })) {
      const { app, meetingId, openEditor, note } = await withNote('first');
      const editors = [await openEditor(), await openEditor(), await openEditor()];
      const expected = new Set(['first']);
      for (const [n, { editor, at, action }] of steps.entries()) {
        const { draft, save } = editors[editor];
        if (action === 0) draft.receive((await app.api.getNote({ meetingId })).state, draft.text());
        const lines = draft.text().split('\n').filter(Boolean);
        const added = action === 1 ? [] : [`line ${n}`];
        const removed = lines.splice(at % (lines.length + 1), action % 2, ...added);
        for (const line of added) expected.add(line);
        for (const line of removed) expected.delete(line);
        await save(lines.join('\n'));
      }
      expect((await note()).split('\n').filter(Boolean).sort()).toEqual([...expected].sort());
    }
  });

  test('text typed into a meeting deleted meanwhile brings the meeting back', async () => {
    const { app, meetingId, openEditor } = await withNote('Old');
    const { save } = await openEditor();
    await app.api.deleteMeeting({ id: meetingId });
    await save('Old');
    expect(await app.listed()).toEqual([]);
    await save('Old\nNew');
    expect(await app.listed()).toMatchObject([{ noteStart: 'Old\nNew' }]);
  });

  test('something that is not a note is refused, and changes nothing', async () => {
    const { app, meetingId, note } = await withNote('Kept');
    await expect(app.api.saveNote({ meetingId, state: '/////w==' })).rejects.toThrow('not a note');
    expect(await note()).toBe('Kept');
  });

  test('a line past 20,000 characters is refused, not cut', async () => {
    const { app, meetingId, note } = await withNote('x'.repeat(19_998));
    await expect(app.api.appendToNote({ meetingId, text: 'ab' })).rejects.toThrow('20,000');
    await app.api.appendToNote({ meetingId, text: 'a' });
    expect(await note()).toHaveLength(20_000);
  });

  test('a reply delivered twice is added once', async () => {
    const { app, meetingId, note } = await withNote();
    for (const replyId of ['a', 'a', 'b']) {
      await app.api.replyToReminder({ meetingId, text: 'Yes', replyId });
    }
    expect(await note()).toBe('Yes\nYes');
  });

  test('after the trial, only what was already typed is saved', async () => {
    const { app, meetingId, openEditor, note } = await withNote();
    const { save } = await openEditor();
    await app.advance(7 * DAY);
    await save('In time', { typedAt: START + 7 * DAY - SECOND });
    await expect(save('Too late')).rejects.toMatchObject({ code: 'trial-ended' });
    await app.api.replyToReminder({ meetingId, text: 'Typed in a notification', replyId: 'a' });
    expect(await note()).toBe('In time\nTyped in a notification');
  });
});

describe('history', () => {
  test('keeps each sitting and any text that is wiped, but not each autosave', async () => {
    const { app, meetingId, history } = await withNote('Agreed');
    await app.write(meetingId, 'Agreed on 40');
    await app.write(meetingId, 'Agreed on 50k');
    expect(await history()).toEqual([]);
    await app.advance(10 * MINUTE);
    await app.write(meetingId, 'Agreed on 50k, by March');
    await app.write(meetingId, 'x');
    expect(await history()).toEqual(['Agreed on 50k, by March', 'Agreed on 50k']);
  });

  test('restoring a version keeps the text that it replaces', async () => {
    const { app, meetingId, history, note } = await withNote('The first wording');
    await app.write(meetingId, 'Other');
    const [version] = await app.api.listNoteVersions({ meetingId });
    await app.api.restoreNoteVersion({ meetingId, versionId: version.id });
    expect(await note()).toBe('The first wording');
    expect(await history()).toContain('Other');
  });
});
