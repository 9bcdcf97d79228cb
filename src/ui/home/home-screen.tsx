import { router, useGlobalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';
import { useAddMeeting } from '@/ui/add-meeting/use-add-meeting';
import { EmptyState, IconButton, Screen } from '@/ui/design';
import type { SectionName } from './lines';
import { MeetingList } from './meeting-list';
import { Notices } from './notices';
import { SearchBar } from './search-bar';
import { clearSearch } from './search-state';
import { useLines } from './use-lines';

export function HomeScreen() {
  const addMeeting = useAddMeeting();
  const [expanded, setExpanded] = useState<SectionName[]>([]);
  const { lines, isSearching, listKey, error, retry, loadMore } = useLines(expanded);

  // A grouped reminder leads here. It shows all of Needs notes, whatever the list showed before.
  const isAtLink = useGlobalSearchParams().section === 'needs-notes';
  const [link, setLink] = useState({ isAtLink: false, visits: 0 });
  if (isAtLink !== link.isAtLink) {
    setLink({ isAtLink, visits: link.visits + Number(isAtLink) });
    if (isAtLink) setExpanded(['Needs notes']);
  }
  useEffect(() => {
    if (!isAtLink) return;
    clearSearch();
    router.setParams({ section: undefined });
  }, [isAtLink]);

  const toggle = (section: SectionName) =>
    setExpanded((names) =>
      names.includes(section) ? names.filter((name) => name !== section) : [...names, section],
    );

  function renderEmpty() {
    if (!lines) {
      const action = { label: 'Try again', onPress: retry };
      return error && <EmptyState icon={TriangleAlert} message={error.message} action={action} />;
    }
    return isSearching ? (
      <EmptyState
        icon={SearchX}
        title="No meetings match"
        message="Search looks in titles, notes, to-dos and attendees."
        action={{ label: 'Show all meetings', onPress: clearSearch }}
      />
    ) : (
      <EmptyState
        icon={CalendarDays}
        message="No meetings yet — your ended meetings will appear here"
        action={{ label: 'Add meeting', onPress: addMeeting }}
      />
    );
  }

  const notices = isSearching ? null : <Notices />;
  return (
    <Screen
      title="Meetings"
      scroll={false}
      actions={<IconButton icon={Plus} label="Add meeting" onPress={addMeeting} />}
    >
      <SearchBar />
      {lines?.length ? (
        <MeetingList
          key={`${listKey} ${link.visits}`}
          lines={lines}
          header={notices}
          onToggle={toggle}
          onEndReached={loadMore}
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ flexGrow: 1 }}>
          {notices}
          {renderEmpty()}
        </ScrollView>
      )}
    </Screen>
  );
}
