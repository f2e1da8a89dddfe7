import type { GestureResponderEvent } from 'react-native';
import { SIZE } from '@/constants/tokens';

const BOUNCE_MS = 300;
let last = { at: 0, y: 0 };

/** A gloved finger often taps twice. By the second tap the next task has moved under it, and must not be finished. */
export function isBounce(event: GestureResponderEvent | undefined): boolean {
  const tap = { at: Date.now(), y: event?.nativeEvent.pageY ?? NaN };
  if (tap.at - last.at < BOUNCE_MS && Math.abs(tap.y - last.y) < SIZE.touch / 2) return true;
  last = tap;
  return false;
}
