import { toast } from 'burnt';
import { AccessibilityInfo, Alert, Platform } from 'react-native';
import { messageOf } from '@/core/errors';

/** What fits a phone's toast, which cuts the rest off. */
const PHONE_TOAST_LENGTH = 36;

export function showDone(title: string): void {
  void toast({ title, preset: 'done', duration: 2 });
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
}

export function showError(error: unknown): void {
  const title = messageOf(error);
  if (Platform.OS !== 'web' && title.length > PHONE_TOAST_LENGTH) {
    Alert.alert('That didn’t work', title);
    return;
  }
  void toast({ title, preset: 'error', haptic: 'error', duration: 6 });
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(title);
}
