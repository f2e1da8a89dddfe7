import type { View } from 'react-native';

/** Resolves once the camera inside this view gives its best picture. A phone's does from the start. */
export const raiseResolution = async (_frame: View | null): Promise<void> => undefined;
