import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'token';
/** The background task must be able to read it while the phone is locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => getItemAsync(KEY, OPTIONS);

export const writeToken = (token: string | null): Promise<void> =>
  token ? setItemAsync(KEY, token, OPTIONS) : deleteItemAsync(KEY, OPTIONS);
