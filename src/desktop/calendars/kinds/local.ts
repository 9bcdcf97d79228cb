import { hash } from 'node:crypto';
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { CalendarRead } from '@/core/calendar/port';
import { AppError, messageOf } from '@/core/errors';
import { calendarFilesIn, explainPath, isFolder } from '../disk';
import { childrenOf, splitCalendars, type Component } from '../ics/components';
import { textOf } from '../ics/properties';
import { labelOf, readEvents, type ReadOptions } from '../ics/read';
import { checkSize } from '../limits';
import type { Found, ReadJob, Reading } from '../source';

const SAMPLE_SIZE = 32;

async function load(path: string, bytesSoFar = 0): Promise<Buffer> {
  const found = await stat(path).catch(explainPath(path));
  if (!found.isFile()) throw new AppError('invalid', `${path} is not an ordinary file.`);
  checkSize(bytesSoFar + found.size);
  return readFile(path).catch(explainPath(path));
}

async function readFolder(folder: string, options: ReadOptions): Promise<CalendarRead> {
  const calendars: Component[][] = [];
  const broken: CalendarRead['skipped'] = [];
  let size = 0;
  for (const path of await calendarFilesIn(folder)) {
    try {
      const bytes = await load(path, size);
      size += bytes.length;
      calendars.push(splitCalendars(bytes));
    } catch (error) {
      if (!(error instanceof AppError) || error.code === 'too-large') throw error;
      broken.push({ seriesId: null, reason: `${basename(path)} was skipped. ${messageOf(error)}` });
    }
  }
  // An unplugged drive leaves an empty folder behind.
  if (calendars.length === 0) {
    throw new AppError('not-found', broken[0]?.reason ?? `There are no .ics files in ${folder}.`);
  }
  const { events, skipped } = readEvents(calendars.flat(), options);
  return { events, skipped: [...broken, ...skipped] };
}

export async function read(job: ReadJob): Promise<Reading> {
  const result = (await isFolder(job.address))
    ? await readFolder(job.address, job)
    : readEvents(splitCalendars(await load(job.address)), job);
  return { version: { tag: null }, read: result };
}

/** The lowest hashes of its UIDs, most of which a later export of the same calendar has too. */
function sampleOf(calendars: Component[]): string[] {
  const events = calendars.flatMap((calendar) => childrenOf(calendar, 'VEVENT'));
  const hashes = events.map((event) => hash('sha256', textOf(event, 'UID') ?? '').slice(0, 12));
  return [...new Set(hashes)].sort().slice(0, SAMPLE_SIZE);
}

/** `uploadedAs` is the name of the original, where the file is a copy of one. */
async function describeFile(path: string, uploadedAs?: string): Promise<Found> {
  const calendars = splitCalendars(await load(path));
  const label = labelOf(calendars);
  // A browser numbers the second download of a file.
  const title = label.title ?? (uploadedAs ?? basename(path)).replace(/( ?\(\d+\))?\.ics$/i, '');
  const common = { address: path, title, color: label.color };
  return uploadedAs === undefined
    ? { ...common, kind: 'file', account: path }
    : { ...common, kind: 'copy', account: `Copy of ${uploadedAs}`, sample: sampleOf(calendars) };
}

/** A folder without .ics files may hold a folder for each calendar, as vdirsyncer makes them. */
async function calendarFolders(path: string): Promise<string[]> {
  const hasFiles = async (folder: string) => (await calendarFilesIn(folder)).length > 0;
  if (await hasFiles(path)) return [path];
  const folders = [];
  for (const entry of await readdir(path, { withFileTypes: true })) {
    const folder = join(path, entry.name);
    if (entry.isDirectory() && (await hasFiles(folder).catch(() => false))) folders.push(folder);
  }
  if (folders.length === 0) throw new AppError('not-found', `There are no .ics files in ${path}.`);
  return folders;
}

export async function find(path: string, uploadedAs?: string): Promise<Found[]> {
  if (!(await isFolder(path))) return [await describeFile(path, uploadedAs)];
  return (await calendarFolders(path)).map((folder) => ({
    kind: 'folder',
    address: folder,
    title: basename(folder),
    color: null,
    account: folder,
  }));
}
