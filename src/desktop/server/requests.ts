import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { AppError, type ErrorCode } from '@/core/errors';
import type { FileStore } from '@/core/ports';
import type { Build } from '../build';
import type { Log } from '../log';
import { ROUTES, toWireError } from '../protocol';
import type { Access } from './access';
import { createAppPages, serveLink } from './pages';
import { receiveUpload, sendStoredFile } from './stored-files';

const STATUS: Partial<Record<ErrorCode, number>> = {
  invalid: 400,
  refused: 403,
  'not-found': 404,
  'too-large': 413,
  'storage-full': 507,
};

const ALWAYS = new Map([
  ['Cache-Control', 'no-store'],
  ['Cross-Origin-Opener-Policy', 'same-origin'],
  ['Cross-Origin-Resource-Policy', 'same-origin'],
  ['Referrer-Policy', 'same-origin'],
  ['X-Content-Type-Options', 'nosniff'],
]);

const refused = () =>
  new AppError(
    'refused',
    'This window has no access to your notes. Run "meeting-notes" to open one.',
  );

function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

interface Options {
  access: Access;
  files: FileStore;
  build: Build;
  webFolder: string;
  log: Log;
}

export function createRequestListener(options: Options): RequestListener {
  const { access, files, build, log } = options;
  const serveApp = createAppPages(options.webFolder, access);

  async function answer(request: IncomingMessage, response: ServerResponse) {
    const url = URL.parse(request.url ?? '', access.origin);
    if (!url || !access.isLocal(request)) throw refused();
    const { pathname, searchParams } = url;

    if (pathname === ROUTES.file) {
      const name = searchParams.get('name') ?? '';
      if (!access.isSigned(name, searchParams.get('signature') ?? '')) throw refused();
      return sendStoredFile(files, name, response);
    }
    if (pathname === ROUTES.link) {
      return serveLink(searchParams.get('ticket') ?? '', response, access);
    }
    if (request.method === 'GET' && pathname !== ROUTES.session) return serveApp(request, response);

    if (!access.roleOf(request.headers.authorization?.replace('Bearer ', ''))) throw refused();
    if (pathname === ROUTES.session) return sendJson(response, 200, build);
    if (pathname !== ROUTES.staging) throw new AppError('not-found', 'There is no such address.');
    sendJson(response, 200, await receiveUpload(files, request));
  }

  return (request, response) => {
    response.setHeaders(ALWAYS);
    answer(request, response).catch((error: unknown) => {
      if (response.headersSent || response.destroyed) return void response.destroy();
      const failure = toWireError(error);
      if (!failure.code) log('A request failed', error);
      // A browser reads no answer until it has sent its whole body.
      if (failure.code === 'storage-full') request.resume();
      else response.setHeader('Connection', 'close');
      sendJson(response, (failure.code && STATUS[failure.code]) ?? 500, failure);
    });
  };
}
