import { useLocalSearchParams } from 'expo-router';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import { useEffect } from 'react';
import { attempt, openPaywall, useApi, useApiQuery, useCanWrite } from '@/ui/client';
import { EmptyState, Screen } from '@/ui/design';
import { MeetingMenu } from './meeting-menu';
import { MeetingPage } from './meeting-page';

export function MeetingScreen() {
  const { id, focus } = useLocalSearchParams<{ id: string; focus?: string }>();
  const [api, canWrite] = [useApi(), useCanWrite()];
  const { data: meeting, error } = useApiQuery('getMeeting', { id });
  const wantsNote = focus === 'note';
  useEffect(() => {
    if (wantsNote && !canWrite) openPaywall();
  }, [wantsNote, canWrite]);

  if (meeting?.deletedAt === null) {
    return (
      <Screen back background="paper" actions={<MeetingMenu meeting={meeting} />}>
        <MeetingPage key={id} meeting={meeting} focusNote={wantsNote && canWrite} />
      </Screen>
    );
  }
  const restore = { label: 'Restore', onPress: () => attempt(() => api.restoreMeeting({ id })) };
  return (
    <Screen back background="paper">
      {(meeting !== undefined || error) && (
        <EmptyState
          icon={NotepadText}
          message={error?.message ?? 'This meeting was deleted.'}
          action={meeting ? restore : undefined}
        />
      )}
    </Screen>
  );
}
