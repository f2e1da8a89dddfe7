import type * as Phone from './caliper';

// In the browser, diameters are typed, by hand or by a caliper in keyboard mode.
export const HAS_BLUETOOTH: typeof Phone.HAS_BLUETOOTH = false;

export const mayUseBluetooth: typeof Phone.mayUseBluetooth = async () => true;

export const watchRadio: typeof Phone.watchRadio = (listener) => {
  listener('unsupported');
  return () => undefined;
};

export const scan: typeof Phone.scan = () => () => undefined;

export const connect: typeof Phone.connect = async () => undefined;
