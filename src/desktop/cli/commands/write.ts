import type { Command } from 'commander';
import { withSession } from '../session';

export function register(program: Command) {
  // An id may begin with a dash, and a line of a note often does.
  const command = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .argument('<id>', 'the meeting, as "search" prints it')
      .argument('<text...>')
      .allowUnknownOption();

  command('note', 'add a line to a meeting’s note').action((meetingId: string, words: string[]) =>
    withSession(({ api }) => api.appendToNote({ meetingId, text: words.join(' ') })),
  );

  command('todo', 'add a to-do to a meeting').action((meetingId: string, words: string[]) =>
    withSession(async ({ api }) => {
      await api.addTodo({ meetingId, text: words.join(' ') });
    }),
  );
}
