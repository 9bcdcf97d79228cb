import { useAction, useApi } from '@/ui/client';
import { confirm, Row, showDone } from '@/ui/design';
import { clearSearch } from '@/ui/home/search-state';
import { openTab } from '@/ui/shell/tabs';

export function DeleteAllRow() {
  const api = useApi();
  const erase = useAction(async () => {
    const isSure = await confirm({
      title: 'Delete all data?',
      message:
        'Every note, to-do, attachment and setting on this device is erased for good. Your calendar itself is not changed.',
      confirmLabel: 'Delete everything',
      danger: true,
    });
    if (!isSure) return;
    await api.deleteAllData();
    clearSearch();
    showDone('All data deleted');
    openTab('/');
  });
  return <Row tone="danger" label="Delete all data" onPress={() => erase.busy || erase.run()} />;
}
