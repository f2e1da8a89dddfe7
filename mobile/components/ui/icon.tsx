import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { FONT, SIZE, TEXT_SCALE, type Colors } from '@/constants/tokens';
import { useTextScale } from '@/hooks/use-text-scale';
import { useColors } from '@/hooks/use-theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** It is decoration: the control or the word beside it carries the meaning. */
export function Icon({ name, size = SIZE.icon, color = 'text' }: Props): ReactElement {
  // A small icon stands in a line of text, and grows with it.
  const scale = Math.min(useTextScale(), size <= FONT.lg ? TEXT_SCALE.large : 1);
  return <MaterialIcons name={name} size={size * scale} color={useColors()[color]} aria-hidden />;
}
