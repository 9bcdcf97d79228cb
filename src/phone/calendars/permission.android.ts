import { PermissionsAndroid } from 'react-native';
import type { Permission } from '@/core/ports';

// expo-calendar's own calls also ask to write, which this app never does.
const READ = 'android.permission.READ_CALENDAR';

/** Android tells that it will no longer show its prompt only in answer to a request. */
let isBlocked = false;

export async function permission(): Promise<Permission> {
  if (await PermissionsAndroid.check(READ)) return 'granted';
  return isBlocked ? 'denied' : 'undetermined';
}

export async function requestPermission(): Promise<Permission> {
  isBlocked = (await PermissionsAndroid.request(READ)) === 'never_ask_again';
  return permission();
}
