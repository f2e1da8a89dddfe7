import type * as Phone from './keyboard';

// A browser makes room for its keyboard by itself.
export const useIsKeyboardOpen: typeof Phone.useIsKeyboardOpen = () => false;

export const revealFocusedField: typeof Phone.revealFocusedField = () => undefined;
