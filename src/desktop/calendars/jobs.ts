import { AppError, hasCode } from '@/core/errors';
import type { Address } from './address';
import type { Found, Login, ReadJob, Reading, Source } from './source';

const local = () => import('./kinds/local');
const kinds = {
  file: local,
  folder: local,
  copy: local,
  link: () => import('./kinds/link'),
  caldav: () => import('./kinds/caldav'),
  evolution: () => import('./kinds/evolution'),
  eventkit: () => import('./kinds/eventkit'),
};

/** With a user name, an address may be a CalDAV server or a file behind a password. */
async function findOnServer(login: Login): Promise<Found[]> {
  const asLink = async () => (await kinds.link()).find(login);
  if (!login.username || /\.ics$/i.test(new URL(login.url).pathname)) return asLink();
  try {
    return await (await kinds.caldav()).find(login);
  } catch (error) {
    if (!hasCode(error, 'not-found')) throw error;
    return asLink().catch(() => Promise.reject(error));
  }
}

async function findOnSystem(): Promise<Found[]> {
  if (process.platform === 'win32') {
    const message = 'Windows does not share its calendars. Add a link from Outlook instead.';
    throw new AppError('unavailable', message);
  }
  const found = await (
    await kinds[process.platform === 'darwin' ? 'eventkit' : 'evolution']()
  ).find();
  if (found.length === 0)
    throw new AppError('not-found', 'This computer has no calendars of its own.');
  return found;
}

/** The work that needs a parser or the network, and so is kept out of the background process. */
export const jobs = {
  async find(job: { address: Address; uploadedAs?: string }): Promise<Found[]> {
    const { address } = job;
    if ('path' in address) return (await local()).find(address.path, job.uploadedAs);
    return 'login' in address ? findOnServer(address.login) : findOnSystem();
  },

  async read(job: ReadJob & Pick<Source, 'kind'>): Promise<Reading> {
    return (await kinds[job.kind]()).read(job);
  },
};

export type Jobs = typeof jobs;
