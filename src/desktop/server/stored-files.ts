import { randomUUID } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { pipeline } from 'node:stream/promises';
import { AppError } from '@/core/errors';
import type { FileStore } from '@/core/ports';
import { MAX_UPLOAD_BYTES } from '../protocol';

/** Types that a browser shows without running anything in them. */
const INERT =
  /^(image\/(png|jpeg|gif|webp|avif|bmp)|application\/pdf|text\/plain|(audio|video)\/.*)$/;

export async function sendStoredFile(files: FileStore, name: string, response: ServerResponse) {
  const file = await files.stat(name);
  if (!file) throw new AppError('not-found', 'That file is not on this device.');

  const type = (await import('mime')).default.getType(name) ?? '';
  const isInert = INERT.test(type);
  // A sandbox also stops the browser's own PDF viewer, which is apart from the page anyway.
  const sandbox = type === 'application/pdf' ? '' : 'sandbox; ';
  // An <img> needs the type of an SVG, and runs none of its scripts.
  const sentType = isInert || type === 'image/svg+xml' ? type : 'application/octet-stream';
  response.writeHead(200, {
    'Content-Type': type === 'text/plain' ? 'text/plain; charset=utf-8' : sentType,
    'Content-Length': file.sizeBytes,
    'Content-Disposition': isInert ? 'inline' : 'attachment',
    'Content-Security-Policy': `${sandbox}default-src 'none'; media-src 'self'; frame-ancestors 'self'`,
  });
  await pipeline(files.read(name), response);
}

/** Streams a request's body into `staging/` and returns its stored name. */
export async function receiveUpload(files: FileStore, request: IncomingMessage): Promise<string> {
  // Node ends the body at the declared length, so checking that number bounds the file.
  const length = request.headers['content-length'];
  if (length === undefined) throw new AppError('invalid', 'An upload must state its length.');
  if (Number(length) > MAX_UPLOAD_BYTES) {
    throw new AppError('too-large', `File too large (max ${MAX_UPLOAD_BYTES / 2 ** 30} GB)`);
  }
  const name = `staging/${randomUUID()}`;
  // Left open on a failure, so that the window can be told about a full disk.
  await files.write(name, request.iterator({ destroyOnReturn: false }));
  return name;
}
