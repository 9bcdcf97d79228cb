import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { EmptyState, Screen } from '@/ui/design';
import { openTab } from './tabs';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon={FileQuestionMark}
        title="There is no such page"
        action={{ label: 'Go to Meetings', onPress: () => openTab('/') }}
      />
    </Screen>
  );
}
