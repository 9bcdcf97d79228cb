/** Asks for an .ics file. Only the desktop window adds calendars, so this runs only in a browser. */
export function chooseCalendarFile(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.ics,.ical,text/calendar';
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });
}
