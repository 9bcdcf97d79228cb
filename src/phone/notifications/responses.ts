import { setStringAsync } from 'expo-clipboard';
import * as Notifications from 'expo-notifications';
import { Alert } from 'react-native';
import type { Api } from '@/core/api';
import { messageOf } from '@/core/errors';
import { inBackground } from '../report-error';
import { NOTHING_TO_NOTE, REPLY, SNOOZE } from './kinds';
import { payloadOf } from './payload';

type Reply = Parameters<Api['replyToReminder']>[0];

/** The system has let go of the text by now, so a failed save hands it back to the user. */
async function saveReply(api: Api, reply: Reply): Promise<void> {
  try {
    await api.replyToReminder(reply);
  } catch (error) {
    Alert.alert('Your note was not saved', `${messageOf(error)}\n\n${reply.text}`, [
      { text: 'Copy text', onPress: () => inBackground('Copying', setStringAsync(reply.text)) },
      { text: 'Try again', onPress: () => void saveReply(api, reply) },
    ]);
  }
}

/** One tap can arrive by the listener, as the last response and through Android's task. */
const seen = new Set<string>();

/** Does what the user chose on a notification, and returns the screen to open, if any. */
export async function respond(
  api: Api,
  { notification, actionIdentifier, userText }: Notifications.NotificationResponse,
): Promise<string | null> {
  const { identifier, content } = notification.request;
  const responseId = `${identifier}:${notification.date}:${actionIdentifier}`;
  const payload = payloadOf(content);
  if (!payload || seen.has(responseId)) return null;
  seen.add(responseId);
  Notifications.clearLastNotificationResponse();
  // Android leaves a notification on screen after one of its buttons is used.
  inBackground('Dismissing a notification', Notifications.dismissNotificationAsync(identifier));

  const { meetingIds, path } = payload;
  if (actionIdentifier === SNOOZE) {
    await api.snoozeReminder({ meetingIds });
    return null;
  }
  if (actionIdentifier === NOTHING_TO_NOTE) {
    await api.setNothingToNote({ meetingIds, value: true });
    return null;
  }
  const [meetingId] = meetingIds;
  if (actionIdentifier === REPLY && meetingId && userText?.trim()) {
    await saveReply(api, { meetingId, text: userText, replyId: responseId });
  }
  return path;
}
