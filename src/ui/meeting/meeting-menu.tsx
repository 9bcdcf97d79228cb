import { router } from 'expo-router';
import type { Meeting } from '@/core/meetings/api';
import { attempt, useApi } from '@/ui/client';
import { confirm, goBack, Menu, showUndo } from '@/ui/design';

export function MeetingMenu({ meeting }: { meeting: Meeting }) {
  const api = useApi();
  const { id, mutes, nothingToNote } = meeting;
  const item = (label: string, work: () => Promise<unknown>) => ({
    label,
    onPress: () => void attempt(work),
  });

  async function remove() {
    const isSure = await confirm({
      title: 'Delete this entry?',
      message: 'Its note and to-dos are deleted with it. Your calendar is not changed.',
      confirmLabel: 'Delete',
      danger: true,
    });
    if (!isSure) return;
    await api.deleteMeeting({ id });
    goBack();
    showUndo('Entry deleted', () => void attempt(() => api.restoreMeeting({ id })));
  }

  return (
    <Menu
      label="More for this meeting"
      items={[
        meeting.source === 'manual' && {
          label: 'Edit title and time',
          onPress: () => router.push({ pathname: '/add-meeting', params: { id } }),
        },
        item(nothingToNote ? 'Needs notes after all' : 'Nothing to note', () =>
          api.setNothingToNote({ meetingIds: [id], value: !nothingToNote }),
        ),
        ...(mutes.length
          ? [item('Unmute', () => Promise.all(mutes.map((mute) => api.unmute({ id: mute.id }))))]
          : [
              !!meeting.seriesKey &&
                item('Mute this series', () => api.mute({ meetingId: id, by: 'series' })),
              item('Mute this title', () => api.mute({ meetingId: id, by: 'title' })),
            ]),
        { ...item('Delete entry', remove), danger: true },
      ]}
    />
  );
}
