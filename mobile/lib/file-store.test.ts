import { openFileStore } from './file-store';

test('a file is read in pieces, of which the last is short', async () => {
  const store = openFileStore('pieces');
  await store.write('plan', Uint8Array.of(1, 2, 3, 4, 5));
  expect(await store.sizeOf('plan')).toBe(5);
  expect([...(await store.readPiece('plan', 0, 3))]).toEqual([1, 2, 3]);
  expect([...(await store.readPiece('plan', 3, 3))]).toEqual([4, 5]);
});
