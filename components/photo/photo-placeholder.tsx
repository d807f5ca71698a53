import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { createStyleHook, usePalette } from '@/components/ui/theme';
import { spacing } from '@/constants/theme';

type Props = { caption?: string; style?: StyleProp<ViewStyle> };

const CONTOURS_PATH =
  'M0 22C20 8 38 30 62 18S96 2 120 12M0 40C24 26 40 48 66 36S98 20 120 30M0 88C22 74 44 98 70 86S102 70 120 80M0 106C26 92 46 114 72 104S104 90 120 98';
const TENT_PATH = 'M2 27H42M7 27L22 3L37 27M16 27L22 16L28 27M19 1L22 3L25 1';

/** A line drawing that cannot be mistaken for a photo. */
export function PhotoPlaceholder({ caption, style }: Props) {
  const styles = useThemedStyles();
  const palette = usePalette();

  return (
    <View style={[styles.placeholder, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 120 120"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={CONTOURS_PATH}
          fill="none"
          stroke={palette.divider}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      <Svg width={44} height={29} viewBox="0 0 44 29">
        <Path
          d={TENT_PATH}
          fill="none"
          stroke={palette.outline}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {caption && <AppText variant="overline">{caption}</AppText>}
    </View>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    placeholder: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      overflow: 'hidden',
      backgroundColor: palette.surfaceVariant,
    },
  }),
);
