export const MAX_NOTE_LENGTH = 20_000;

export const NOTE_TOO_LONG = 'A note holds up to 20,000 characters. Attach longer text as a file.';

/** A merge may leave a note over the limit. It stays editable, but may not grow. */
export const growsPastLimit = (before: string, after: string): boolean =>
  after.length > MAX_NOTE_LENGTH && after.length > before.length;
