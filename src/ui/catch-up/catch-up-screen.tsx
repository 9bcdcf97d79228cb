import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { attempt, useApi, useApiQuery, useCanWrite } from '@/ui/client';
import { Button, EmptyState, goBack, Screen, useShortcut } from '@/ui/design';
import { MeetingPage } from '@/ui/meeting/meeting-page';

export function CatchUpScreen() {
  const { data } = useApiQuery('getHome');
  return data && <Steps waiting={data.needsNotes.map(({ id }) => id)} />;
}

function Steps({ waiting }: { waiting: string[] }) {
  const [api, canWrite] = [useApi(), useCanWrite()];
  // Fixed at the start, since a meeting leaves Needs notes with its first word.
  const [ids] = useState(waiting);
  const [step, setStep] = useState(0);
  const id = ids[step] ?? '';
  const { data: meeting } = useApiQuery('getMeeting', { id }, { enabled: !!id });
  const next = () => setStep(step + 1);
  useShortcut('mod+Enter', next);

  if (!id) {
    return (
      <Screen back title="Catch up">
        <EmptyState
          icon={CircleCheck}
          title="That was the last one"
          action={{ label: 'Done', onPress: goBack }}
        />
      </Screen>
    );
  }
  const dismiss = () =>
    attempt(() => api.setNothingToNote({ meetingIds: [id], value: true }).then(next));
  return (
    <Screen
      back
      background="paper"
      title={`${step + 1} of ${ids.length}`}
      actions={<Button variant="plain" label="Nothing to note" onPress={dismiss} />}
      footer={<Button variant="primary" label="Next" onPress={next} />}
    >
      {meeting && <MeetingPage key={id} meeting={meeting} focusNote={canWrite} />}
    </Screen>
  );
}
