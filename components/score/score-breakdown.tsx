import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/stack';
import { createStyleHook, usePalette } from '@/components/ui/theme';
import { radii } from '@/constants/theme';
import {
  calculateScore,
  getUnclampedScore,
  MAX_SCORE,
  MAX_SLOPE_PENALTY,
  sortLargestPenaltyFirst,
} from '@/lib/score';
import { describeTerm } from '@/lib/signal-text';
import type { Signals } from '@/lib/site';

import { getPointsColor, PointsText } from './points-text';

export function ScoreBreakdown({ signals }: { signals: Signals }) {
  const styles = useThemedStyles();
  const palette = usePalette();
  const { score, terms } = calculateScore(signals);

  if (terms.length === 0) {
    return (
      <IconText
        icon="check-circle-outline"
        color="success"
        variant="body"
        text="Nothing counts against this spot."
      />
    );
  }
  return (
    <Column gap="xxs">
      <AppText variant="overline">From {MAX_SCORE}</AppText>
      <View role="list" aria-label="Score breakdown">
        {sortLargestPenaltyFirst(terms).map(({ factor, points }) => (
          <Row key={factor} accessible role="listitem" style={styles.term}>
            <AppText style={styles.description}>{describeTerm(signals, factor)}</AppText>
            <View style={styles.track}>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(Math.abs(points) / MAX_SLOPE_PENALTY) * 100}%`,
                    backgroundColor: palette[getPointsColor(points)],
                  },
                ]}
              />
            </View>
            <View style={styles.points}>
              <PointsText points={points} />
            </View>
          </Row>
        ))}
      </View>
      {getUnclampedScore(terms) !== score && (
        <AppText variant="small" color="onSurfaceMuted">
          {score === MAX_SCORE ? `Capped at ${MAX_SCORE}` : 'Stops at 0'}
        </AppText>
      )}
    </Column>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    term: { minHeight: 40 },
    description: { flex: 1 },
    track: {
      width: '26%',
      alignItems: 'flex-end',
      borderRadius: radii.full,
      backgroundColor: palette.surfaceVariant,
    },
    bar: { height: 6, borderRadius: radii.full },
    points: { minWidth: 40, alignItems: 'flex-end' },
  }),
);
