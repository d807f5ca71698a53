import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { createStyleHook } from '@/components/ui/theme';
import { createMeasurementSelector } from '@/constants/guide/topics';
import { radii } from '@/constants/theme';
import type { GuideTopicId } from '@/lib/guide-topic';
import type { Units } from '@/lib/units';

import { LeaveNoTraceFigure, SlopeFigure, WaterFigure } from './figures/ground-figures';
import {
  FIGURE_HEIGHT,
  FIGURE_WIDTH,
  ThumbnailContext,
  type FigureProps,
} from './figures/primitives';
import {
  MorningBreakdownFigure,
  StakesAndGuylinesFigure,
  VestibuleFigure,
} from './figures/tent-figures';
import {
  FrostHollowsFigure,
  LightningFigure,
  NightWindShiftsFigure,
  WindCorridorsFigure,
} from './figures/weather-figures';

type Props = {
  topicId: GuideTopicId;
  units: Units;
  /** Omits the annotations and thickens the strokes. */
  thumbnail?: boolean;
};

const FIGURES: Record<GuideTopicId, ComponentType<FigureProps>> = {
  windCorridors: WindCorridorsFigure,
  frostHollows: FrostHollowsFigure,
  nightWindShifts: NightWindShiftsFigure,
  lightning: LightningFigure,
  slope: SlopeFigure,
  water: WaterFigure,
  leaveNoTrace: LeaveNoTraceFigure,
  stakesAndGuylines: StakesAndGuylinesFigure,
  vestibule: VestibuleFigure,
  morningBreakdown: MorningBreakdownFigure,
};

/** The drawing of a topic, at the width of its parent. */
export function GuideFigure({ topicId, units, thumbnail = false }: Props) {
  const styles = useThemedStyles();
  const Figure = FIGURES[topicId];

  return (
    <View style={[styles.frame, thumbnail && styles.thumbnailFrame]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`}>
        <ThumbnailContext value={thumbnail}>
          <Figure selectMeasurement={createMeasurementSelector(units)} />
        </ThumbnailContext>
      </Svg>
    </View>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    frame: {
      width: '100%',
      aspectRatio: FIGURE_WIDTH / FIGURE_HEIGHT,
      overflow: 'hidden',
      borderRadius: radii.card,
      backgroundColor: palette.surfaceVariant,
    },
    thumbnailFrame: { borderRadius: radii.control },
  }),
);
