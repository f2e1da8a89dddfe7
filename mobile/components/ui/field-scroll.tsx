import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { revealFocusedField } from '@/lib/input/keyboard';

interface Props {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling part of a screen or a sheet. It keeps the field that is being typed in clear of the keyboard. */
export function FieldScroll({ contentStyle, children }: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const hasFocus = useRef(false);
  function reveal(): void {
    if (hasFocus.current) revealFocusedField(scroll.current, offset.current);
  }
  return (
    <ScrollView
      ref={scroll}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onFocus={() => (hasFocus.current = true)}
      onBlur={() => (hasFocus.current = false)}
      onLayout={reveal}
    >
      {children}
    </ScrollView>
  );
}
