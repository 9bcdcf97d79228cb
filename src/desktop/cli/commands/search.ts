import type { Command } from 'commander';
import type { Api } from '@/core/api';
import type { SearchHit } from '@/core/search/search';
import { wholeNumber } from '../options';
import { localMinute, plain, printJson } from '../output';
import { withSession } from '../session';

const PAGE_SIZE = 1000;

interface Options {
  from?: string;
  to?: string;
  limit: number;
  json?: boolean;
}

async function find(api: Api, text: string, { from, to, limit }: Options) {
  const hits: SearchHit[] = [];
  let after: number | null = null;
  do {
    const wanted = Math.min(limit - hits.length, PAGE_SIZE);
    const page = await api.searchMeetings({ text, from, to, after, limit: wanted });
    hits.push(...page.items);
    after = page.next;
  } while (after !== null && hits.length < limit);
  return { hits, hasMore: after !== null };
}

async function asJson(api: Api, { id, title, startAt, endAt }: SearchHit) {
  const [note, todos] = await Promise.all([
    api.getNote({ meetingId: id }),
    api.listMeetingTodos({ meetingId: id }),
  ]);
  return {
    id,
    title,
    startAt: new Date(startAt),
    endAt: new Date(endAt),
    note: note.body,
    todos: todos.map(({ text, done, dueDate, owner }) => ({ text, done, dueDate, owner })),
  };
}

function asText({ id, title, startAt, passage, noteStart }: SearchHit): string {
  const excerpt = passage?.runs.map(({ text }) => text).join('') ?? noteStart;
  const heading = `${id}  ${localMinute(startAt)}  ${plain(title)}`;
  return excerpt ? `${heading}\n    ${plain(excerpt)}` : heading;
}

export function register(program: Command) {
  program
    .command('search')
    .description('list meetings, newest first, that hold all of the words')
    .argument('[words...]', 'sought in titles, notes, to-dos and attendees')
    .option('--from <date>', 'the first day, as YYYY-MM-DD')
    .option('--to <date>', 'the last day, as YYYY-MM-DD')
    .option('--limit <number>', 'how many at most', wholeNumber(1, 1_000_000), 50)
    .option('--json', 'print an array of meetings with their notes and to-dos')
    .action((words: string[], options: Options) =>
      withSession(async ({ api }) => {
        const { hits, hasMore } = await find(api, words.join(' '), options);
        if (options.json) return printJson(await Promise.all(hits.map((hit) => asJson(api, hit))));
        if (hits.length === 0) return console.error('No meetings found.');
        console.log(hits.map(asText).join('\n'));
        if (hasMore) console.error(`These are the newest ${hits.length}; --limit shows more.`);
      }),
    );
}
