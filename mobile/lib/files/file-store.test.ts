import { openFileStore } from './file-store';

test('a file is read in pieces, of which the last is short', async () => {
  const store = openFileStore('pieces');
  await store.write('plan', Uint8Array.of(1, 2, 3, 4, 5));
  expect(await store.sizeOf('plan')).toBe(5);
  expect([...(await store.readPiece('plan', 0, 3))]).toEqual([1, 2, 3]);
  expect([...(await store.readPiece('plan', 3, 3))]).toEqual([4, 5]);
});

test('a file of several steps comes back whole', async () => {
  const store = openFileStore('steps');
  const bytes = new Uint8Array(9_000_001);
  for (let at = 0; at < bytes.length; at += 1000) bytes[at] = (at / 1000) % 251;
  await store.write('plan', bytes);
  expect(Buffer.compare(Buffer.from(await store.read('plan')), Buffer.from(bytes))).toBe(0);
});
