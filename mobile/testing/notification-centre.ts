// A stand-in for expo-notifications, built from its types and its native code: it keeps what the system would hold.
import { Platform } from 'react-native';

export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

export const centre = {
  pending: new Map(),
  status: 'undetermined',
  answer: 'granted',
  last: null,
  listeners: new Set(),
};

const receivers = new Set();

/** Android reports "denied" before it has asked, and lets the app ask again after a refusal. */
export const getPermissionsAsync = async () => ({
  status: Platform.OS === 'android' && centre.status === 'undetermined' ? 'denied' : centre.status,
  granted: centre.status === 'granted',
  canAskAgain: Platform.OS === 'android' || centre.status !== 'denied',
});
export const requestPermissionsAsync = jest.fn(() => ((centre.status = centre.answer), getPermissionsAsync()));
export const setNotificationChannelAsync = async () => null;
export const setNotificationHandler = () => undefined;
export const getAllScheduledNotificationsAsync = async () => [...centre.pending.values()];
export const scheduleNotificationAsync = jest.fn(async (request) => {
  if (request.trigger.seconds === undefined) return void centre.pending.set(request.identifier, request);
  setTimeout(() => receivers.forEach((receiver) => receiver({ request })), request.trigger.seconds * 1000);
});
export const cancelScheduledNotificationAsync = async (identifier) => centre.pending.delete(identifier);
export const getLastNotificationResponse = () => centre.last;
export const clearLastNotificationResponse = () => (centre.last = null);

export function addNotificationResponseReceivedListener(listener) {
  centre.listeners.add(listener);
  return { remove: () => centre.listeners.delete(listener) };
}

export function addNotificationReceivedListener(receiver) {
  receivers.add(receiver);
  return { remove: () => receivers.delete(receiver) };
}
