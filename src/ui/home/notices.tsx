import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import { Linking } from 'react-native';
import { attempt, useApi, useApiQuery, type Output } from '@/ui/client';
import { Banner } from '@/ui/design';
import { TrialNotice } from '@/ui/paywall/trial-notice';

type Status = Output<'getStatus'>;

const openSettings = {
  label: 'Open settings',
  onPress: () => attempt(() => Linking.openSettings()),
};
const toCalendars = (label: string) => ({ label, onPress: () => router.navigate('/calendars') });

/** Whatever keeps reminders from coming, each with its way forward. */
export function Notices() {
  const status = useApiQuery('getStatus', undefined, { topics: ['calendars', 'reminders'] }).data;
  return (
    <>
      {status && <CalendarNotice {...status} />}
      {status && <NotificationNotice {...status} />}
      <TrialNotice />
    </>
  );
}

function CalendarNotice({ calendarPermission, canAddCalendars }: Status) {
  const api = useApi();
  const calendars = useApiQuery('listCalendars', undefined, { topics: ['calendars'] }).data;

  if (calendarPermission === 'denied' || calendarPermission === 'undetermined') {
    const allow = { label: 'Allow', onPress: () => attempt(() => api.requestCalendarPermission()) };
    return (
      <Banner
        icon={CalendarPlus}
        title="Calendar access is off"
        message="Without it, only meetings that you add yourself get a reminder."
        action={calendarPermission === 'denied' ? openSettings : allow}
      />
    );
  }
  if (!calendars) return null;

  const watched = calendars.filter(({ enabled }) => enabled);
  if (watched.length === 0 && (canAddCalendars || calendars.length > 0)) {
    return (
      <Banner
        icon={CalendarPlus}
        title={calendars.length ? 'No calendar is watched' : 'No calendar is connected'}
        message="Only meetings that you add yourself get a reminder."
        action={toCalendars(calendars.length ? 'Choose calendars' : 'Connect')}
      />
    );
  }

  const [failed, ...others] = watched.filter(({ problem }) => problem);
  if (!failed) return null;
  return (
    <Banner
      tone="danger"
      title={`${others.length ? `${others.length + 1} calendars` : `“${failed.title}”`} can’t be read`}
      message={others.length ? 'New and moved meetings may be missing.' : (failed.problem ?? '')}
      action={toCalendars('Calendars')}
    />
  );
}

function NotificationNotice({ notifications }: Status) {
  const api = useApi();
  if (!notifications) return null;
  const allow = (what: 'permission' | 'exact-alarms') => ({
    label: 'Allow',
    onPress: () => attempt(() => api.requestNotifications({ what })),
  });
  const { permission, isExact } = notifications;

  if (permission !== 'granted') {
    const actions = {
      denied: openSettings,
      undetermined: allow('permission'),
      unavailable: undefined,
    };
    return (
      <Banner
        icon={BellOff}
        title={
          permission === 'unavailable'
            ? 'This system can’t show notifications'
            : 'Notifications are off'
        }
        message="You get no reminders. Ended meetings still appear under Needs notes."
        action={actions[permission]}
      />
    );
  }
  if (isExact) return null;
  return (
    <Banner
      icon={Clock}
      title="Reminders may come late"
      message="Allow alarms and reminders, so that they come as each meeting ends."
      action={allow('exact-alarms')}
    />
  );
}
