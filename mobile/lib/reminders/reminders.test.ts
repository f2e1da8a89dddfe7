import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { centre } from '@/testing/notification-centre';
import { reminders } from './reminders';

const on = (day, body) => ({ at: `2999-01-0${day}T06:00:00.000Z`, title: 'Today: 1 task', body, taskId: body });
const set = (...wanted) => reminders.set(wanted, 'Tasks');
const pending = () => [...centre.pending.values()].map(({ content }) => content.body).sort();

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(centre, { pending: new Map(), status: 'undetermined', answer: 'granted' });
  AppState.currentState = 'active';
});

test('only what changed is scheduled anew, and the last of two quick changes stands', async () => {
  await Promise.all([set(on(1, 'Ropes'), on(2, 'Signs'), on(3, 'Oil')), set(on(1, 'Ropes'), on(2, 'Winch'))]);
  expect(pending()).toEqual(['Ropes', 'Winch']);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(4);
  expect([...centre.pending.values()][0].trigger).toEqual({
    type: 'date',
    date: Date.UTC(2999, 0, 1, 6),
    channelId: 'tasks',
  });
  await set();
  expect(pending()).toEqual([]);
});

test('permission is asked once, with something to remind of and the app in view', async () => {
  centre.answer = 'denied';
  await set();
  AppState.currentState = 'background';
  await set(on(1, 'Ropes'));
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  AppState.currentState = 'active';
  await set(on(1, 'Ropes'));
  await set(on(1, 'Ropes'));
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(pending()).toEqual([]);
});

test('one from an earlier launch is set anew, and one that is late still rings', async () => {
  centre.status = 'granted';
  const ago = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
  for (const { at, title, body, taskId } of [
    on(9, 'Ropes'),
    { ...on(1, 'Late'), at: ago(10) },
    { ...on(1, 'Lost'), at: ago(90) },
  ])
    centre.pending.set(`tasks ${at}`, { identifier: `tasks ${at}`, content: { title, body, data: { taskId } } });
  await set(on(9, 'Ropes'));
  expect(pending()).toEqual(['Late', 'Ropes']);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('a tap opens its task, and the one that started the app does so once', async () => {
  centre.status = 'granted';
  await set(on(1, 'Ropes'), on(2, 'Signs'));
  const [first, second] = [...centre.pending.values()].map((request) => ({ notification: { request } }));
  const opened = [];
  centre.last = first;
  reminders.onOpen((id) => opened.push(id))();
  const stop = reminders.onOpen((id) => opened.push(id));
  for (const listener of centre.listeners) listener(second);
  stop();
  expect(opened).toEqual(['Ropes', 'Signs']);
});
