import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { AppError } from '@/core/errors';

/** A BEGIN…END block. Its lines stay unparsed until asked for, as most events are long past. */
export interface Component {
  name: string;
  /** Its own unfolded lines, each after a line feed. */
  lines: string;
  children: Component[];
  isClosed: boolean;
}

const MAX_DEPTH = 16;
const FOLD_INSIDE_CHARACTER = /[\r\n]{1,4}[ \t](?=[\x80-\xbf])/g;
// Servers and editors leave all sorts of things after the last word of a calendar.
const MARKER = /\n[ \t\uFEFF]*(BEGIN|END):[ \t]*(VCALENDAR|[\w-]+(?=[ \t]*(?:\n|$)))/gi;
const CHILDREN_OF_CALENDAR = new Set(['VEVENT', 'VTIMEZONE', 'VTODO', 'VJOURNAL', 'VFREEBUSY']);

function unfold(bytes: Buffer): string {
  const mended = isUtf8(bytes)
    ? bytes
    : Buffer.from(bytes.toString('latin1').replace(FOLD_INSIDE_CHARACTER, ''), 'latin1');
  // A CRLF becomes a blank line, which harms nothing.
  const text = legacyHookDecode(mended, 'utf-8').trimStart().replaceAll('\r', '\n');
  return `\n${text.replace(/\n{1,8}[ \t]/g, '')}`;
}

function refuse(message: string): never {
  throw new AppError('damaged', message);
}

/** Splits a file into its VCALENDARs, and refuses one that is not whole. */
export function splitCalendars(bytes: Buffer): Component[] {
  const text = unfold(bytes);
  if (text === '\n') refuse('The calendar file is empty.');
  if (text.startsWith('\n<')) {
    refuse(
      'This is a web page, perhaps a sign-in page, and not a calendar. Use the iCal (.ics) link.',
    );
  }
  if (text.startsWith('\nPK\x03'))
    refuse('This is a zip archive. Unpack it, and add an .ics file.');

  const calendars: Component[] = [];
  const open: Component[] = [];
  let position = 0;
  for (const { 0: marker, 1: verb = '', 2: spelling = '', index } of text.matchAll(MARKER)) {
    const name = spelling.toUpperCase();
    const current = open.at(-1);
    if (current) current.lines += text.slice(position, index);
    position = index + marker.length;

    if (verb.toUpperCase() === 'END') {
      const depth = open.findLastIndex((component) => component.name === name);
      const closed = depth < 0 ? undefined : open.splice(depth)[0];
      if (closed) closed.isClosed = true;
      // An event that lost its BEGIN must not pass for a deleted one.
      else if (name === 'VEVENT') open[0]?.children.push(begin(name));
      continue;
    }

    // A block that lost its END must not swallow those after it.
    if (name === 'VCALENDAR') open.length = 0;
    else if (CHILDREN_OF_CALENDAR.has(name)) {
      // Files joined without a line break hide the second BEGIN:VCALENDAR.
      const calendar = calendars.at(-1);
      if (!calendar) continue;
      calendar.isClosed = false;
      open.splice(0, Infinity, calendar);
    } else if (!current) continue;
    const component = begin(name);
    (open.at(-1)?.children ?? calendars).push(component);
    if (open.push(component) > MAX_DEPTH) refuse('The calendar nests its parts too deeply.');
  }

  if (calendars.length === 0)
    refuse('This is not an iCalendar (.ics) file: it has no BEGIN:VCALENDAR.');
  if (calendars.some((calendar) => !calendar.isClosed)) {
    refuse('The calendar file is cut off: it ends before END:VCALENDAR.');
  }
  return calendars;
}

const begin = (name: string): Component => ({ name, lines: '', children: [], isClosed: false });

export const childrenOf = (parent: Component, name: string): Component[] =>
  parent.children.filter((child) => child.name === name);
