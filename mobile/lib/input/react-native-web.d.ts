declare module 'react-native-web' {
  /** Makes a DOM element that takes React Native styles. */
  export function unstable_createElement(tag: string, props: object): import('react').ReactElement;
}
