import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { StyleSheet, View } from 'react-native';
import { AddCalendarForm } from '@/ui/calendars/add-calendar-form';
import { useAction, useApi, useApiQuery, useCanWrite } from '@/ui/client';
import { Banner, Button, radius, Section, showDone, space } from '@/ui/design';
import { StartAtLoginRow } from '@/ui/login-item/start-at-login-row';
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
        <Button
          variant="plain"
          label={connected.length ? 'Continue' : 'Skip for now'}
          onPress={onDone}
        />
      }
    >
      {canWrite && (
        <View style={styles.sample}>
          <Banner
            icon={Timer}
            title="Or see a reminder first"
            message="A sample meeting ends in a minute."
            action={{ label: 'Try the sample', onPress: () => trySample.busy || trySample.run() }}
          />
        </View>
      )}
      <AddCalendarForm onAdded={() => void finishAdding.run()} />
      <View style={styles.rows}>
        <Section>
          <StartAtLoginRow />
        </Section>
      </View>
    </StepPage>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -space.lg, marginTop: -space.lg },
  sample: { overflow: 'hidden', marginBottom: space.md, borderRadius: radius.control },
});
