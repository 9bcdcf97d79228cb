export { attempt, openPaywall, showFailure, useAction } from './action';
export { useApi, useConnection, useConnectionEvents } from './context';
export { useOpenMeeting, useOpenMeetingId } from './navigation';
export { useNow } from './now';
export { useJobProgress } from './progress';
export { useApiQuery, type Input, type Output } from './query';
export { useCanWrite } from './access';
export { useSettings } from './settings';
