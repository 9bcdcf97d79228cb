import { router } from 'expo-router';
import { openPaywall, useCanWrite } from '@/ui/client';

/** Opens the form, or the Paywall before anything is typed in vain. */
export const useAddMeeting = (): (() => void) =>
  useCanWrite() ? () => router.navigate('/add-meeting') : openPaywall;
