import type { Home } from '@/core/meetings/home';
import type { MeetingSummary } from '@/core/meetings/summary';

export type SectionName = 'Needs notes' | 'Today' | 'Upcoming' | 'Earlier' | 'Results';

/** One line of the meetings list. */
export type Line = { key: string; section: SectionName } & (
  | { type: 'heading'; meetings: MeetingSummary[] }
  | { type: 'meeting'; meeting: MeetingSummary }
  | { type: 'more'; hidden: number }
);

/** These sections start short, so that a full fortnight does not bury the ones below. */
const SHORT_LENGTHS: Partial<Record<SectionName, number>> = { 'Needs notes': 5, Upcoming: 3 };

export function sectionLines(
  section: SectionName,
  meetings: MeetingSummary[],
  isExpanded = false,
): Line[] {
  if (meetings.length === 0) return [];
  const short = SHORT_LENGTHS[section] ?? Infinity;
  // Hiding a single row behind another row would save nothing.
  const canShorten = meetings.length > short + 1;
  const shown = canShorten && !isExpanded ? meetings.slice(0, short) : meetings;
  const lines: Line[] = [
    { type: 'heading', key: section, section, meetings },
    ...shown.map((meeting): Line => ({ type: 'meeting', key: meeting.id, section, meeting })),
  ];
  const hidden = meetings.length - shown.length;
  return canShorten ? [...lines, { type: 'more', key: `${section} more`, section, hidden }] : lines;
}

export function homeLines(home: Home, earlier: MeetingSummary[], expanded: SectionName[]): Line[] {
  const { needsNotes, today, upcoming } = home;
  // The two answers arrive apart, so for a moment a meeting can be in both.
  const current = new Set([...needsNotes, ...today, ...upcoming].map(({ id }) => id));
  const sections: [SectionName, MeetingSummary[]][] = [
    ['Needs notes', needsNotes],
    ['Today', today],
    ['Upcoming', upcoming],
    ['Earlier', earlier.filter(({ id }) => !current.has(id))],
  ];
  return sections.flatMap(([name, meetings]) =>
    sectionLines(name, meetings, expanded.includes(name)),
  );
}
