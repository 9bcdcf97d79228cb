import type { NotificationContent, NotificationContentInput } from 'expo-notifications';
import * as v from 'valibot';
import type { PlannedNotification } from '@/core/reminders/port';

/** The system keeps this across updates of the app, so fields may only be added. */
const Payload = v.object({
  path: v.pipe(v.string(), v.regex(/^\/(?!\/)/)),
  meetingIds: v.array(v.string()),
  /** iOS reads a date back as a countdown, so the time is kept here. */
  fireAt: v.number(),
});

export const contentOf = (planned: PlannedNotification): NotificationContentInput => ({
  title: planned.title,
  body: planned.body,
  sound: true,
  categoryIdentifier: planned.kind,
  data: v.parse(Payload, planned),
});

/** Null for anything that this app did not schedule. */
export function payloadOf(content: NotificationContent): v.InferOutput<typeof Payload> | null {
  const result = content.data
    ? v.safeParse(Payload, content.data)
    : // Android hands a background task the data still as JSON.
      v.safeParse(v.pipe(v.string(), v.parseJson(), Payload), Reflect.get(content, 'dataString'));
  return result.success ? result.output : null;
}
