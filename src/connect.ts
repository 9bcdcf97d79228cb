import type { Connection } from '@/core/connection';
import { openConnection } from '@/phone/connection';
import { openCore } from '@/phone/core';
import { once } from '@/phone/once';
import { inBackground } from '@/phone/report-error';
import { registerTasks } from '@/phone/tasks';

/** Android can rebuild the screens while the app keeps running, and they then connect again. */
export const connect = once(async (): Promise<Connection> => {
  const connection = openConnection(await openCore());
  inBackground('Registering background work', registerTasks());
  return connection;
});
