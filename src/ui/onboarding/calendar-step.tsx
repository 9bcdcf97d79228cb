import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { AddCalendarForm } from '@/ui/calendars/add-calendar-form';
import { useAction, useApi, useApiQuery, useCanWrite } from '@/ui/client';
import { Button, showDone } from '@/ui/design';
import { StepPage, type StepProps } from './step';

/** The desktop's second step: a calendar of the user's own, or a reminder to try in a minute. */
export function CalendarStep({ onBack, onDone }: StepProps) {
  const api = useApi();
  const canWrite = useCanWrite();
  const connected = useApiQuery('listCalendars').data?.map(({ title }) => title) ?? [];

  const trySample = useAction(async () => {
    await api.addSampleMeeting();
    showDone('The sample meeting ends in a minute. Click its reminder when it comes.');
    onDone();
  });
  const finishAdding = useAction(async () => {
    const calendars = await api.listCalendars();
    onDone();
    if (calendars.length > 1) router.push('/calendars?onboarding=1');
  });

  return (
    <StepPage
      title="Connect your calendar"
      lead={
        connected.length
          ? `Already connected: ${connected.join(', ')}. Add another, or continue.`
          : 'It is only read, and never changed.'
      }
      back={onBack}
      actions={
        <>
          {canWrite && (
            <Button
              icon={Timer}
              label="Try a sample meeting that ends in a minute"
              busy={trySample.busy}
              onPress={trySample.run}
            />
          )}
          <Button
            variant="plain"
            label={connected.length ? 'Continue' : 'Skip for now'}
            onPress={onDone}
          />
        </>
      }
    >
      <AddCalendarForm onAdded={() => void finishAdding.run()} />
    </StepPage>
  );
}
