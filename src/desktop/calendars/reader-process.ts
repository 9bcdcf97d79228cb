// The short-lived child that does one job. Its input comes over IPC, as it may hold a password.
import { AppError, messageOf } from '@/core/errors';
import type { Reply, Request } from './child-jobs';
import { jobs } from './jobs';

async function perform({ name, job }: Request): Promise<Reply> {
  try {
    return { result: await jobs[name](job as never) };
  } catch (error) {
    return { code: error instanceof AppError ? error.code : 'damaged', message: messageOf(error) };
  }
}

process.once('disconnect', () => process.exit());
process.once('message', (request: Request) => {
  void perform(request).then((reply) => process.send?.(reply));
});
