import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Image } from 'react-native';
import { NativeTiledMap } from './native-map';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'Map',
  UrlTile: 'Tiles',
  Marker: 'Marker',
  Polygon: 'Polygon',
}));

const START = { south: 46.88, west: 7.85, north: 46.89, east: 7.87 };
const pin = (id) => ({ id, kind: 'site', lat: 46.5, lon: 7.5, label: id });
const sourceOf = (load) => ({ minZoom: 8, maxZoom: 14, load });
const part = (type) => screen.UNSAFE_getByType(type);

test('a marker is never taken off the map, and one that is not needed cannot be seen or pressed', () => {
  const props = { source: sourceOf(async () => undefined), start: START, onPress: jest.fn() };
  render(<NativeTiledMap {...props} markers={[pin('a'), pin('b')]} />);
  screen.rerender(<NativeTiledMap {...props} markers={[pin('b')]} />);
  const markers = screen.UNSAFE_getAllByType('Marker');
  expect(markers.map(({ props }) => props.opacity)).toEqual([1, 0]);
  for (const marker of markers) marker.props.onPress();
  expect(props.onPress.mock.calls).toEqual([['b']]);
});

test('the library draws only what the app has put into its folder, at the size that the tiles have', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 512, height: 512 });
  const source = sourceOf(async ({ z }) =>
    z === 14 ? new Uint8Array([1, 2]) : Promise.reject(new Error('No signal')),
  );
  render(<NativeTiledMap source={source} start={START} markers={[]} />);
  const { urlTemplate, tileCachePath } = part('Tiles').props;
  fireEvent(part('Map'), 'layout', { nativeEvent: { layout: { width: 390 } } });
  await waitFor(() => expect(part('Tiles').props.urlTemplate).not.toBe(urlTemplate), { timeout: 10_000 });
  expect(part('Tiles').props).toMatchObject({ offlineMode: true, tileSize: 512, maximumNativeZ: 14 });
  const isThere = (path) => new File(tileCachePath, path).exists;
  expect([isThere('14/8549/5770'), isThere('13/4274/2885')]).toEqual([true, false]);
});
