import type { Permission } from '../ports';
import type { Instant } from '../time';

export interface PlannedNotification {
  /** Differs whenever the meetings or the time do. */
  id: string;
  /** `reminder` is for one meeting and `group` for several; only these two offer actions. */
  kind: 'reminder' | 'group' | 'brief' | 'due';
  fireAt: Instant;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  meetingIds: string[];
}

export interface NotifierStatus {
  permission: Permission;
  /** False while Android withholds exact alarms, so that reminders may come late. */
  isExact: boolean;
}

export interface Notifier {
  /**
   * True where the system shows scheduled notifications even if the app is not running. Otherwise
   * the host calls `Core.reconcileReminders` when one is due, and the core answers with `show`.
   */
  readonly systemDelivers: boolean;
  status(): Promise<NotifierStatus>;
  request(what: 'permission' | 'exact-alarms'): Promise<void>;
  /** Makes the future notifications equal to this list, which is sorted and at most 50 long. */
  schedule(wanted: PlannedNotification[]): Promise<void>;
  /** Shows one now. Throws if it cannot, and the core then tries again later. */
  show(notification: PlannedNotification): Promise<void>;
  /** Takes shown notifications off the screen. Unknown ids are ignored. */
  withdraw(ids: string[]): Promise<void>;
}
