import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Circle, Path, Text } from 'react-native-svg';

import { CenteredSvg } from '@/components/ui/centered-svg';
import { ProgressArc } from '@/components/ui/progress-arc';
import { createStyleHook, usePalette } from '@/components/ui/theme';
import { durationsMs, fonts, radii } from '@/constants/theme';
import { getPointBearing, getPolarPoint } from '@/lib/bearing';
import { PENALTY_FREE_SLOPE_DEG } from '@/lib/score';
import { calculateSlope, type Gravity } from '@/lib/slope';

const VIEW_BOX_SIZE = 310;
const FACE_RADIUS = 138;
const UNITS_PER_DEG = 14;
const RING_SLOPES_DEG = [3, 6, 9];
const BALL_SIZE = 32;

type Props = { gravity: Gravity | null; progress: number };

/** A round level whose ball rolls downhill. The outer ring fills while the phone lies still. */
export function LevelGauge({ gravity, progress }: Props) {
  const styles = useThemedStyles();
  const palette = usePalette();
  const window = useWindowDimensions();
  const size = Math.min(VIEW_BOX_SIZE, window.width - 80, window.height * 0.55 - 150);

  return (
    <View aria-hidden style={styles.gauge}>
      <CenteredSvg size={size} viewBoxSize={VIEW_BOX_SIZE}>
        <ProgressArc radius={151} strokeWidth={5} progress={progress} color="primary" />
        <Circle r={FACE_RADIUS} fill={palette.groundFill} />
        <Circle
          r={PENALTY_FREE_SLOPE_DEG * UNITS_PER_DEG}
          fill={palette.successContainer}
          stroke={palette.success}
        />
        <Path
          d={`M${-FACE_RADIUS} 0H${FACE_RADIUS}M0 ${-FACE_RADIUS}V${FACE_RADIUS}`}
          stroke={palette.slopeStroke}
          opacity={0.45}
        />
        {RING_SLOPES_DEG.slice(1).map((slopeDeg) => (
          <Circle
            key={slopeDeg}
            r={slopeDeg * UNITS_PER_DEG}
            fill="none"
            stroke={palette.slopeStroke}
            opacity={0.45}
          />
        ))}
        {RING_SLOPES_DEG.map((slopeDeg) => (
          <Text
            key={slopeDeg}
            x={5}
            y={18 - slopeDeg * UNITS_PER_DEG}
            fontFamily={fonts.sans}
            fontSize={15}
            fill={palette.onSurfaceVariant}
          >
            {`${slopeDeg}°`}
          </Text>
        ))}
      </CenteredSvg>
      {gravity && <LevelBall gravity={gravity} scale={size / VIEW_BOX_SIZE} />}
    </View>
  );
}

function LevelBall({ gravity, scale }: { gravity: Gravity; scale: number }) {
  const styles = useThemedStyles();
  const distance = Math.min(
    calculateSlope(gravity, null).slopeDeg * UNITS_PER_DEG,
    FACE_RADIUS - BALL_SIZE / 2,
  );
  // The sensor's y axis points up the screen; the drawing's points down.
  const { x, y } = getPolarPoint(
    getPointBearing({ x: gravity.x, y: -gravity.y }),
    distance * scale,
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(x, { duration: durationsMs.fast }) },
      { translateY: withTiming(y, { duration: durationsMs.fast }) },
    ],
  }));
  return <Animated.View style={[styles.ball, animatedStyle]} />;
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    gauge: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
    ball: {
      position: 'absolute',
      width: BALL_SIZE,
      height: BALL_SIZE,
      borderRadius: radii.full,
      borderWidth: 3,
      borderColor: palette.background,
      backgroundColor: palette.tentFill,
    },
  }),
);
