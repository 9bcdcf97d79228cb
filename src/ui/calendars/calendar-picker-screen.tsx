import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Linking } from 'react-native';
import { messageOf } from '@/core/errors';
import { attempt, useAction, useApi, useApiQuery, type Output } from '@/ui/client';
import { Banner, Button, EmptyState, Row, Screen, Section, Sheet } from '@/ui/design';
import { AddCalendarForm } from './add-calendar-form';
import { CalendarRow } from './calendar-row';

function NoDeviceCalendars({ status }: { status: Output<'getStatus'> }) {
  const api = useApi();
  const permission = status.calendarPermission;
  if (permission === 'granted' || permission === 'unavailable') {
    const message =
      'Add an account in this device’s settings, and its calendars appear here. You can also add meetings yourself.';
    return <EmptyState icon={CalendarOff} title="No calendars" message={message} />;
  }
  return (
    <EmptyState
      icon={CalendarOff}
      title="No access to your calendars"
      message="The app reads them to know when a meeting ends. Without access, you can still add meetings yourself."
      action={
        permission === 'denied'
          ? { label: 'Open settings', onPress: () => attempt(() => Linking.openSettings()) }
          : { label: 'Allow access', onPress: () => attempt(() => api.requestCalendarPermission()) }
      }
    />
  );
}

export function CalendarPickerScreen() {
  const api = useApi();
  const { data: status } = useApiQuery('getStatus');
  const {
    data: calendars,
    error,
    refetch,
  } = useApiQuery('listCalendars', undefined, {
    topics: ['calendars'],
  });
  const [changed, setChanged] = useState<Record<string, boolean>>({});
  const [isAdding, setAdding] = useState(false);

  const save = useAction(async () => {
    await api.watchCalendars({ enabled: changed });
    router.dismissTo('/');
  });

  const isLoaded = !!calendars && !!status;
  const hasCalendars = isLoaded && calendars.length > 0 && status.calendarPermission === 'granted';
  const isFirstToAdd = isLoaded && !hasCalendars && status.canAddCalendars;
  return (
    <Screen
      title="Calendars"
      back
      padded={isFirstToAdd}
      footer={
        isLoaded &&
        !isFirstToAdd && (
          <Button variant="primary" label="Save" busy={save.busy} onPress={() => save.run()} />
        )
      }
    >
      {error && (
        <Banner
          tone="danger"
          message={messageOf(error)}
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {isFirstToAdd && <AddCalendarForm onAdded={() => setAdding(false)} />}
      {isLoaded && !hasCalendars && !isFirstToAdd && <NoDeviceCalendars status={status} />}
      {hasCalendars && (
        <Section footer="You get a reminder after each meeting in the calendars that are on.">
          {calendars.map((calendar) => (
            <CalendarRow
              key={calendar.id}
              calendar={calendar}
              isWatched={changed[calendar.id] ?? calendar.enabled}
              onChange={(isWatched) => setChanged({ ...changed, [calendar.id]: isWatched })}
            />
          ))}
          {status.canAddCalendars && (
            <Row icon={Plus} tone="action" label="Add a calendar" onPress={() => setAdding(true)} />
          )}
        </Section>
      )}
      <Sheet title="Add a calendar" visible={isAdding} onClose={() => setAdding(false)}>
        <AddCalendarForm onAdded={() => setAdding(false)} />
      </Sheet>
    </Screen>
  );
}
