import { LegendList } from '@legendapp/list/react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useApiQuery, useOpenMeeting } from '@/ui/client';
import { Banner, Chip, EmptyState, Screen } from '@/ui/design';
import { TodoRow } from './todo-row';

const PAGE = 100;

export function TodosScreen() {
  const open = useOpenMeeting();
  const [done, setDone] = useState(false);
  const [limit, setLimit] = useState(PAGE);
  const { data, error } = useApiQuery(
    'listTodos',
    { done, limit },
    { keepPrevious: true, topics: ['todos', 'meetings'] },
  );
  return (
    <Screen
      title="To-dos"
      scroll={false}
      actions={<Chip label="Completed" selected={done} onPress={() => setDone(!done)} />}
    >
      {error && <Banner tone="danger" message={error.message} />}
      {data?.length === 0 ? (
        <EmptyState
          icon={ListChecks}
          message={done ? 'Nothing is completed yet.' : 'No open to-dos. Add them in a meeting.'}
        />
      ) : (
        <LegendList
          data={data ?? []}
          extraData={open}
          keyExtractor={({ id }) => id}
          recycleItems={false}
          estimatedItemSize={56}
          maintainVisibleContentPosition={false}
          style={{ flex: 1 }}
          onEndReached={() => data?.length === limit && setLimit(2 * limit)}
          renderItem={({ item }) => (
            <TodoRow
              todo={item}
              meetingTitle={item.meetingTitle}
              onPress={() => open(item.meetingId)}
            />
          )}
        />
      )}
    </Screen>
  );
}
