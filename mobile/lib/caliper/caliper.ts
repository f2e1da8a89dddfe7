import { fromBase64 } from '@exodus/bytes/base64.js';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

/** Where a caliper may send its lines: Nordic UART, and Haglöf's own service. */
const CHANNELS = [
  { service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e', notifies: '6e400003-b5a3-f393-e0a9-e50e24dcca9e' },
  { service: '9e000000-f685-4ea5-b58a-85287cb04965', notifies: '9e010000-f685-4ea5-b58a-85287cb04965' },
];
const CONNECT_TIMEOUT_MS = 15_000;
const ANDROID_12 = 31;

export type Radio = 'starting' | 'on' | 'off' | 'denied' | 'unsupported';

export interface CaliperDevice {
  id: string;
  name: string;
}

export interface LinkEvents {
  /** A device with both services may send on both, so each piece names its own. */
  onText(piece: string, service: string): void;
  onLost(): void;
}

const RADIOS: Record<State, Radio> = {
  [State.Unknown]: 'starting',
  [State.Resetting]: 'starting',
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
};

export const HAS_BLUETOOTH: boolean = true;

/** The library keeps one manager. Making it is what brings up the permission prompt on iOS, so it is made late. */
const bluetooth = (): BleManager => new BleManager();

/** Whether Android lets the app scan and connect. iOS tells of a refusal through `watchRadio`. */
export async function mayUseBluetooth(how: 'ask' | 'check'): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } = PermissionsAndroid.PERMISSIONS;
  // The library's manifest declares its scans `neverForLocation`, which counts from Android 12.
  const needed = Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  if (how === 'ask') await PermissionsAndroid.requestMultiple(needed);
  return (await Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)))).every(Boolean);
}

/** Tells the radio's state now and at each change. Returns the function that stops it. */
export function watchRadio(listener: (radio: Radio) => void): () => void {
  const subscription = bluetooth().onStateChange((state) => listener(RADIOS[state]), true);
  return () => subscription.remove();
}

/** A caliper need not advertise its service, so every device with a name is reported. Returns the function that stops it. */
export function scan(onFound: (device: CaliperDevice) => void, onError: (error: Error) => void): () => void {
  bluetooth()
    .startDeviceScan(null, null, (error, device) => {
      if (!device) return error && onError(error);
      const isCaliper = CHANNELS.some(({ service }) => device.serviceUUIDs?.includes(service));
      const name = device.localName ?? device.name ?? (isCaliper ? device.id : null);
      if (name) onFound({ id: device.id, name });
    })
    .catch(onError);
  return () => void bluetooth().stopDeviceScan().catch(onError);
}

/** Connects and listens. Resolves to the function that hangs up, or to nothing if the device is no caliper. */
export async function connect(id: string, { onText, onLost }: LinkEvents): Promise<(() => Promise<void>) | undefined> {
  const manager = bluetooth();
  // The library rejects this if the connection has gone already, which is the wanted outcome.
  const disconnect = (): Promise<unknown> => manager.cancelDeviceConnection(id).catch(() => undefined);
  let channels: typeof CHANNELS;
  try {
    await manager.connectToDevice(id, { timeout: CONNECT_TIMEOUT_MS });
    await manager.discoverAllServicesAndCharacteristicsForDevice(id);
    const services = await manager.servicesForDevice(id);
    channels = CHANNELS.filter(({ service }) => services.some(({ uuid }) => uuid === service));
    if (channels.length === 0) return void (await disconnect());
  } catch (error) {
    await disconnect();
    throw error;
  }

  let open = true;
  let listening = channels.length;
  const subscriptions = [
    manager.onDeviceDisconnected(id, lose),
    ...channels.map(({ service, notifies }) =>
      manager.monitorCharacteristicForDevice(id, service, notifies, (error, characteristic) => {
        if (error) listening--;
        if (listening === 0) lose();
        else if (open && characteristic?.value)
          onText(new TextDecoder().decode(fromBase64(characteristic.value)), service);
      }),
    ),
  ];
  async function hangUp(): Promise<void> {
    open = false;
    for (const subscription of subscriptions) subscription.remove();
    await disconnect();
  }
  function lose(): void {
    if (open) void hangUp().then(onLost);
  }
  return hangUp;
}
