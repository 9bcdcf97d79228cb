import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Where the app is built to and run from. */
export const DIST = resolve(process.env.MEETING_NOTES_DIST || join(ROOT, 'dist'));
