/** Builders for small iCalendar files. Each argument is a line, or several. */
export const block = (name: string, ...lines: string[]) =>
  [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');

export const vcalendar = (...lines: string[]) =>
  `${block('VCALENDAR', 'VERSION:2.0', ...lines)}\r\n`;

/** Its UID is its title, unless a line says otherwise. */
export const vevent = (title: string, ...lines: string[]) =>
  block('VEVENT', ...lines, `UID:${title}`, `SUMMARY:${title}`);

export const icsTime = (at: number) => new Date(at).toISOString().replace(/[-:]|\.\d+/g, '');

/** A half-hour meeting. */
export const meetingAt = (title: string, startAt: number, ...lines: string[]) =>
  vevent(title, `DTSTART:${icsTime(startAt)}`, 'DURATION:PT30M', ...lines);
