import { hash } from 'node:crypto';
import { splitCalendars } from '../ics/components';
import { labelOf, readEvents } from '../ics/read';
import { isKnown, type Found, type Login, type ReadJob, type Reading } from '../source';
import { explainStatus, loginOf, request } from './request';

const ACCEPT = { accept: 'text/calendar, */*;q=0.5' };

export async function read(job: ReadJob): Promise<Reading> {
  const { known } = job;
  const login = loginOf(job);
  const headers = new Headers(ACCEPT);
  if (known?.etag) headers.set('if-none-match', known.etag);
  if (known?.modified) headers.set('if-modified-since', known.modified);

  const answer = await request(login, login.url, { headers });
  if (answer.status === 304 && known) return { version: known, read: null };
  if (answer.status !== 200) throw explainStatus(answer, login);
  const version = {
    // Many servers ignore the conditions, and send the same again.
    tag: hash('sha256', answer.body),
    etag: answer.headers.get('etag'),
    modified: answer.headers.get('last-modified'),
  };
  const result = isKnown(job, version) ? null : readEvents(splitCalendars(answer.body), job);
  return { version, read: result };
}

export async function find(login: Login): Promise<Found[]> {
  const answer = await request(login, login.url, { headers: ACCEPT });
  if (answer.status !== 200) throw explainStatus(answer, login);
  const { title, color } = labelOf(splitCalendars(answer.body));
  const { host } = new URL(login.url);
  return [{ kind: 'link', address: '', title: title ?? host, color, account: host, login }];
}
