import { hash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { escape } from 'html-escaper';
import sirv from 'sirv';
import { KEY_ITEM } from '../protocol';
import type { Access } from './access';

const appPolicy = (host: string) =>
  [
    "default-src 'self' blob: data:",
    "script-src 'self' 'wasm-unsafe-eval'",
    "style-src 'self' 'unsafe-inline'",
    `connect-src 'self' blob: data: ws://${host}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; ');

/** The screens. They hold no data, so they need no credential. */
export function createAppPages(folder: string, access: Access) {
  // `dev` looks files up per request instead of listing them all at start.
  const serve = sirv(folder, { dev: true, etag: true, single: true });
  return (request: IncomingMessage, response: ServerResponse) => {
    const hasHashedName = /[.-][0-9a-f]{32}\.\w+$/.test(request.url ?? '');
    response.setHeader('Cache-Control', hasHashedName ? 'max-age=31536000, immutable' : 'no-cache');
    response.setHeader('Content-Security-Policy', appPolicy(access.host));
    serve(request, response);
  };
}

const HAND_OVER = `const { key, path } = document.currentScript.dataset;
localStorage.setItem(${JSON.stringify(KEY_ITEM)}, key);
location.replace(path);`;

/** Trades a one-time link for the window's key. */
export function serveLink(ticket: string, response: ServerResponse, access: Access) {
  const path = access.redeem(ticket);
  // A browser that has the key carries on; any other is told there how to get a new link.
  if (path === null) return void response.writeHead(303, { Location: '/' }).end();

  const script = `'sha256-${hash('sha256', HAND_OVER, 'base64')}'`;
  response.writeHead(200, {
    'Content-Type': 'text/html; charset=utf-8',
    'Content-Security-Policy': `default-src 'none'; script-src ${script}; frame-ancestors 'none'`,
  });
  response.end(
    '<!doctype html><meta name="color-scheme" content="light dark"><title>Meeting Notes</title>' +
      `<script data-key="${access.windowKey}" data-path="${escape(path)}">${HAND_OVER}</script>`,
  );
}
