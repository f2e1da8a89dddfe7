import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { SIZE, type Colors } from '@/constants/tokens';
import { useColors } from '@/hooks/use-theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** It is decoration: the control or the word beside it carries the meaning. */
export function Icon({ name, size = SIZE.icon, color = 'text' }: Props): ReactElement {
  return <MaterialIcons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
