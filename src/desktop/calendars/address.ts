import { homedir } from 'node:os';
import { join } from 'node:path';
import { unescape } from 'node:querystring';
import { fileURLToPath } from 'node:url';
import { AppError } from '@/core/errors';
import type { Login } from './source';

export type Address = { system: true } | { path: string } | { login: Login };

export const isLoopback = ({ hostname }: URL): boolean =>
  /^(localhost|\[::1\]|127(\.\d+){3})$/.test(hostname);

export const isProtected = (url: URL): boolean =>
  url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url));

function parseLink(text: string): Login {
  const url = URL.parse(text.replace(/^webcals?:/i, 'https:'));
  // No message may repeat the link, which is a secret.
  if (!url) throw new AppError('invalid', 'That link is not a valid address.');
  if (/^webcal:/i.test(text) && isLoopback(url)) url.protocol = 'http:';
  if (!isProtected(url)) {
    const reason = 'so that the link and any password travel encrypted';
    throw new AppError(
      'refused',
      `Use an address that starts with https:// or webcal://, ${reason}.`,
    );
  }
  const [username, password] = [url.username, url.password].map(
    (part) => unescape(part) || undefined,
  );
  url.username = url.password = url.hash = '';
  return { url: url.href, username, password };
}

/** Understands what the user typed or pasted as a calendar's whereabouts. */
export function parseAddress(typed: string): Address {
  // Windows' "Copy as path" adds the quotes.
  const text = typed.trim().replace(/^"(.*)"$/, '$1');
  if (text === 'system') return { system: true };
  if (/^file:/i.test(text)) return { path: fileURLToPath(text) };
  if (/^[a-z]+:\/\//i.test(text)) return { login: parseLink(text) };
  return { path: /^~([/\\]|$)/.test(text) ? join(homedir(), text.slice(1)) : text };
}

/** A user name and password given apart from a link take the place of any inside it. */
export function withLogin(address: Address, given: Omit<Login, 'url'>): Address {
  if (!('login' in address)) return address;
  const { url, username, password } = address.login;
  return {
    login: {
      url,
      username: given.username?.trim() || username,
      password: given.password || password,
    },
  };
}
