import { HOUR_MS } from '@forestry/core/calendar/zone';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import pLimit from 'p-limit';
import { AppState } from 'react-native';

export interface Reminder {
  at: string;
  title: string;
  body: string;
  /** The task that a tap opens, if it is about just one. */
  taskId?: string;
  /** It is about the running timer, and not about tasks. */
  timer?: boolean;
}

export interface Reminders {
  /** Makes these the pending reminders. `channelName` is what Android's settings call them. */
  set(reminders: readonly Reminder[], channelName: string): Promise<void>;
  /** Reports taps on a reminder, the one that started the app included. Returns the function that stops it. */
  onOpen(open: (taskId: string | undefined) => void, openTimer?: () => void): () => void;
}

export const CHANNEL = 'tasks';
const PREFIX = `${CHANNEL} `;
/** Unless the user allows exact alarms, Android may ring this much later. */
const LATEST_MS = HOUR_MS;
const SHOWN = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };

const identifierOf = ({ at }: Reminder): string => PREFIX + at;

let declined = false;
/** Android drops an app's alarms when it is force-stopped, but still lists them. So each launch sets them anew. */
const setSinceLaunch = new Set<string>();

/** It asks when there is first something to remind of and someone to answer. */
async function mayNotify(channelName: string): Promise<boolean> {
  // Android asks only for an app that has a channel.
  await setNotificationChannelAsync(CHANNEL, { name: channelName, importance: AndroidImportance.HIGH });
  // The status cannot tell whether to ask: from Android 13 it is "denied" before the first question.
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted || !canAskAgain || declined || AppState.currentState !== 'active') return granted;
  declined = !(await requestPermissionsAsync()).granted;
  return !declined;
}

/** It has fallen due and is yet to ring, so it is no longer among the wanted ones, but must stay. */
function isLate(identifier: string): boolean {
  const lateMs = Date.now() - Date.parse(identifier.slice(PREFIX.length));
  return lateMs >= 0 && lateMs < LATEST_MS;
}

async function replace(reminders: readonly Reminder[], channelName: string): Promise<void> {
  const missing = new Map(reminders.map((reminder) => [identifierOf(reminder), reminder]));
  for (const { identifier, content } of await getAllScheduledNotificationsAsync()) {
    const wanted = setSinceLaunch.has(identifier) ? missing.get(identifier) : undefined;
    const same = wanted?.title === content.title && wanted.body === content.body;
    if (same && wanted.taskId === content.data?.taskId) missing.delete(identifier);
    else if (identifier.startsWith(PREFIX) && !isLate(identifier)) await cancelScheduledNotificationAsync(identifier);
  }
  if (missing.size === 0 || !(await mayNotify(channelName))) return;
  for (const [identifier, { at, title, body, taskId, timer }] of missing) {
    // The question for permission can stay open for long, and iOS refuses an instant that has passed.
    if (Date.parse(at) <= Date.now()) continue;
    await scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true, data: { ...(taskId && { taskId }), ...(timer && { timer }) } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date: Date.parse(at), channelId: CHANNEL },
    });
    setSinceLaunch.add(identifier);
  }
}

const inTurn = pLimit(1);

/** Local notifications: no server and no push service takes part. A browser has none. */
export const reminders: Reminders | undefined = {
  set: (wanted, channelName) => inTurn(() => replace(wanted, channelName)),

  onOpen(open, openTimer) {
    setNotificationHandler({ handleNotification: async () => SHOWN });
    const handle = (response: NotificationResponse | null): void => {
      const request = response?.notification.request;
      if (!request?.identifier.startsWith(PREFIX)) return;
      clearLastNotificationResponse();
      if (request.content.data?.timer) openTimer?.();
      else open(request.content.data?.taskId as string | undefined);
    };
    handle(getLastNotificationResponse());
    const subscription = addNotificationResponseReceivedListener(handle);
    return () => subscription.remove();
  },
};
