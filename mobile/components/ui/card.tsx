import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { hardShadow, OUTLINE, RADIUS, SHADOW_OFFSET, SPACE } from '@/constants/tokens';
import { themedStyles } from '@/hooks/use-theme';
import { Text } from './text';

/** For summaries. A screen has one bold card. Further ones are `plain`: sunken, since an outline means "press here". */
export function Card({ children, plain }: { children: ReactNode; plain?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, plain ? styles.plain : styles.bold]}>{children}</View>;
}

/** A figure under its label. */
export function Figure({
  label,
  value,
  size = 'large',
}: {
  label: string;
  value: string;
  size?: 'figure' | 'large' | 'display';
}): ReactElement {
  return (
    <View>
      <Text variant="label" color="secondaryText">
        {label}
      </Text>
      <Text variant={size} maxScale={size === 'display' ? 1.2 : undefined}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.card },
  plain: { backgroundColor: colors.sunken },
  bold: {
    marginBottom: SHADOW_OFFSET,
    borderWidth: OUTLINE.thick,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    ...hardShadow(colors.outline),
  },
}));
