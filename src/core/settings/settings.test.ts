import { event, openTestCore } from '@test/core';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';

test('settings have their defaults, and keep a change across a restart', async () => {
  const app = await openTestCore();
  expect(await app.api.getSettings()).toMatchObject({ reminderDelayMin: 2, skipSolo: false });
  const changes = { reminderDelayMin: 0, skipSolo: true, hideTitles: true };
  await app.api.updateSettings(changes);
  await app.restart();
  expect(await app.api.getSettings()).toMatchObject(changes);
});

test.each([
  [{ reminderDelayMin: 61 }, 'reminderDelayMin must be a whole number from 0 to 60.'],
  [{ reminderDelayMin: 1.5 }, 'whole number'],
  [{ skipSolo: 'yes' }, 'skipSolo must be true or false.'],
  [{ entitlementActive: true }, '"entitlementActive" is not a setting'],
])('%o is refused', async (changes, message) => {
  const { api } = await openTestCore();
  await expect(api.updateSettings(changes)).rejects.toThrow(message);
});

test('deleting all data leaves no text in any file, and no reminder', async () => {
  const app = await openTestCore();
  await app.read([event()]);
  await app.write((await app.listed())[0].id, 'confidential');
  await app.files.write('attachments/a.txt', [Buffer.from('confidential')]);
  await app.api.updateSettings({ onboarded: true });
  const filesWithText = () =>
    readdirSync(app.home, { recursive: true, withFileTypes: true }).filter(
      (file) =>
        file.isFile() && readFileSync(join(file.parentPath, file.name)).includes('confidential'),
    );
  expect(filesWithText()).not.toEqual([]);

  await app.api.deleteAllData();
  expect([filesWithText(), await app.listed(), app.notifier.scheduled]).toEqual([[], [], []]);
  expect((await app.api.getSettings()).onboarded).toBe(false);
});
