/**
 * JavaScript for Automation, run by `osascript`. Without arguments it lists the calendars; given a
 * calendar's id and two instants, its events. Written from EventKit's documentation, and never run.
 */
export const EVENTKIT_SCRIPT = `
ObjC.import('EventKit');
ObjC.import('AppKit');

const EVENTS = 0, NOT_DETERMINED = 0, FULL_ACCESS = 3;
const isNil = (object) => !object || object.isNil();
const text = (string) => (isNil(string) ? null : ObjC.unwrap(string));
const items = (array) => (isNil(array) ? [] : ObjC.unwrap(array));
const link = (url) => (isNil(url) ? null : text(url.absoluteString));
const instant = (date) => (isNil(date) ? null : Math.round(date.timeIntervalSince1970 * 1000));
const date = (at) => $.NSDate.dateWithTimeIntervalSince1970(Number(at) / 1000);
const status = () => Number($.EKEventStore.authorizationStatusForEntityType(EVENTS));

function hasAccess() {
  if (status() !== NOT_DETERMINED) return status() === FULL_ACCESS;
  const store = $.EKEventStore.alloc.init;
  let granted = null;
  const answer = (isGranted) => { granted = Boolean(isGranted); };
  if (store.respondsToSelector('requestFullAccessToEventsWithCompletion:')) {
    store.requestFullAccessToEventsWithCompletion(answer);
  } else {
    store.requestAccessToEntityTypeCompletion(EVENTS, answer);
  }
  for (let waited = 0; granted === null && waited < 120; waited += 0.25) {
    $.NSRunLoop.currentRunLoop.runUntilDate($.NSDate.dateWithTimeIntervalSinceNow(0.25));
  }
  return granted === true;
}

function colorOf(calendar) {
  if (isNil(calendar.color)) return null;
  const color = calendar.color.colorUsingColorSpace($.NSColorSpace.sRGBColorSpace);
  if (isNil(color)) return null;
  const parts = [color.redComponent, color.greenComponent, color.blueComponent];
  return '#' + parts.map((part) => Math.round(part * 255).toString(16).padStart(2, '0')).join('');
}

const describeCalendar = (calendar) => ({
  id: text(calendar.calendarIdentifier),
  title: text(calendar.title),
  color: colorOf(calendar),
  account: isNil(calendar.source) ? null : text(calendar.source.title),
  type: Number(calendar.type),
});

const describePerson = (person) => ({
  name: text(person.name),
  url: link(person.URL),
  isMe: Boolean(person.isCurrentUser),
  status: Number(person.participantStatus),
  type: Number(person.participantType),
});

const describeEvent = (event) => ({
  id: text(event.calendarItemIdentifier),
  externalId: text(event.calendarItemExternalIdentifier),
  title: text(event.title),
  startAt: instant(event.startDate),
  endAt: instant(event.endDate),
  occurrenceAt: instant(event.occurrenceDate),
  repeats: Boolean(event.hasRecurrenceRules),
  isDetached: Boolean(event.isDetached),
  isAllDay: Boolean(event.isAllDay),
  status: Number(event.status),
  location: text(event.location),
  url: link(event.URL),
  notes: text(event.notes),
  people: [...(isNil(event.organizer) ? [] : [event.organizer]), ...items(event.attendees)].map(describePerson),
});

function run([id, from, to]) {
  if (!hasAccess()) return JSON.stringify({ problem: 'denied' });
  const store = $.EKEventStore.alloc.init;
  const calendars = items(store.calendarsForEntityType(EVENTS));
  if (!id) return JSON.stringify({ items: calendars.map(describeCalendar) });
  const calendar = calendars.find((each) => text(each.calendarIdentifier) === id);
  if (!calendar) return JSON.stringify({ problem: 'missing' });
  const only = $.NSArray.arrayWithObject(calendar);
  const range = store.predicateForEventsWithStartDateEndDateCalendars(date(from), date(to), only);
  return JSON.stringify({ items: items(store.eventsMatchingPredicate(range)).map(describeEvent) });
}
`;
