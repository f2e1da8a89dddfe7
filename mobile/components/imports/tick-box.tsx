import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { SIZE, SPACE } from '@/constants/tokens';

/** The box at the start of a row, in a list from which several are chosen. */
export function TickBox({ label, ticked, toggle }: { label: string; ticked: boolean; toggle(): void }): ReactElement {
  return (
    <Tap
      role="checkbox"
      aria-checked={ticked}
      aria-label={label}
      onPress={toggle}
      style={({ pressed }) => [styles.box, pressed && styles.pressed]}
    >
      <Icon name={ticked ? 'check-box' : 'check-box-outline-blank'} color="primary" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  box: { minWidth: SIZE.touch, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: SPACE.md },
  pressed: { opacity: 0.6 },
});
