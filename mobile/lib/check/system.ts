import { BackgroundTaskStatus, getStatusAsync } from 'expo-background-task';
import {
  addNotificationReceivedListener,
  AndroidImportance,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { isTaskRegisteredAsync } from 'expo-task-manager';
import { Platform } from 'react-native';
import { CHANNEL } from '../reminders/reminders';
import { TASK } from '../sync/background-sync';
import type { Outcome } from './outcome';

const NOTIFICATION = 'check';

/** The system, and the phone's model as far as it tells that. */
export function describeSystem(): string {
  if (Platform.OS !== 'android') return `${Platform.OS} ${Platform.Version}`;
  const { Release, Manufacturer, Model } = Platform.constants;
  return `android ${Release}, ${Manufacturer} ${Model}`;
}

/** Sets a notification for the next second, as a reminder is set, and waits for it. */
export async function tryNotification(title: string, channelName: string, signal: AbortSignal): Promise<Outcome> {
  await setNotificationChannelAsync(CHANNEL, { name: channelName, importance: AndroidImportance.HIGH });
  if (!(await requestPermissionsAsync()).granted) return { state: 'denied' };
  return new Promise((resolve, reject) => {
    const listener = addNotificationReceivedListener(({ request }) => {
      if (request.identifier === NOTIFICATION) resolve({ state: 'passed' });
    });
    signal.addEventListener('abort', () => listener.remove());
    scheduleNotificationAsync({
      identifier: NOTIFICATION,
      content: { title },
      trigger: { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: 1, channelId: CHANNEL },
    }).catch(reject);
  });
}

/** Only the system can start the task, so this finds out whether it is willing to. */
export async function tryBackgroundSync(): Promise<Outcome> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return { state: 'denied' };
  return { state: (await isTaskRegisteredAsync(TASK)) ? 'passed' : 'failed' };
}

/** Reports the errors that nothing caught, before the system handles them as usual. */
export function watchUncaught(onError: (error: unknown) => void): void {
  const usual = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    onError(error);
    usual(error, isFatal);
  });
}
