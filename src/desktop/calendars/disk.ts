import { hash } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { AppError, messageOf } from '@/core/errors';

/** For `.catch`. */
export const explainPath = (path: string) => (error: NodeJS.ErrnoException) => {
  if (error.code === 'ENOENT')
    throw new AppError('not-found', `There is no file or folder at ${path}.`);
  const cause = error.code === 'EACCES' ? 'permission is denied.' : messageOf(error);
  throw new AppError('unavailable', `${path} cannot be read: ${cause}`);
};

export const isFolder = async (path: string): Promise<boolean> =>
  (await stat(path).catch(explainPath(path))).isDirectory();

/** Hidden files are left out: they are editors' drafts, or macOS's `._` companions. */
export const isCalendarFile = (name: string): boolean => /^[^.].*\.ics$/i.test(name);

export async function calendarFilesIn(folder: string): Promise<string[]> {
  const names = await readdir(folder).catch(explainPath(folder));
  return names
    .filter(isCalendarFile)
    .sort()
    .map((name) => join(folder, name));
}

/** Changes whenever the file, or a calendar file in the folder, does. */
export async function stampOf(path: string): Promise<string> {
  const stamps = [];
  for (const file of (await isFolder(path)) ? await calendarFilesIn(path) : [path]) {
    const found = await stat(file).catch(() => null);
    stamps.push([file, found?.ino, found?.size, found?.mtimeMs, found?.ctimeMs]);
  }
  return hash('sha256', stamps.join());
}
