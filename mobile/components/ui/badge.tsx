import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SIZE, SPACE } from '@/constants/tokens';
import { useColors } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Inline } from './layout';
import { Text } from './text';

/** Each tone's fill, and the colour of text on it. */
export const TONES = {
  neutral: ['sunken', 'text'],
  info: ['accent', 'onBright'],
  success: ['success', 'onBright'],
  warning: ['warning', 'onBright'],
  danger: ['danger', 'onDanger'],
} as const;
export type Tone = keyof typeof TONES;

export function Badge({
  label,
  tone = 'neutral',
  icon,
  maxScale,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
  maxScale?: number;
}): ReactElement {
  const [fill, color] = TONES[tone];
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon name={icon} size={SIZE.smallIcon} color={color} />}
      <Text variant="label" color={color} maxScale={maxScale} style={styles.label}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1, letterSpacing: 0.5 },
});
