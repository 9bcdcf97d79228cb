import { getCalendarPermissions, requestCalendarPermissions } from 'expo-calendar';
import type { Permission } from '@/core/ports';
import { permissionOf } from '../permission';

export const permission = async (): Promise<Permission> =>
  permissionOf(await getCalendarPermissions());

export const requestPermission = async (): Promise<Permission> =>
  permissionOf(await requestCalendarPermissions());
