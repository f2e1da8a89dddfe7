import { useWindowDimensions } from 'react-native';

const LOW_HEIGHT = 500;

/** Whether the window is as low as a phone that is held sideways. */
export function useIsLow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < LOW_HEIGHT && width > height;
}
