import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { FONT, type Colors } from '@/constants/tokens';
import { fontSizeAt, useTextScale } from '@/hooks/use-text-scale';
import { useColors } from '@/hooks/use-theme';

export interface TextProps extends Omit<NativeTextProps, 'maxFontSizeMultiplier'> {
  /** `title`, `heading` and `label` are in capitals. What people typed takes one of the others. */
  variant?: keyof typeof styles;
  color?: keyof Colors;
  /** For the frame of a screen, which must leave room for the content. */
  maxScale?: number;
  maxSize?: number;
}

export function Text({
  variant = 'body',
  color,
  maxScale = Infinity,
  maxSize = Infinity,
  numberOfLines,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const tone = color ?? (variant === 'detail' ? 'secondaryText' : 'text');
  const scale = Math.min(useTextScale(), maxScale);
  const fontSize = Math.min(
    fontSizeAt(StyleSheet.flatten(style)?.fontSize ?? styles[variant].fontSize, scale),
    maxSize,
  );
  return (
    <NativeText
      {...props}
      allowFontScaling={false}
      // Larger text gets more lines, so that it says no less.
      numberOfLines={numberOfLines && Math.max(numberOfLines, Math.round(numberOfLines * scale))}
      style={[AS_ON_A_PHONE, styles[variant], { color: colors[tone] }, style, { fontSize }]}
    />
  );
}

/** Left alone, a browser shrinks text in a row where a phone would not, and never below its longest word. */
const AS_ON_A_PHONE = { flexShrink: 0, minWidth: 0, maxWidth: '100%' } as const;
const capitals = { textTransform: 'uppercase', letterSpacing: 1 } as const;

const styles = StyleSheet.create({
  body: { fontSize: FONT.md },
  strong: { fontSize: FONT.md, fontWeight: '700' },
  detail: { fontSize: FONT.sm },
  caption: { fontSize: FONT.xs },
  name: { fontSize: FONT.lg, fontWeight: '900' },
  title: { fontSize: FONT.lg, fontWeight: '900', ...capitals },
  heading: { fontSize: FONT.sm, fontWeight: '900', ...capitals },
  label: { fontSize: FONT.xs, fontWeight: '700', ...capitals },
  figure: { fontSize: FONT.lg, fontWeight: '800', fontVariant: ['tabular-nums'] },
  large: { fontSize: FONT.xl, fontWeight: '900', fontVariant: ['tabular-nums'] },
  display: { fontSize: FONT.display, fontWeight: '900', fontVariant: ['tabular-nums'] },
});
