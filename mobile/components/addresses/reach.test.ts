import { openURL } from 'expo-linking';
import { openInMapApp } from '@/lib/map/map-app';
import { call, sendMail, sendText } from './reach';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('the phone’s own apps get the number, the e-mail and the place, and nothing else', async () => {
  await call('+41 (0)79 555 01 02 (evenings)');
  await sendText('079 555 01 02');
  await sendMail('hans@example.ch?bcc=other');
  await openInMapApp('Bäregg 3 & 4, Trub');
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:+41795550102',
    'sms:0795550102',
    'mailto:hans@example.ch%3Fbcc%3Dother',
    `${process.env.EXPO_OS === 'ios' ? 'https://maps.apple.com/' : 'geo:0,0'}?q=B%C3%A4regg%203%20%26%204%2C%20Trub`,
  ]);
});
