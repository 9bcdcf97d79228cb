import { router } from 'expo-router';
import type { Settings } from '@/core/settings/rules';
import { useApiQuery } from '@/ui/client';
import { formatClock, Row, Section, SwitchRow, Text } from '@/ui/design';
import { DelayRow } from './delay-row';
import { Stepper } from './stepper';

interface ReminderSectionsProps {
  settings: Settings;
  change(changes: Partial<Settings>): void;
}

export function ReminderSections({ settings, change }: ReminderSectionsProps) {
  const calendars = useApiQuery('listCalendars').data ?? [];
  const muted = useApiQuery('listMutes').data?.length;
  const watched = calendars.filter(({ enabled }) => enabled).length;
  const hour = settings.morningReminderHour;
  return (
    <>
      <Section title="Reminders">
        <Row
          label="Watched calendars"
          value={calendars.length ? `${watched} of ${calendars.length}` : 'None'}
          onPress={() => router.push('/calendars')}
        />
        <DelayRow
          value={settings.reminderDelayMin}
          onChange={(reminderDelayMin) => change({ reminderDelayMin })}
        />
        <SwitchRow
          label="Hold until a gap"
          detail="One reminder after a run of back-to-back meetings"
          value={settings.holdUntilGap}
          onChange={(holdUntilGap) => change({ holdUntilGap })}
        />
        <SwitchRow
          label="Quiet weekends"
          value={settings.skipWeekends}
          onChange={(skipWeekends) => change({ skipWeekends })}
        />
        <SwitchRow
          label="Skip meetings with no other attendees"
          value={settings.skipSolo}
          onChange={(skipSolo) => change({ skipSolo })}
        />
        <Row
          label="Muted meetings"
          value={muted ? String(muted) : 'None'}
          onPress={() => router.push('/settings/muted')}
        />
      </Section>
      <Section title="Follow-through">
        <SwitchRow
          label="Brief before a meeting"
          detail="Five minutes ahead, if earlier to-dos are open"
          value={settings.briefBeforeMeetings}
          onChange={(briefBeforeMeetings) => change({ briefBeforeMeetings })}
        />
        <SwitchRow
          label="Morning reminder"
          detail="On days when to-dos are due"
          value={settings.morningReminder}
          onChange={(morningReminder) => change({ morningReminder })}
        />
        {settings.morningReminder && (
          <Row
            label="Time"
            trailing={
              <Stepper
                name="morning reminder"
                value={hour}
                max={23}
                onChange={(morningReminderHour) => change({ morningReminderHour })}
              >
                <Text tabular aria-live="polite">
                  {formatClock(`${String(hour).padStart(2, '0')}:00`)}
                </Text>
              </Stepper>
            }
          />
        )}
      </Section>
    </>
  );
}
