import type * as Phone from './app-settings';

/** A page cannot open the browser's settings. Asking again shows its prompt, or picks up a change made there. */
export const openAppSettings: typeof Phone.openAppSettings = (askAgain) => askAgain();
