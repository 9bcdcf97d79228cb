import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { ROUTES } from '../protocol';

const LINK_LIFETIME_MS = 5 * 60_000;

export const newKey = () => randomBytes(32).toString('hex');

const isSame = (given: string, expected: string) =>
  timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));

export type Role = 'window' | 'command';
export type Access = ReturnType<typeof createAccess>;

/** Decides who is answered. */
export function createAccess(port: number, keys: { windowKey: string; commandKey: string }) {
  const host = `127.0.0.1:${port}`;
  const origin = `http://${host}`;
  const links = new Map<string, { path: string; expiresAt: number }>();

  return {
    host,
    origin,
    windowKey: keys.windowKey,

    /** False for another site's request, also one whose name was pointed at this machine. */
    isLocal: ({ headers }: IncomingMessage) =>
      headers.host === host && (headers.origin ?? origin) === origin,

    roleOf(key = ''): Role | null {
      if (isSame(key, keys.windowKey)) return 'window';
      return isSame(key, keys.commandKey) ? 'command' : null;
    },

    /** A file's address ends up in download lists, so it opens that one file and holds no key. */
    isSigned: (name: string, signature: string) =>
      isSame(signature, createHmac('sha256', keys.windowKey).update(name).digest('hex')),

    createLink(path: string): string {
      for (const [ticket, link] of links) if (link.expiresAt < Date.now()) links.delete(ticket);
      const ticket = newKey();
      links.set(ticket, { path, expiresAt: Date.now() + LINK_LIFETIME_MS });
      // In the query, since Chromium remembers an app window's size by its path.
      return `${origin}${ROUTES.link}?ticket=${ticket}`;
    },

    /** The screen that a link leads to, the first time that it is used. */
    redeem(ticket: string): string | null {
      const link = links.get(ticket);
      links.delete(ticket);
      return link && link.expiresAt >= Date.now() ? link.path : null;
    },
  };
}
