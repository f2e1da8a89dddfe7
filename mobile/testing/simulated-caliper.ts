import { DeviceEventEmitter } from 'react-native';

const UART = '6e400001-b5a3-f393-e0a9-e50e24dcca9e';
const HAGLOF = '9e000000-f685-4ea5-b58a-85287cb04965';
const NOTIFIES = { [UART]: '6e400003-b5a3-f393-e0a9-e50e24dcca9e', [HAGLOF]: '9e010000-f685-4ea5-b58a-85287cb04965' };
const CALIPER = { id: 'C4:64:E3:00:00:01', name: 'DPII 4711', services: [UART] };
const HEADSET = { id: 'C4:64:E3:00:00:02', name: 'Headset', services: ['0000180f-0000-1000-8000-00805f9b34fb'] };
const NAMELESS = { id: 'C4:64:E3:00:00:03', name: null, services: [] };
const DEVICES = [CALIPER, HEADSET, NAMELESS];

const emit = (event, value) => DeviceEventEmitter.emit(event, value);
const deviceOf = (id) => ({
  id,
  name: DEVICES.find((device) => device.id === id).name,
  localName: null,
  serviceUUIDs: null,
});
/** The native side reports an error as JSON, with one of the library's `BleErrorCode`s. */
const failure = (errorCode) => new Error(JSON.stringify({ errorCode }));
const [CANCELLED, CONNECTION_FAILED, DISCONNECTED, NOT_CONNECTED, NO_CHARACTERISTIC] = [2, 200, 201, 205, 404];

let [radio, reachable, connectedId, monitor] = ['PoweredOn', true, undefined, undefined];

function endMonitor(errorCode) {
  monitor?.reject(failure(errorCode));
  monitor = undefined;
}

function drop() {
  const id = connectedId;
  connectedId = undefined;
  endMonitor(DISCONNECTED);
  if (id) emit('DisconnectionEvent', [null, deviceOf(id)]);
}

/** Stands in for the native module of `react-native-ble-plx`, after its `BleModuleInterface`. The library's JavaScript is real. */
export const nativeBluetooth = {
  ...Object.fromEntries(
    ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'].map((event) => [event, event]),
  ),
  addListener() {},
  removeListeners() {},
  createClient() {},
  state: async () => radio,
  async startDeviceScan() {
    caliper.scanning = true;
    for (const { id } of [...DEVICES, ...DEVICES]) emit('ScanEvent', [null, deviceOf(id)]);
  },
  stopDeviceScan: async () => void (caliper.scanning = false),
  isDeviceConnected: async (id) => id === connectedId,
  async connectToDevice(id) {
    if (!reachable || radio !== 'PoweredOn') throw failure(CONNECTION_FAILED);
    return deviceOf((connectedId = id));
  },
  async cancelDeviceConnection(id) {
    if (id !== connectedId) throw failure(NOT_CONNECTED);
    drop();
    return deviceOf(id);
  },
  discoverAllServicesAndCharacteristicsForDevice: async (id) => deviceOf(id),
  servicesForDevice: async (id) => DEVICES.find((device) => device.id === id).services.map((uuid) => ({ uuid })),
  monitorCharacteristicForDevice: (id, service, characteristic, transactionId) =>
    new Promise((_resolve, reject) => {
      if (id !== connectedId || characteristic !== NOTIFIES[service]) reject(failure(NO_CHARACTERISTIC));
      else monitor = { transactionId, reject };
    }),
  cancelTransaction: async (transactionId) => void (monitor?.transactionId === transactionId && endMonitor(CANCELLED)),
};

/** What happens to the caliper and to the phone's radio. */
export const caliper = {
  scanning: false,
  get connected() {
    return connectedId !== undefined;
  },
  /** Sends a line as a Haglöf caliper does, in pieces of 20 bytes. */
  send(line) {
    for (const piece of `${line}\r\n`.match(/[^]{1,20}/g))
      if (monitor) emit('ReadEvent', [null, { value: Buffer.from(piece).toString('base64') }, monitor.transactionId]);
  },
  measure(cm) {
    const body = `PHGF,DIA,M,${cm * 10},`;
    const checksum = Buffer.from(body).reduce((sum, byte) => sum ^ byte);
    caliper.send(`$${body}*${checksum.toString(16).padStart(2, '0')}`);
  },
  offer(service: 'uart' | 'haglof') {
    CALIPER.services = [service === 'uart' ? UART : HAGLOF];
  },
  setReachable(value) {
    reachable = value;
    if (!value) drop();
  },
  setRadio(state) {
    radio = state;
    if (state !== 'PoweredOn') drop();
    emit('StateChangeEvent', state);
  },
};
