export type ErrorCode =
  | 'invalid'
  | 'not-found'
  | 'too-large'
  | 'trial-ended'
  | 'storage-full'
  | 'unavailable'
  | 'refused'
  | 'damaged'
  | 'newer-version';

/** A failure whose message is written for the user and names its cause. */
export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

export const hasCode = (error: unknown, code: ErrorCode): error is AppError =>
  error instanceof AppError && error.code === code;

const FULL_DISK = /disk is full|ENOSPC|EDQUOT|no space left|enough space|out of space/i;

/** SQLite, Node and the phones each word a full disk differently; users get one message. */
export function explainFullDisk(error: unknown): unknown {
  for (let cause = error; cause instanceof Error; cause = cause.cause) {
    if (cause instanceof AppError) break;
    if (FULL_DISK.test(cause.message)) {
      const message = 'There is no storage space left on this device. Free some and try again.';
      return new AppError('storage-full', message, { cause: error });
    }
  }
  return error;
}
