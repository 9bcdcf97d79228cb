import type { MeetingSummary } from '@/core/meetings/summary';
import { attempt, useApi } from '@/ui/client';
import { plural, showUndo } from '@/ui/design';

/** Takes meetings off Needs notes, with Undo. */
export function useNothingToNote(): (meetings: MeetingSummary[]) => void {
  const api = useApi();
  return (meetings) => {
    const meetingIds = meetings.map(({ id }) => id);
    const what =
      meetings.length > 1 ? plural(meetings.length, 'meeting') : `“${meetings[0]?.title}”`;
    void attempt(async () => {
      await api.setNothingToNote({ meetingIds, value: true });
      showUndo(`Nothing to note in ${what}`, () =>
        api.setNothingToNote({ meetingIds, value: false }),
      );
    });
  };
}
