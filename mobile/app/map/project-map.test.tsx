import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { refreshMapSettings } from '@forestry/sync/map/settings';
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
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: () => undefined }));
    return createElement(View, props);
  }
  return { __esModule: true, default: WebView, WebView };
});
// Jest runs no dynamic import.
jest.mock('@/lib/map/map-library', () => ({ loadMapLibrary: async () => jest.requireActual('@/lib/map/map-view') }));
jest.mock('@/lib/map/page/read-page', () => ({ readMapPage: async () => '<html></html>' }));
jest.mock('@/lib/map/address-tiles', () => ({
  loadAddressTile: async () => undefined,
  dropExpiredTiles: async () => undefined,
}));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('@/lib/map/location', () => ({ locate: async () => ({ lat: 46.88, lon: 7.86, accuracyM: 5 }) }));

const TILES = { urlTemplate: 'https://tiles.example.ch/{z}/{x}/{y}', attribution: '© Test map' };

async function openMap(hasGoogleMapsKey) {
  Constants.expoConfig.extra.hasGoogleMapsKey = hasGoogleMapsKey;
  const { api, engine, go } = await openApp();
  const site = await act(async () => {
    api.mapSettings = async () => ({ file: null, tiles: TILES });
    await refreshMapSettings(engine.device);
    const project = await engine.create('project', { name: 'Bäregg' });
    return engine.create('site', { projectId: project.id, name: 'Seilbahn', lat: 46.886, lon: 7.862 });
  });
  await go('ProjectMap', { projectId: site.projectId });
  return site;
}

test('the phone’s map gets the tiles and the markers, and a long press starts a site there', async () => {
  await openMap(true);
  await screen.findByLabelText('My position', {}, PATIENT);
  expect(screen.getByTestId('tiles').props).toMatchObject({
    offlineMode: true,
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

test('without a Google Maps key, Android draws the map in a WebView, which reports a tap on a marker', async () => {
  const site = await openMap(false);
  const isAndroid = process.env.EXPO_OS === 'android';
  const map = await screen.findByTestId(isAndroid ? 'web-view-map' : 'map', {}, PATIENT);
  expect(screen.queryAllByTestId('map')).toHaveLength(isAndroid ? 0 : 1);
  if (isAndroid) fireEvent(map, 'message', { nativeEvent: { data: JSON.stringify({ type: 'press', id: site.id }) } });
  else fireEvent.press(screen.getByLabelText('Work site Seilbahn'));
  expect(await screen.findByText(/^680\sm north of you$/, {}, PATIENT)).toBeTruthy();
});
