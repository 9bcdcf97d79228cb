import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { createFileStore } from './files';

test('a write that fails leaves the old file whole and nothing else behind', async () => {
  const home = mkdtempSync(join(tmpdir(), 'files-'));
  onTestFinished(() => rmSync(home, { recursive: true }));
  const files = createFileStore(home);
  await files.write('attachments/a/plan.txt', [Buffer.from('old')]);

  function* failing() {
    yield Buffer.from('new');
    throw new Error('Cut off');
  }
  await expect(files.write('attachments/a/plan.txt', failing())).rejects.toThrow('Cut off');
  expect(await text(files.read('attachments/a/plan.txt'))).toBe('old');
  expect(await files.list('attachments')).toMatchObject([
    { name: 'attachments/a/plan.txt', sizeBytes: 3 },
  ]);
  expect(await files.list('staging')).toEqual([]);
});
