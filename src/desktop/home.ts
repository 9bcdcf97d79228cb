import { chmodSync, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import { AppError, messageOf } from '@/core/errors';

export const defaultHome = () => envPaths('meeting-notes', { suffix: '' }).data;

/** The data folder, created if need be and closed to other users. */
export function prepareHome(): string {
  const home = resolve(process.env.MEETING_NOTES_HOME || defaultHome());
  try {
    mkdirSync(home, { recursive: true, mode: 0o700 });
    chmodSync(home, 0o700);
  } catch (error) {
    throw new AppError('unavailable', `Cannot keep data in ${home}: ${messageOf(error)}`);
  }
  return home;
}
