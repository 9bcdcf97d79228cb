import { Linking, View } from 'react-native';
import type { Meeting } from '@/core/meetings/api';
import { attempt, useNow } from '@/ui/client';
import { Button, formatSpan, makeStyles, plural, space, Text } from '@/ui/design';
import { NoteEditor } from '@/ui/note/note-editor';
import { MeetingTodos } from '@/ui/todos/meeting-todos';
import { MARGIN } from './margin';
import { ReminderLine } from './reminder-line';

/** A meeting's heading, note and to-dos on the pad. Give it a key for each meeting. */
export function MeetingPage({ meeting, focusNote }: { meeting: Meeting; focusNote: boolean }) {
  const styles = useStyles();
  const { id, attendeeCount, joinUrl } = meeting;
  const details = [
    attendeeCount && plural(attendeeCount, 'attendee'),
    meeting.calendarName,
    meeting.location,
  ];
  return (
    <View style={styles.page}>
      <View style={styles.marginLine} />
      <View style={styles.header}>
        <Text variant="heading" selectable>
          {meeting.title}
        </Text>
        <Text color="inkSoft" tabular>
          {formatSpan(meeting, useNow())}
        </Text>
        {details.some(Boolean) && (
          <Text variant="detail" color="inkSoft">
            {details.filter(Boolean).join(' · ')}
          </Text>
        )}
        <ReminderLine meetingId={id} />
        {!!joinUrl && (
          <Button
            variant="plain"
            label="Join call"
            style={styles.join}
            onPress={() => attempt(() => Linking.openURL(joinUrl))}
          />
        )}
      </View>
      <NoteEditor meetingId={id} autoFocus={focusNote} />
      <MeetingTodos meetingId={id} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flexGrow: 1 },
  marginLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: MARGIN,
    width: 1,
    backgroundColor: colors.margin,
  },
  header: {
    gap: space.xs,
    paddingLeft: MARGIN + space.md,
    paddingRight: space.lg,
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  join: { alignSelf: 'flex-start', marginLeft: -space.sm },
}));
