import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { messageOf } from '@/core/errors';
import { EmptyState, Screen } from '@/ui/design';

interface FailureScreenProps {
  title?: string;
  error: unknown;
  retry(): unknown;
}

export function FailureScreen({
  title = 'Something went wrong',
  error,
  retry,
}: FailureScreenProps) {
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        title={title}
        message={messageOf(error)}
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
