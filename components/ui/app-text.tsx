import { createContext, use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography, type ColorToken } from '@/constants/theme';

import { usePalette } from './theme';

export type TextVariant = keyof typeof typography;

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  centered?: boolean;
};

// As in the system type ramps, large styles grow less than body text.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.3,
  heading: 1.5,
  subheading: 1.7,
};

/** Limits the font scale of all text below it, where there is no room to scroll. */
export const FontScaleLimitContext = createContext(2);

export function AppText({
  variant = 'body',
  color,
  centered,
  maxFontSizeMultiplier,
  style,
  ...textProps
}: Props) {
  const fontScaleLimit = use(FontScaleLimitContext);
  const palette = usePalette();
  const colorToken = color ?? (variant === 'overline' ? 'onSurfaceMuted' : 'onSurface');

  return (
    <Text
      maxFontSizeMultiplier={Math.min(
        fontScaleLimit,
        maxFontSizeMultiplier ?? MAX_FONT_SCALES[variant] ?? Infinity,
      )}
      {...textProps}
      style={[styles[variant], { color: palette[colorToken] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
