import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp, PATIENT } from '@/testing/open-app';

const mockWatchers = new Set();

// A phone whose first fix comes from a mast.
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  hasServicesEnabledAsync: async () => true,
  getCurrentPositionAsync: async () => ({ coords: { latitude: 46.9, longitude: 7.9, accuracy: 900 } }),
  async watchPositionAsync(_options, watcher) {
    mockWatchers.add(watcher);
    return { remove: () => mockWatchers.delete(watcher) };
  },
}));

const fix = (latitude, accuracy) =>
  act(async () => mockWatchers.forEach((watcher) => watcher({ coords: { latitude, longitude: 7.86, accuracy } })));

/** Returns the function that saves the form, and checks the site. */
async function locatingSiteForm() {
  const { engine, go } = await openApp();
  const project = await act(() => engine.create('project', { name: 'Bäregg' }));
  await go('SiteForm', { projectId: project.id });
  fireEvent.changeText(await screen.findByLabelText('Name', {}, PATIENT), 'Lagerplatz');
  fireEvent.press(screen.getByLabelText(/position/i));
  await screen.findByText(/^±900.m so far/, {}, PATIENT);
  return async () => {
    fireEvent.press(screen.getByLabelText('Save'));
    await waitFor(async () => expect(await engine.count('site')).toBe(1), PATIENT);
    await waitFor(() => expect(mockWatchers.size).toBe(0), PATIENT);
    return (await engine.list('site'))[0];
  };
}

test('a rough fix is improved until it is within 15 m, and is stored with its accuracy', async () => {
  const save = await locatingSiteForm();
  await fix(46.881, 40);
  await fix(46.5, 300);
  screen.getByText(/^±40.m so far/);
  await fix(46.882, 11.2);
  expect(mockWatchers.size).toBe(0);
  expect(await save()).toMatchObject({ lat: 46.882, lon: 7.86, accuracyM: 12 });
});

test('saving does not wait for a better fix', async () => {
  const save = await locatingSiteForm();
  expect(await save()).toMatchObject({ lat: 46.9, accuracyM: 900 });
});

test('typed coordinates end the search, and have no accuracy', async () => {
  const save = await locatingSiteForm();
  fireEvent.changeText(screen.getByLabelText('Coordinates'), '46.8835, 7.8612');
  await fix(46.882, 5);
  const { lat, accuracyM } = await save();
  expect([lat, accuracyM ?? null]).toEqual([46.8835, null]);
});
