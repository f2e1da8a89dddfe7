import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { awakeTags } from 'expo-keep-awake';
import { PermissionsAndroid } from 'react-native';
import { pairCaliper, setAutoNext } from '@/stores/caliper';
import { openApp, PATIENT } from '@/testing/open-app';
import { caliper } from '@/testing/simulated-caliper';

jest.mock('react-native-ble-plx/src/BleModule', () => ({
  BleModule: jest.requireActual('@/testing/simulated-caliper').nativeBluetooth,
  EventEmitter: jest.requireActual('react-native').NativeEventEmitter,
}));

const sees = (text) => screen.findByText(text, {}, PATIENT);
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);
const happens = (event) => act(async () => void event());
const tap = (text) => sees(text).then((control) => happens(() => fireEvent.press(control)));
const diameters = () => [1, 2].map((n) => screen.getByLabelText(`Diameter ${n}`).props.value);

beforeEach(async () => {
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  caliper.setRadio('PoweredOn');
  caliper.setReachable(true);
  caliper.offer('uart');
  setAutoNext(false);
  await pairCaliper(null);
});

/** The stem form, with a species and a length, after pairing from it. */
async function pairedStemForm() {
  const { engine, go } = await openApp();
  const list = await act(async () => {
    const project = await engine.create('project', { name: 'Bäregg' });
    return engine.create('woodList', { projectId: project.id, name: 'Los 1' });
  });
  await go('StemForm', { woodListId: list.id });
  fireEvent.press(await screen.findByLabelText(/^Species: /, {}, PATIENT));
  await tap('Spruce');
  await type('Length (m)', '4,5');
  await tap('Pair caliper');
  await tap('DPII 4711');
  await sees('Connected to DPII 4711');
  await happens(() => fireEvent.press(screen.getByLabelText('Back')));
  await sees('Diameters (cm)');
  const stems = () => engine.list('stem', { orderBy: ['id'] });
  return { stored: (expected) => waitFor(async () => expect(await stems()).toMatchObject(expected), PATIENT) };
}

test('acceptance check 6: with the caliper paired and the stem form open, a reading of 32 cm fills in 32', async () => {
  const { stored } = await pairedStemForm();
  await happens(() => caliper.send('$PHGF,DIA,M,320,*29'));
  expect(diameters()).toEqual(['32', '']);
  expect(awakeTags.size).toBe(1);
  await tap('Save');
  await stored([{ diametersCm: [32], volumeM3: 0.36, source: 'caliper' }]);
  await waitFor(() => expect(awakeTags.size).toBe(0), PATIENT);
  expect(caliper.scanning).toBe(false);
  expect(await AsyncStorage.getItem('caliper')).toContain('DPII 4711');
});

test('with auto-next each reading saves a stem, but not a repeat or one out of range', async () => {
  const { stored } = await pairedStemForm();
  await tap(/^Auto-next/);
  await happens(() => [32, 32, 4, 41, 27.5].forEach(caliper.measure));
  await sees(/^Stem 3 saved/);
  await sees(/^4 cm was ignored/);
  await stored([32, 41, 27.5].map((cm) => ({ species: 'Spruce', lengthM: 4.5, diametersCm: [cm], source: 'caliper' })));
  expect(diameters()).toEqual(['', '']);
});

test('a lost caliper is reported, typing goes on, and it reconnects by itself', async () => {
  const { stored } = await pairedStemForm();
  await happens(() => caliper.setReachable(false));
  await sees(/^DPII 4711 is disconnected/);
  await type('Diameter 1', '38');
  caliper.setReachable(true);
  await sees('Connected to DPII 4711');
  await happens(() => caliper.setRadio('PoweredOff'));
  await sees(/^Bluetooth is off/);
  await happens(() => caliper.setRadio('PoweredOn'));
  await sees('Connected to DPII 4711');
  await happens(() => caliper.measure(42));
  await tap('Save');
  await stored([{ diametersCm: [38, 42], source: 'manual' }]);
});

test('another kind of device is turned down, and a forgotten caliper is disconnected', async () => {
  await (await openApp()).go('Caliper');
  await tap('Headset');
  await sees(/not a supported caliper/);
  expect(caliper.connected).toBe(false);
  await tap('DPII 4711');
  await sees('Connected to DPII 4711');
  await tap('Forget caliper');
  await sees('No caliper is paired.');
  await waitFor(() => expect(caliper.connected).toBe(false));
});

test('denied Bluetooth is explained, and nothing is scanned', async () => {
  if (process.env.EXPO_OS === 'android') PermissionsAndroid.check.mockResolvedValue(false);
  else caliper.setRadio('Unauthorized');
  await (await openApp()).go('Caliper');
  await sees(/may not use Bluetooth/);
  await sees('Open settings');
  expect(caliper.scanning).toBe(false);
});

test('a caliper with Haglöf’s own service is read, and its other lines are shown', async () => {
  caliper.offer('haglof');
  await (await openApp()).go('Caliper');
  await sees(/No caliper model has been confirmed/);
  await tap('DPII 4711');
  await sees('Connected to DPII 4711');
  await happens(() => caliper.measure(27.5));
  await sees('27.5 cm');
  await happens(() => caliper.send('\x02D 0275'));
  await sees('<02>D 0275');
});
