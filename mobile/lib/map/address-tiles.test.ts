import { loadAddressTile } from './address-tiles';

const PNG = new Uint8Array([0x89, 0x50, 0x4e, 0x47]);
const mockCache = new Map();
jest.mock('./tile-cache', () => ({
  readCachedTile: async (url) => mockCache.get(url),
  cacheTile: async (url, bytes) => void mockCache.set(url, { bytes, fetchedAt: Date.now() }),
}));

const load = () => loadAddressTile('https://tiles.invalid/{z}/{x}/{y}', { z: 3, x: 1, y: 2 });
function answer(status, bytes = new Uint8Array([0x7b, 0x7d])) {
  globalThis.fetch = jest.fn(async () => ({ ok: status === 200, status, arrayBuffer: async () => bytes.buffer }));
}

test('only an image is kept, and for 30 days at most', async () => {
  answer(401);
  await expect(load()).rejects.toMatchObject({ status: 401 });
  answer(200);
  expect([await load(), mockCache.size]).toEqual([undefined, 0]);
  answer(200, PNG);
  await load();
  answer(503);
  expect(await load()).toEqual(PNG);
  mockCache.get('https://tiles.invalid/3/1/2').fetchedAt -= 31 * 24 * 3600 * 1000;
  await expect(load()).rejects.toMatchObject({ status: 503 });
});
