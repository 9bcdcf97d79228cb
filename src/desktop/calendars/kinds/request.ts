import { STATUS_CODES } from 'node:http';
import { AppError } from '@/core/errors';
import { SECOND } from '@/core/time';
import { isLoopback, isProtected } from '../address';
import { checkSize } from '../limits';
import type { Login } from '../source';

const MAX_SILENCE = 20 * SECOND;
const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

export interface Answer {
  status: number;
  headers: Headers;
  body: Buffer<ArrayBuffer>;
  /** Where the redirects led. */
  url: URL;
}

/** iCloud alone spreads an account over numbered hosts. */
const serverOf = ({ origin }: URL) =>
  origin.replace(/^https:\/\/p\d+-(?=caldav\.icloud\.com$)/, 'https://');

/** The password goes only where the user sent it. */
export const mayHavePassword = (url: URL, entered: URL): boolean =>
  isProtected(url) && serverOf(url) === serverOf(entered);

function explainFailure(error: unknown, { host }: URL): AppError {
  if (error instanceof AppError) return error;
  // Only the code is passed on, as a message may quote the link.
  const code = String((error as { cause?: { code?: string } }).cause?.code ?? 'no answer');
  const say = (message: string) => new AppError('unavailable', message);
  if (/ENOTFOUND|EAI_AGAIN/.test(code)) return say(`${host} cannot be found. Are you offline?`);
  if (code === 'ECONNREFUSED')
    return say(`${host} refused the connection. The server may be down.`);
  if (/CERT|SIGNATURE/.test(code))
    return say(`The certificate of ${host} is not trusted (${code}).`);
  return say(`The connection to ${host} failed or was cut off (${code}).`);
}

async function exchange(url: URL, init: RequestInit): Promise<Answer> {
  const abort = new AbortController();
  const silence = new AppError('unavailable', `${url.host} did not answer in time.`);
  const timer = setTimeout(() => abort.abort(silence), MAX_SILENCE);
  try {
    const response = await fetch(url, { ...init, redirect: 'manual', signal: abort.signal });
    const { status, headers } = response;
    checkSize(Number(headers.get('content-length')));
    const chunks: Uint8Array[] = [];
    let size = 0;
    for await (const chunk of response.body ?? []) {
      checkSize((size += chunk.length));
      chunks.push(chunk);
      timer.refresh();
    }
    return { status, headers, body: Buffer.concat(chunks), url };
  } catch (error) {
    abort.abort();
    throw explainFailure(error, url);
  } finally {
    clearTimeout(timer);
  }
}

function refusal({ status, url }: Answer, login: Login): string {
  if (status === 403) return `${url.host} does not allow access to this calendar (403).`;
  if (!login.username) return `${url.host} asks for a user name and password (401).`;
  if (mayHavePassword(url, new URL(login.url))) {
    return `${url.host} refused the user name or password (401). Check them, and add the calendar again.`;
  }
  return `The server moved to ${url.host}, where your password is not sent. If you trust it, add its address instead.`;
}

export function explainStatus(answer: Answer, login: Login): AppError {
  const { status, url } = answer;
  if (status === 401 || status === 403) return new AppError('refused', refusal(answer, login));
  if (status === 404 || status === 410) {
    const advice = 'The link may have been reset or withdrawn.';
    return new AppError('not-found', `${url.host} has no such calendar (${status}). ${advice}`);
  }
  return new AppError(
    'unavailable',
    `${url.host} answered ${status} ${STATUS_CODES[status] ?? ''}.`,
  );
}

/** One request with its redirects, within limits of time and size. Messages name only the host. */
export async function request(login: Login, address: string, init: RequestInit): Promise<Answer> {
  const entered = new URL(login.url);
  let url: URL | null = new URL(address);
  for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
    if (!url || !isProtected(url) || (isLoopback(url) && !isLoopback(entered))) {
      throw new AppError('refused', `${entered.host} leads on to an address that is not secure.`);
    }
    const headers = new Headers(init.headers);
    if (login.username && mayHavePassword(url, entered)) {
      const pair = Buffer.from(`${login.username}:${login.password ?? ''}`);
      headers.set('authorization', `Basic ${pair.toString('base64')}`);
    }
    const answer = await exchange(url, { ...init, headers });
    const location = answer.headers.get('location');
    if (!location || !REDIRECTS.includes(answer.status)) return answer;
    url = URL.parse(location, url);
  }
  throw new AppError('unavailable', `${entered.host} redirects in a circle, perhaps to sign in.`);
}

export function loginOf({ login }: { login: Login | null }): Login {
  if (login) return login;
  throw new AppError(
    'not-found',
    'Its address is no longer in the keychain. Add the calendar again.',
  );
}
