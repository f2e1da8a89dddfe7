import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';

/** A list's filters, in one line that scrolls sideways. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" style={styles.bar} contentContainerStyle={styles.chips}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
});
