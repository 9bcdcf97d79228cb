import { PermissionsAndroid } from 'react-native';
import { isIos, perTest, standIn, systemPermission } from './native';

export const MY_ADDRESS = 'me@example.com';

let lastId = 0;
const newId = () => (isIos ? `8F14E45F-${(lastId += 1)}` : String((lastId += 1)));
const iso = (instant) => new Date(instant).toISOString();

/**
 * One event or series, changed as a user would change it in the system's calendar app. Occurrences
 * count from 0. An attendee is `{ name, email, status?, isRoom? }`.
 */
class Series {
  id = newId();
  /** Occurrences edited by themselves. */
  exceptions = new Map();

  constructor(details) {
    const defaults = { count: 1, every: 0, attendees: [], calendar: calendar.calendars[0] };
    Object.assign(this, defaults, details);
  }
  change(details) {
    Object.assign(this, details);
  }
  shift(by) {
    this.change({ startAt: this.startAt + by, endAt: this.endAt + by });
  }
  /** With `ownId`, iOS reports the detached occurrence under a new id, as Android always does. */
  changeOne(index, { ownId = !isIos, ...details }) {
    const before = this.exceptions.get(index) ?? { id: ownId ? newId() : this.id };
    this.exceptions.set(index, { ...before, ...details });
  }
  shiftOne(index, by, options = {}) {
    const { startAt, endAt } = this.occurrences()[index];
    this.changeOne(index, { startAt: startAt + by, endAt: endAt + by, ...options });
  }
  /** "This and following": ends this series and returns the one that takes over. */
  splitAt(index) {
    const { id, exceptions, startAt, endAt, count, ...shared } = this;
    const offset = index * this.every;
    this.count = index;
    return calendar.add({
      ...shared,
      startAt: startAt + offset,
      endAt: endAt + offset,
      count: count - index,
    });
  }
  remove() {
    calendar.events = calendar.events.filter((event) => event !== this);
  }
  occurrences() {
    return Array.from({ length: this.count }, (_, index) => ({
      ...this,
      seriesId: this.id,
      originalStartAt: this.startAt + index * this.every,
      startAt: this.startAt + index * this.every,
      endAt: this.endAt + index * this.every,
      isException: this.exceptions.has(index),
      ...this.exceptions.get(index),
    }));
  }
}

const newCalendar = (title, details) => ({
  id: newId(),
  title,
  color: '#1F4BB0',
  owner: MY_ADDRESS,
  isVisible: true,
  ...details,
});

export const calendar = perTest(() => ({
  permission: systemPermission(),
  calendars: [newCalendar('Work')],
  events: [],
  addCalendar(title, details) {
    this.calendars.push(newCalendar(title, details));
    return this.calendars.at(-1);
  },
  /** `{ title, startAt, endAt, attendees?, every?, count?, calendar?, allDay?, location?, notes? }` */
  add(details) {
    this.events.push(new Series(details));
    return this.events.at(-1);
  },
  /** What signing out of an account and in again does. */
  replaceAllIds() {
    for (const item of [...this.calendars, ...this.events]) item.id = newId();
  },
}));

function needPermission() {
  if (!calendar.permission.isGranted) throw new Error('CALENDAR permission is required');
}

const participant = ({ name, email, status = 'accepted', isRoom }) =>
  isIos
    ? {
        name: name ?? email,
        url: `mailto:${email}`,
        status,
        type: isRoom ? 'room' : 'person',
        isCurrentUser: email === MY_ADDRESS,
      }
    : { name: name ?? '', email, status, type: isRoom ? 'resource' : 'required' };

class ExpoCalendarEvent {
  constructor(event) {
    Object.assign(this, {
      id: event.id,
      calendarId: event.calendar.id,
      title: event.title ?? null,
      location: event.location ?? null,
      notes: event.notes ?? null,
      startDate: iso(event.startAt),
      endDate: iso(event.endAt),
      allDay: event.allDay ?? false,
      recurrenceRule: event.every && !event.isException ? { frequency: 'weekly' } : null,
      invited: event.attendees,
    });
    Object.assign(
      this,
      isIos
        ? {
            // Also set on an event that does not repeat, where it follows the start.
            originalStartDate: iso(event.originalStartAt),
            isDetached: event.isException,
            status: event.isCancelled ? 'cancelled' : 'none',
            organizer: event.organiser ? participant(event.organiser) : null,
          }
        : {
            originalId: event.isException ? event.seriesId : null,
            instanceId: Number(newId()),
            status: event.isCancelled ? 'canceled' : 'confirmed',
            organizerEmail: event.organiser?.email ?? event.calendar.owner,
          },
    );
  }
  async getAttendees() {
    needPermission();
    if (this.invited instanceof Error) throw this.invited;
    return this.invited.map(participant);
  }
}

class ExpoCalendar {
  constructor({ id, title, color, owner, isVisible }) {
    const accessLevel = owner === MY_ADDRESS ? 'owner' : 'read';
    Object.assign(this, { id, title, color, source: { name: isIos ? 'iCloud' : MY_ADDRESS } });
    if (!isIos)
      Object.assign(this, { ownerAccount: owner, accessLevel, isVisible, isSynced: true });
  }
  async listEvents(from, to) {
    needPermission();
    return calendar.events
      .flatMap((series) => series.occurrences())
      .filter((event) => event.calendar.id === this.id && (isIos || event.calendar.isVisible))
      .filter((event) => event.endAt >= Date.parse(from) && event.startAt <= Date.parse(to))
      .sort((a, b) => a.startAt - b.startAt)
      .map((event) => new ExpoCalendarEvent(event));
  }
}

/** On Android these calls need WRITE_CALENDAR as well, which the manifest leaves out. */
const readAndWrite = () =>
  isIos ? calendar.permission.response() : { status: 'denied', granted: false, canAskAgain: false };

standIn('CalendarNext', {
  ExpoCalendar,
  ExpoCalendarEvent,
  ExpoCalendarAttendee: class {},
  ExpoCalendarReminder: class {},
  async getCalendars(type) {
    needPermission();
    if (isIos && type !== 'event') throw new Error('REMINDERS permission is required');
    return calendar.calendars.map((details) => new ExpoCalendar(details));
  },
  getCalendarPermissions: async () => readAndWrite(),
  async requestCalendarPermissions() {
    calendar.permission.ask();
    return readAndWrite();
  },
});
standIn('ExpoCalendar', {});

const READ = 'android.permission.READ_CALENDAR';

PermissionsAndroid.check = async (name) => !isIos && name === READ && calendar.permission.isGranted;
PermissionsAndroid.request = async (name) => {
  if (isIos || name !== READ) return 'never_ask_again';
  calendar.permission.ask();
  if (calendar.permission.isGranted) return 'granted';
  return calendar.permission.canAsk ? 'denied' : 'never_ask_again';
};
