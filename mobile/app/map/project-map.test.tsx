import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useSession } from '@/stores/session';
import { openApp, PATIENT } from '@/testing/open-app';

jest.mock('react-native-maps', () => {
  const { createElement } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const part = (testID) =>
    function Part(props) {
      return createElement(View, { ...props, testID });
    };
  return {
    __esModule: true,
    default: part('map'),
    UrlTile: part('tiles'),
    Marker: part('marker'),
    Polygon: part('sheet'),
  };
});
// Jest runs no dynamic import.
jest.mock('@/lib/map/map-library', () => ({ loadMapLibrary: async () => jest.requireActual('@/lib/map/map-view') }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('@/lib/map/location', () => ({ locate: async () => ({ lat: 46.88, lon: 7.86, accuracyM: 5 }) }));

const TILES = { urlTemplate: 'https://tiles.example.ch/{z}/{x}/{y}', attribution: '© Test map' };

async function openMap(hasGoogleMapsKey) {
  Constants.expoConfig.extra.hasGoogleMapsKey = hasGoogleMapsKey;
  const { engine, go } = await openApp();
  const { projectId } = await act(async () => {
    useSession.setState(({ session }) => ({ session: { ...session, account: { ...session.account, map: TILES } } }));
    const project = await engine.create('project', { name: 'Bäregg' });
    return engine.create('site', { projectId: project.id, name: 'Seilbahn', lat: 46.886, lon: 7.862 });
  });
  await go('ProjectMap', { projectId });
}

test('the phone’s map gets the tiles and the markers, and a long press starts a site there', async () => {
  await openMap(true);
  await screen.findByLabelText('My position', {}, PATIENT);
  expect(screen.getByTestId('tiles').props).toMatchObject({
    urlTemplate: TILES.urlTemplate,
    tileCachePath: expect.stringContaining('map-tiles'),
  });
  expect(screen.getByLabelText('Work site Seilbahn').props.coordinate).toEqual({ latitude: 46.886, longitude: 7.862 });
  fireEvent(screen.getByTestId('map'), 'longPress', {
    nativeEvent: { coordinate: { latitude: 46.9, longitude: 7.8 } },
  });
  expect((await screen.findByLabelText('Coordinates', {}, PATIENT)).props.value).toMatch(
    /^2 6\d\d \d{3} \/ 1 194 \d{3}$/,
  );
});

test('without a Google Maps key, Android lists the sites and iOS draws the map', async () => {
  await openMap(false);
  await screen.findByText(process.env.EXPO_OS === 'android' ? /46\.88600 N, 7\.86200 E/ : '© Test map', {}, PATIENT);
  expect(screen.queryAllByTestId('map')).toHaveLength(process.env.EXPO_OS === 'android' ? 0 : 1);
});
