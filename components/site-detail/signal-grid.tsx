import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { spacing } from '@/constants/theme';
import { formatBearing } from '@/lib/bearing';
import { useUnits } from '@/lib/data/queries';
import { useIsCompact } from '@/lib/hooks/use-is-compact';
import type { ScoreFactor } from '@/lib/score';
import { FACTOR_LABELS, formatFactorValue, WATER_TYPE_LABELS } from '@/lib/signal-text';
import { SHELTER_LEVELS, type Signals } from '@/lib/site';

/** Every recorded signal, as a serif value over its label. */
export function SignalGrid({ signals }: { signals: Signals }) {
  const units = useUnits();
  const isCompact = useIsCompact();
  const createFigure = (factor: ScoreFactor) => ({
    label: FACTOR_LABELS[factor],
    value: formatFactorValue(signals, factor, units),
  });

  const figures = [
    createFigure('slope'),
    {
      label: 'Downhill',
      value: signals.slopeDeg === 0 ? 'Level' : formatBearing(signals.slopeHeadingDeg),
    },
    createFigure('ground'),
    createFigure('wind'),
    {
      label: 'Wind from',
      value: signals.windFromDeg === null ? '–' : formatBearing(signals.windFromDeg),
    },
    { label: 'Shelter', value: `${signals.shelterFeel}/${SHELTER_LEVELS.length}` },
    createFigure('water'),
    {
      label: 'Water type',
      value: signals.waterType === 'none' ? '–' : WATER_TYPE_LABELS[signals.waterType],
    },
    createFigure('treeCover'),
    createFigure('deadTreeHazard'),
    createFigure('lowPoint'),
  ];

  return (
    <View style={styles.grid}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={isCompact ? styles.half : styles.third}>
          <AppText variant="subheading" maxFontSizeMultiplier={1.4}>
            {value}
          </AppText>
          <AppText variant="overline">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  third: { width: '33.3%' },
  half: { width: '50%' },
});
