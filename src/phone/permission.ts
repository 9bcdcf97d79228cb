import type { PermissionResponse } from 'expo';
import type { Permission } from '@/core/ports';

export function permissionOf({ status, granted, canAskAgain }: PermissionResponse): Permission {
  if (status === 'granted') return 'granted';
  // Android can hold the permission while notifications are switched off; no prompt mends that.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}
