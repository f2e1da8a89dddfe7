import type { ReactElement } from 'react';
import { Pressable, type GestureResponderEvent } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { FONT, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { tapFeedback } from '@/lib/haptics';

interface Props {
  label: string;
  checked: boolean;
  onPress(event: GestureResponderEvent): void;
  /** A round mark selects. A square one finishes. */
  round?: boolean;
}

const ICONS = {
  square: ['check-box-outline-blank', 'check-box'],
  round: ['radio-button-unchecked', 'check-circle'],
} as const;

/** A box as tall as its row, for a gloved thumb. */
export function Tick({ label, checked, onPress, round }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={(event) => (tapFeedback(), onPress(event))}
      style={({ pressed }) => [styles.tick, pressed && styles.pressed]}
    >
      <Icon name={ICONS[round ? 'round' : 'square'][checked ? 1 : 0]} color="primary" size={FONT.xxl} />
    </Pressable>
  );
}

const useStyles = themedStyles((colors) => ({
  tick: {
    width: SIZE.mainAction,
    minHeight: SIZE.mainAction,
    paddingLeft: SPACE.xs,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colors.sunken },
}));
