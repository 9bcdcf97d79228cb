import { router } from 'expo-router';
import NotepadText from 'lucide-react-native/icons/notepad-text';
import { useApiQuery } from '@/ui/client';
import { Button, EmptyState, plural, Screen, shortcutLabel } from '@/ui/design';
import { showShortcuts } from './shortcuts';

/** What lies beside the list while no meeting is open. */
export function BlankPage({ message }: { message: string }) {
  const waiting = useApiQuery('getHome').data?.needsNotes.length;
  return (
    <Screen>
      <EmptyState icon={NotepadText} message={message}>
        {!!waiting && (
          <Button
            variant="primary"
            label={`Write up ${plural(waiting, 'meeting')}`}
            onPress={() => router.push('/catch-up')}
          />
        )}
        {!!shortcutLabel('?') && (
          <Button variant="plain" label="Keyboard shortcuts" onPress={showShortcuts} />
        )}
      </EmptyState>
    </Screen>
  );
}
