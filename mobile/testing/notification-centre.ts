// A stand-in for expo-notifications, built from its types: it keeps what the system would hold.

export { PermissionStatus } from 'expo-modules-core';
export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

export const centre = {
  pending: new Map(),
  status: 'undetermined',
  answer: 'granted',
  last: null,
  listeners: new Set(),
};

export const getPermissionsAsync = async () => ({ status: centre.status, granted: centre.status === 'granted' });
export const requestPermissionsAsync = jest.fn(() => ((centre.status = centre.answer), getPermissionsAsync()));
export const setNotificationChannelAsync = async () => null;
export const setNotificationHandler = () => undefined;
export const getAllScheduledNotificationsAsync = async () => [...centre.pending.values()];
export const scheduleNotificationAsync = jest.fn(async (request) => centre.pending.set(request.identifier, request));
export const cancelScheduledNotificationAsync = async (identifier) => centre.pending.delete(identifier);
export const getLastNotificationResponse = () => centre.last;
export const clearLastNotificationResponse = () => (centre.last = null);

export function addNotificationResponseReceivedListener(listener) {
  centre.listeners.add(listener);
  return { remove: () => centre.listeners.delete(listener) };
}
