import { perTest, standIn } from './native';

const EVENT_NAME = 'TaskManager.executeTask';

/** Registrations outlive the process, as the system keeps them. */
export const tasks = perTest(() => ({ periodic: null, forNotifications: null }));

let finish;
const manager = standIn('ExpoTaskManager', {
  EVENT_NAME,
  isTaskRegisteredAsync: async (name) => name === tasks.periodic?.name,
  notifyTaskFinishedAsync: async (_, { result }) => finish(result),
});

standIn('ExpoBackgroundTask', {
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name, options) => void (tasks.periodic = { name, ...options }),
});

standIn('ExpoBackgroundNotificationTasksModule', {
  registerTaskAsync: async (name) => void (tasks.forNotifications = name),
});

export const runTask = (taskName, data) =>
  new Promise((resolve) => {
    finish = resolve;
    manager.emit(EVENT_NAME, { data, error: null, executionInfo: { eventId: '1', taskName } });
  });
