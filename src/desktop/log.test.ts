import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createLog, logPath } from './log';

let home: string;
beforeEach(() => void (home = mkdtempSync(join(tmpdir(), 'log-'))));
afterEach(() => rmSync(home, { recursive: true }));

test('says what failed and where, and quotes no message', () => {
  const cause = Object.assign(new Error('https://user:hunter2@example.com'), { code: 'EHUNG' });
  const log = createLog(home);
  log('Saving failed', new TypeError('params: Layoffs\n    at noon (Layoffs)', { cause }));
  log('Saving failed', 'Layoffs');

  const text = readFileSync(logPath(home), 'utf8');
  expect(text).toMatch(/Saving failed: TypeError\n {4}at .*log\.test\.ts/);
  expect(text).toContain('from Error EHUNG');
  expect(text).not.toMatch(/Layoffs|hunter2/);
});

test('stays small, and keeps the newest lines', () => {
  const log = createLog(home);
  for (let line = 1; line <= 1000; line++) log(`${'x'.repeat(2000)} ${line}`);
  const sizes = readdirSync(home).map((name) => statSync(join(home, name)).size);
  expect(sizes).toHaveLength(2);
  expect(Math.max(...sizes)).toBeLessThan(300_000);
  expect(readFileSync(logPath(home), 'utf8')).toMatch(/ 1000\n$/);
});
