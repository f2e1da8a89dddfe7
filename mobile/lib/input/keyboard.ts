import { useSyncExternalStore } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';

/** Room for the line under a field, which holds its hint or its error. */
const MARGIN = 32;

function subscribe(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

export const useIsKeyboardOpen = (): boolean => useSyncExternalStore(subscribe, () => Keyboard.isVisible());

/**
 * Scrolls until the field that is being typed in is whole in view. `KeyboardAvoidingView` only makes the scroll view
 * shorter, after the system has placed the field, so that it can end up behind the footer.
 */
export function revealFocusedField(scroll: ScrollView | null, offset: number): void {
  const field = TextInput.State.currentlyFocusedInput();
  if (!scroll || !field) return;
  scroll.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
    field.measureInWindow((_fieldX, fieldTop, _fieldWidth, fieldHeight) => {
      const hidden = fieldTop + fieldHeight + MARGIN - (top + height);
      // Of a field that is taller than the view, the top stays.
      const distance = Math.min(hidden, fieldTop - top);
      if (distance > 0) scroll.scrollTo({ y: offset + distance });
    });
  });
}
