import { useApiQuery } from '@/ui/client';
import { Text } from '@/ui/design';

/** Shown only on a computer without a keychain. */
export function SecretsNotice() {
  const { data: location } = useApiQuery('getSecretsLocation', undefined, {
    topics: ['calendars', 'sync'],
  });
  if (location !== 'file') return null;
  return (
    <Text variant="detail" color="inkSoft">
      No system keychain was available, so passwords and secret links are kept in a file that only
      you can read.
    </Text>
  );
}
