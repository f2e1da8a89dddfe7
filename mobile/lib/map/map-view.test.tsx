import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MapView } from './map-view';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'Map',
  UrlTile: 'Tiles',
  Marker: 'Marker',
  Polygon: 'Polygon',
}));

const RETINA = 'https://tiles.example.ch/256/{z}/{x}/{y}@2x?token=1';
const START = { south: 46, west: 7, north: 47, east: 8 };
const pin = (id, kind = 'site') => ({ id, kind, lat: 46.5, lon: 7.5, label: id });
const mapOf = (markers, urlTemplate = RETINA) => <MapView tiles={{ urlTemplate }} start={START} markers={markers} />;
const part = (type) => screen.UNSAFE_getByType(type);

test('Android’s map is made anew for another set of places, where the user left it', () => {
  const moved = { latitude: 46.9, longitude: 7.8, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  render(mapOf([pin('a')]));
  const { initialRegion } = part('Map').props;
  fireEvent(part('Map'), 'regionChangeComplete', moved);
  screen.rerender(mapOf([pin('a'), pin('me', 'me')]));
  expect(part('Map').props.initialRegion).toBe(initialRegion);
  screen.rerender(mapOf([pin('a'), pin('b'), pin('me', 'me')]));
  expect(part('Map').props.initialRegion).toBe(Platform.OS === 'android' ? moved : initialRegion);
});

test('each tile address has its own size and its own cache', () => {
  const [retina, plain] = [RETINA, RETINA.replace('@2x', '')].map(
    (url) => (render(mapOf([], url)), part('Tiles').props),
  );
  expect([retina.tileSize, plain.tileSize]).toEqual([512, 256]);
  expect(retina.tileCachePath).not.toBe(plain.tileCachePath);
});
