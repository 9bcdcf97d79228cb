import type { SkipReason } from '@/core/reminders/plan';
import { useApiQuery, useNow } from '@/ui/client';
import { formatDayAndTime, Text } from '@/ui/design';

const REASONS: Record<SkipReason, string> = {
  cancelled: 'it is no longer in a watched calendar',
  'nothing-to-note': 'there is nothing to note',
  muted: 'it is muted',
  weekend: 'weekends are quiet',
  solo: 'it has no other attendees',
  late: 'it had already ended',
  written: 'you have already written in it',
};

export function ReminderLine({ meetingId }: { meetingId: string }) {
  const { data } = useApiQuery('getReminder', { meetingId });
  const now = useNow();
  const line = data?.fireAt
    ? `Reminder${data.state === 'sent' ? ' sent' : ''}: ${formatDayAndTime(data.fireAt, now)}`
    : data?.reason && `No reminder: ${REASONS[data.reason]}`;
  return (
    <Text variant="detail" color="inkSoft">
      {line || ' '}
    </Text>
  );
}
