const SIGNATURES = [
  { type: 'image/png', at: 1, text: 'PNG' },
  { type: 'image/jpeg', at: 0, text: '\xff\xd8\xff' },
  { type: 'image/webp', at: 8, text: 'WEBP' },
];

/** The type of a raster tile, by its first bytes. An error page or a vector tile has none. */
export const tileTypeOf = (bytes: Uint8Array): string | undefined =>
  SIGNATURES.find(({ at, text }) => String.fromCharCode(...bytes.subarray(at, at + text.length)) === text)?.type;
