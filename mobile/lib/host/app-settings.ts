import { openSettings } from 'expo-linking';

/** Opens the system's page of the app's permissions. `askAgain` is for where there is none. */
export const openAppSettings = (_askAgain: () => Promise<unknown>): Promise<unknown> => openSettings();
