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

export function AppText({ variant = 'body', color, centered, style, ...textProps }: Props) {
  const palette = usePalette();
  const colorToken = color ?? (variant === 'overline' ? 'onSurfaceMuted' : 'onSurface');

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...textProps}
      style={[styles[variant], { color: palette[colorToken] }, centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
