import { Dimensions } from 'react-native';

/** The text size in the system's settings, as a multiple of the usual one. */
export const readTextScale = (): number => Dimensions.get('window').fontScale;

export const onTextScaleChange = (listener: () => void): void => void Dimensions.addEventListener('change', listener);
