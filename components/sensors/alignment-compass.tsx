import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, G, Path } from 'react-native-svg';

import { TentShape } from '@/components/layout-diagram/tent-shape';
import { CenteredSvg } from '@/components/ui/centered-svg';
import { CompassTicks } from '@/components/ui/compass-ticks';
import { RotatingLayer } from '@/components/ui/rotating-layer';
import { usePalette } from '@/components/ui/theme';
import { durationsMs } from '@/constants/theme';
import type { Alignment } from '@/lib/alignment';
import { getSignedAngle } from '@/lib/bearing';

const VIEW_BOX_SIZE = 320;

/** Shows the planned tent relative to the phone: aligned when its door meets the top mark. */
export function AlignmentCompass({ alignment }: { alignment: Alignment | null }) {
  const palette = usePalette();
  const window = useWindowDimensions();
  const size = Math.min(VIEW_BOX_SIZE, window.width - 60, window.height * 0.55 - 125);
  const turnDeg = alignment?.turnDeg ?? 0;
  const angle = useSharedValue(turnDeg);
  const color = alignment?.isAligned ? palette.success : palette.primary;

  useEffect(() => {
    const nextAngle = angle.get() + getSignedAngle(angle.get(), turnDeg);
    angle.set(withTiming(nextAngle, { duration: durationsMs.fast }));
  }, [angle, turnDeg]);

  return (
    <View aria-hidden style={styles.compass}>
      <CenteredSvg size={size} viewBoxSize={VIEW_BOX_SIZE}>
        <Circle
          r={138}
          fill={alignment?.isAligned ? palette.successContainer : palette.groundFill}
          stroke={alignment?.isAligned ? palette.success : palette.outline}
          strokeWidth={alignment?.isAligned ? 6 : 1}
        />
        <CompassTicks outerRadius={134} length={11} />
        <Path d="M-11 -159H11L0 -142Z" fill={color} />
      </CenteredSvg>
      {alignment && (
        <RotatingLayer angle={angle}>
          <CenteredSvg size={size} viewBoxSize={VIEW_BOX_SIZE}>
            <G transform="scale(1.1)">
              <TentShape doorSide="front" />
            </G>
            <Path
              d="M0 -76V-116M-13 -103L0 -117L13 -103"
              fill="none"
              stroke={color}
              strokeWidth={5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </CenteredSvg>
        </RotatingLayer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ compass: { alignSelf: 'center' } });
