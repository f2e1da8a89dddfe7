import type * as Phone from './text-scale';

const USUAL_FONT_SIZE = 16;

export const readTextScale: typeof Phone.readTextScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;

/** No event tells of it, but the user comes back from the browser's settings. */
export const onTextScaleChange: typeof Phone.onTextScaleChange = (listener) => addEventListener('focus', listener);
