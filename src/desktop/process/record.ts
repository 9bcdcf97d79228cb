import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Build } from '../build';

/** How to reach the background process. It outlasts the process, which reuses port and key. */
export interface ProcessRecord {
  pid: number;
  port: number;
  build: Build;
  /** The Node and the script that it runs. */
  program: string[];
  /** The command line's credential, new with each start. */
  commandKey: string;
  /** The windows' credential, kept so that an open window reconnects after a restart. */
  windowKey: string;
}

const pathOf = (home: string) => join(home, 'process.json');

export function readRecord(home: string): ProcessRecord | null {
  try {
    return JSON.parse(readFileSync(pathOf(home), 'utf8'));
  } catch {
    return null;
  }
}

export function writeRecord(home: string, record: ProcessRecord) {
  const partial = `${pathOf(home)}.partial`;
  writeFileSync(partial, JSON.stringify(record), { mode: 0o600 });
  renameSync(partial, pathOf(home));
}
