import { Fragment } from 'react';

/** A browser has its own gestures. Gesture Handler, with the Reanimated that it loads, would slow every start. */
export const GestureRoot = Fragment;
