import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { PointsText } from '@/components/score/points-text';
import { AppText } from '@/components/ui/app-text';
import { createStyleHook } from '@/components/ui/theme';
import { spacing, touchTarget } from '@/constants/theme';
import { useUnits } from '@/lib/data/queries';
import { getFactorPoints, SCORE_FACTORS } from '@/lib/score';
import { FACTOR_LABELS, formatFactorValue } from '@/lib/signal-text';
import type { Site } from '@/lib/site';

import { ComparisonColumnHeader } from './comparison-column-header';

const LABEL_WIDTH = 58;
const MIN_COLUMN_WIDTH = 96;
const MAX_COLUMN_WIDTH = 146;
const MAX_TEXT_SCALE = 1.4;

type Props = { sites: Site[]; leaderId: string | undefined; onOpenSite: (siteId: string) => void };

/** One column per site and one row per factor. The row labels stay in view while it scrolls. */
export function ComparisonTable({ sites, leaderId, onOpenSite }: Props) {
  const styles = useThemedStyles();
  const units = useUnits();
  const { width, fontScale } = useWindowDimensions();
  const scrollX = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler((event) => {
    'worklet';
    scrollX.set(event.contentOffset.x);
  });

  const textScale = Math.min(fontScale, MAX_TEXT_SCALE);
  const labelWidth = LABEL_WIDTH * textScale;
  const equalShare = (width - 2 * spacing.gutter - labelWidth) / sites.length;
  const cellStyle = [
    styles.cell,
    { width: Math.max(MIN_COLUMN_WIDTH * textScale, Math.min(MAX_COLUMN_WIDTH, equalShare)) },
  ];

  return (
    <Animated.ScrollView
      horizontal
      onScroll={onScroll}
      scrollEventThrottle={16}
      bounces={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <TableRow label="" labelWidth={labelWidth} scrollX={scrollX}>
        {sites.map((site) => (
          <View key={site.id} style={cellStyle}>
            <ComparisonColumnHeader
              site={site}
              isLeader={site.id === leaderId}
              onPress={() => onOpenSite(site.id)}
            />
          </View>
        ))}
      </TableRow>
      {SCORE_FACTORS.map((factor) => (
        <TableRow
          key={factor}
          label={FACTOR_LABELS[factor]}
          labelWidth={labelWidth}
          scrollX={scrollX}
        >
          {sites.map((site) => {
            const value = formatFactorValue(site, factor, units);
            const points = getFactorPoints(site, factor);
            return (
              <View
                key={site.id}
                accessible
                role="group"
                aria-label={`${site.name}, ${FACTOR_LABELS[factor]}: ${value}, ${points} points`}
                style={cellStyle}
              >
                <AppText variant="small" centered maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                  {value}
                </AppText>
                {points !== 0 && <PointsText points={points} />}
              </View>
            );
          })}
        </TableRow>
      ))}
    </Animated.ScrollView>
  );
}

type RowProps = {
  label: string;
  labelWidth: number;
  scrollX: SharedValue<number>;
  children: ReactNode;
};

function TableRow({ label, labelWidth, scrollX, children }: RowProps) {
  const styles = useThemedStyles();
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  return (
    <View style={styles.row}>
      <Animated.View style={[styles.label, { width: labelWidth }, pinnedStyle]}>
        <AppText variant="small" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {label}
        </AppText>
      </Animated.View>
      {children}
    </View>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    scroll: { flexGrow: 0, marginRight: -spacing.gutter },
    content: { flexDirection: 'column', paddingRight: spacing.gutter },
    row: {
      minHeight: touchTarget.primary,
      flexDirection: 'row',
      borderBottomWidth: 1,
      borderBottomColor: palette.divider,
    },
    label: { zIndex: 1, justifyContent: 'center', backgroundColor: palette.background },
    cell: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xxs,
      paddingVertical: 6,
    },
  }),
);
