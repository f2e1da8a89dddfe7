import type { ReactElement } from 'react';
import { FONT, OUTLINE, RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { Tap } from './tap';

export interface Option<T = string> {
  value: T;
  label: string;
  detail?: string;
}

const TICK = 20;

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
  icon?: IconName;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, selected, onPress, icon, role = 'checkbox' }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'onPrimary' : 'text';
  const shownIcon = icon ?? (selected ? 'check' : undefined);
  return (
    <Tap
      role={role}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [
        styles.chip,
        !icon && (selected ? styles.ticked : styles.unticked),
        pressed && styles.pressed,
        selected && styles.selected,
      ]}
    >
      {shownIcon && <Icon name={shownIcon} size={TICK} color={color} />}
      <Text variant="strong" color={color} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

/** One of a few options, all in view. */
export function Choice<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
}

/** A setting that is on or off. */
export function Toggle({
  label,
  value,
  onChange,
}: {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Tap
      role="checkbox"
      aria-checked={value}
      aria-label={label}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
    >
      <Icon name={value ? 'check-box' : 'check-box-outline-blank'} color="primary" size={FONT.xxl} />
      <Text style={styles.label}>{label}</Text>
    </Tap>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: SIZE.touch,
    minWidth: SIZE.mainAction,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    borderWidth: OUTLINE.thin,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
  },
  // The tick takes its room from the padding, so that no chip moves from under the finger.
  unticked: { paddingHorizontal: SPACE.xs + (TICK + SPACE.xs) / 2 },
  ticked: { paddingHorizontal: SPACE.xs },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  pressed: { backgroundColor: colors.sunken },
  label: { flexShrink: 1 },
  toggle: { minHeight: SIZE.touch, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
}));
