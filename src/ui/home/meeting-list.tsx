import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { usePathname } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCanWrite, useOpenMeeting, useOpenMeetingId } from '@/ui/client';
import { Button, IconButton, space, useShortcut } from '@/ui/design';
import { KEYS } from '@/ui/shell/keys';
import type { Line, SectionName } from './lines';
import { MeetingRow } from './meeting-row';
import { SectionHeading } from './section-heading';
import { useNothingToNote } from './use-nothing-to-note';

interface MeetingListProps {
  lines: Line[];
  header: ReactElement | null;
  onToggle(section: SectionName): void;
  onEndReached(): void;
}

export function MeetingList({ lines, header, onToggle, onEndReached }: MeetingListProps) {
  const insets = useSafeAreaInsets();
  const list = useRef<LegendListRef>(null);
  const openId = useOpenMeetingId();
  const open = useOpenMeeting();
  const canWrite = useCanWrite();
  const dismiss = useNothingToNote();

  function step(by: 1 | -1) {
    const meetings = lines.filter((line) => line.type === 'meeting');
    const next = meetings[Math.max(0, meetings.findIndex(({ key }) => key === openId) + by)];
    if (!next) return;
    open(next.key);
    void list.current?.scrollIndexIntoView({ index: lines.indexOf(next), animated: false });
  }
  const enabled = usePathname() === '/' || !!openId;
  useShortcut(KEYS.next, () => step(1), { enabled });
  useShortcut(KEYS.previous, () => step(-1), { enabled });

  function renderLine({ item: line }: { item: Line }) {
    if (line.type === 'heading') {
      return <SectionHeading section={line.section} meetings={line.meetings} />;
    }
    if (line.type === 'more') {
      const label = line.hidden ? `Show ${line.hidden} more` : 'Show fewer';
      return <Button variant="plain" label={label} onPress={() => onToggle(line.section)} />;
    }
    const { meeting, section } = line;
    const needsNotes = section === 'Needs notes';
    return (
      <MeetingRow
        meeting={meeting}
        selected={meeting.id === openId}
        showDate={section !== 'Today'}
        onPress={() => open(meeting.id, needsNotes && canWrite ? { focus: 'note' } : undefined)}
        trailing={
          needsNotes && (
            <IconButton
              icon={X}
              label={`Nothing to note in ${meeting.title}`}
              tooltip="Nothing to note"
              color="inkSoft"
              onPress={() => dismiss([meeting])}
            />
          )
        }
      />
    );
  }

  return (
    <LegendList
      ref={list}
      data={lines}
      extraData={renderLine}
      renderItem={renderLine}
      keyExtractor={(line) => line.key}
      getItemType={(line) => line.type}
      estimatedItemSize={61}
      recycleItems={false}
      maintainVisibleContentPosition={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      ListHeaderComponent={header}
      style={styles.list}
      contentContainerStyle={{ paddingBottom: insets.bottom + space.xl }}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
