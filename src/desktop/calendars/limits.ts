import { AppError } from '@/core/errors';

const MAX_MEGABYTES = 100;

export function checkSize(bytes: number): void {
  if (bytes <= MAX_MEGABYTES * 2 ** 20) return;
  throw new AppError('too-large', `The calendar is too large (max ${MAX_MEGABYTES} MB).`);
}
