import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { isTurned } from './orientation';

const picture = () => sharp({ create: { width: 4, height: 2, channels: 3, background: 'green' } });

test('every EXIF orientation but the first is turned', async () => {
  const turned = [];
  for (let orientation = 1; orientation <= 8; orientation++)
    turned.push(isTurned(await picture().withMetadata({ orientation }).jpeg().toBuffer()));
  expect(turned).toEqual([false, true, true, true, true, true, true, true]);
  expect(isTurned(await picture().jpeg().toBuffer())).toBe(false);
});

test('reads the big-endian EXIF of an iPhone', () => {
  const hex = 'ffd8 ffe1 0022 457869660000 4d4d002a00000008 0001 011200030000000100060000 00000000';
  expect(isTurned(Buffer.from(hex.replaceAll(' ', ''), 'hex'))).toBe(true);
});

test('a cut or damaged photo is never an error', async () => {
  const jpeg = await picture().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  fc.assert(
    fc.property(fc.nat(120), fc.nat(120), fc.nat(255), (length, at, byte) => {
      expect(
        isTurned(
          Uint8Array.from(jpeg)
            .fill(byte, at, at + 1)
            .slice(0, length),
        ),
      ).toBeTypeOf('boolean');
    }),
    { seed: 1, numRuns: 2000 },
  );
});
