import { requestForegroundPermissionsAsync } from 'expo-location';
import { locate } from './location';

const mockPhone = {};

// After the library's Android module, with a user who declines its dialogue.
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: mockPhone.granted }),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: (mockPhone.granted = true) })),
  hasServicesEnabledAsync: async () => mockPhone.gps,
  async getCurrentPositionAsync({ mayShowUserSettingsDialog = true }) {
    if (!mockPhone.gps || mayShowUserSettingsDialog) throw new Error('Unsatisfied device settings');
    return { coords: { latitude: 46.8800004, longitude: 7.86, accuracy: 5 } };
  },
}));

test('GPS alone gives a position, and the permission is asked for once', async () => {
  Object.assign(mockPhone, { granted: false, gps: true });
  await locate();
  expect(await locate()).toEqual({ lat: 46.88, lon: 7.86, accuracyM: 5 });
  expect(requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('location that stays switched off is denied, so that the map stops asking', async () => {
  Object.assign(mockPhone, { granted: true, gps: false });
  expect(await locate()).toBe('denied');
});
