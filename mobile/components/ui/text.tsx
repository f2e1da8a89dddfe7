import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { FONT, type Colors } from '@/constants/tokens';
import { useColors } from '@/hooks/use-theme';

interface Props extends TextProps {
  /** `title`, `heading` and `label` are in capitals. What people typed takes one of the others. */
  variant?: keyof typeof styles;
  color?: keyof Colors;
}

export function Text({ variant = 'body', color, style, ...props }: Props): ReactElement {
  const colors = useColors();
  const tone = color ?? (variant === 'detail' ? 'secondaryText' : 'text');
  return <NativeText {...props} style={[styles[variant], { color: colors[tone] }, style]} />;
}

const capitals = { textTransform: 'uppercase', letterSpacing: 1 } as const;

const styles = StyleSheet.create({
  body: { fontSize: FONT.md },
  strong: { fontSize: FONT.md, fontWeight: '700' },
  detail: { fontSize: FONT.sm },
  name: { fontSize: FONT.lg, fontWeight: '900' },
  title: { fontSize: FONT.lg, fontWeight: '900', ...capitals },
  heading: { fontSize: FONT.sm, fontWeight: '900', ...capitals },
  label: { fontSize: FONT.xs, fontWeight: '700', ...capitals },
  figure: { fontSize: FONT.lg, fontWeight: '800', fontVariant: ['tabular-nums'] },
  large: { fontSize: FONT.xl, fontWeight: '900', fontVariant: ['tabular-nums'] },
  display: { fontSize: FONT.display, fontWeight: '900', fontVariant: ['tabular-nums'] },
});
