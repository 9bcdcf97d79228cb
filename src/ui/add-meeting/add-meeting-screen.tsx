import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useApi, useApiQuery, useNow } from '@/ui/client';
import { EmptyState, goBack, Screen } from '@/ui/design';
import { draftOf, newDraft } from './draft';
import { MeetingForm } from './meeting-form';

/** Adds a meeting, or with `?id=` changes one that was added here. */
export function AddMeetingScreen() {
  const api = useApi();
  const now = useNow();
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { data: meeting, isPending } = useApiQuery('getMeeting', { id }, { enabled: !!id });

  if (!id) {
    return (
      <MeetingForm
        key="new"
        title="Add meeting"
        initial={newDraft(now)}
        save={async (values) => (await api.addMeeting(values)).id}
        onSaved={(added) => router.replace(`/meeting/${added}`)}
      />
    );
  }
  if (!meeting) {
    return (
      <Screen title="Edit meeting" back>
        {!isPending && <EmptyState icon={CalendarX} message="This meeting can’t be found." />}
      </Screen>
    );
  }
  return (
    <MeetingForm
      key={id}
      title="Edit meeting"
      initial={draftOf(meeting)}
      save={(values) => api.editMeeting({ id, meeting: values }).then(() => id)}
      onSaved={goBack}
    />
  );
}
