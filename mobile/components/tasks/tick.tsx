import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/icon';
import { FONT, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { tapFeedback } from '@/lib/input/haptics';
import { Tap } from '@/components/ui/tap';

interface Props {
  label: string;
  checked: boolean;
  onPress(): void;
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
    <Tap
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={onPress}
      onPressIn={tapFeedback}
      style={({ pressed }) => [styles.tick, pressed && styles.pressed]}
    >
      <Icon name={ICONS[round ? 'round' : 'square'][checked ? 1 : 0]} color="primary" size={FONT.xxl} />
    </Tap>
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
