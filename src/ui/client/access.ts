import { useApiQuery } from './query';

/** False once the trial has ended without a subscription. The core has the last word. */
export const useCanWrite = (): boolean => useApiQuery('getAccess').data?.canWrite ?? true;
