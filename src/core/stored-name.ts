import { AppError } from './errors';

/** The database and secrets lie beside these, out of reach. */
const FOLDERS = ['attachments', 'staging', 'outbox'];

/** Windows reads `\` and `:` as structure, and drops a trailing dot or space. */
const isPlainSegment = (segment: string) => /^[^\\:\0]*[^\\:\0. ]$/.test(segment);

/** Splits the name of a stored file or folder, and refuses one that leaves the storage. */
export function segmentsOf(name: string): string[] {
  const segments = name.replace(/\/$/, '').split('/');
  if (!FOLDERS.includes(segments[0] ?? '') || !segments.every(isPlainSegment)) {
    throw new AppError('invalid', `"${name}" is not a file in the app's storage.`);
  }
  return segments;
}
