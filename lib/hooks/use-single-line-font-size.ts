import { useWindowDimensions } from 'react-native';

import { typography } from '@/constants/theme';

/**
 * Returns the font size of `variant`, reduced until text that is `longestTextEm` wide fits the
 * window less `reservedWidth`. Text that changes continuously then never rewraps or resizes.
 */
export function useSingleLineFontSize(
  variant: keyof typeof typography,
  longestTextEm: number,
  reservedWidth: number,
): number {
  const { width } = useWindowDimensions();
  return Math.min(typography[variant].fontSize, (width - reservedWidth) / longestTextEm);
}
