import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';
import type * as Phone from './qr-decoder';

const overrides = { locateFile: (): string => Asset.fromModule(decoder).uri };

/** Left alone, the decoder would fetch its WebAssembly from a CDN, which fails in the forest. */
export const prepareQrDecoder: typeof Phone.prepareQrDecoder = async () => {
  (await import('barcode-detector')).prepareZXingModule({ overrides });
};
