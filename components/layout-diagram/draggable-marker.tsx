import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { CenteredSvg } from '@/components/ui/centered-svg';
import { usePalette } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { touchTarget } from '@/constants/theme';
import { getCompassPoint, getPointBearing, type Point } from '@/lib/bearing';
import { DRAG_ACTIVATION_DISTANCE } from '@/lib/hooks/use-bearing-drag';
import { getMarkerName, type Marker, type MarkerId } from '@/lib/layout';
import { clampToGround, getMarkerRadius, toMarker, toPlanPoint } from '@/lib/plan-geometry';
import type { WaterType } from '@/lib/site';

import { TreeShape, WaterShape } from './marker-shapes';

/** A marker is also tapped, so its drag tolerates more movement than a handle's. */
const ACTIVATION_DISTANCE = DRAG_ACTIVATION_DISTANCE * 3;

type Props = {
  markerId: MarkerId;
  marker: Marker;
  waterType: WaterType;
  /** Points per plan unit. */
  scale: number;
  isSelected: boolean;
  onSelect: (markerId: MarkerId) => void;
  onMove: (markerId: MarkerId, marker: Marker) => void;
};

export function DraggableMarker({
  markerId,
  marker,
  waterType,
  scale,
  isSelected,
  onSelect,
  onMove,
}: Props) {
  const palette = usePalette();
  const radius = getMarkerRadius(markerId);
  const size = Math.max(touchTarget.minimum, (radius + 5) * 2 * scale);
  const storedPoint = toPlanPoint(marker);
  const point = useSharedValue(storedPoint);
  const grabOffset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => point.set(toPlanPoint(marker)), [marker, point]);

  const finishDrag = (endPoint: Point) => onMove(markerId, toMarker(endPoint));
  const gesture = Gesture.Pan()
    .withTestId(`marker-${markerId}`)
    .minDistance(ACTIVATION_DISTANCE)
    .maxPointers(1)
    .onBegin(({ absoluteX, absoluteY }) => {
      'worklet';
      grabOffset.set({
        x: absoluteX / scale - point.get().x,
        y: absoluteY / scale - point.get().y,
      });
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      const { x, y } = grabOffset.get();
      point.set(clampToGround({ x: absoluteX / scale - x, y: absoluteY / scale - y }, radius));
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(finishDrag, point.get());
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: point.get().x * scale - size / 2 },
      { translateY: point.get().y * scale - size / 2 },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[styles.marker, animatedStyle]}>
        <Touchable
          aria-label={`${getMarkerName(markerId)}, ${getCompassPoint(getPointBearing(storedPoint)).name} of the tent`}
          accessibilityHint="Shows buttons to move or remove it"
          onPress={() => onSelect(markerId)}
        >
          <CenteredSvg size={size} viewBoxSize={size / scale}>
            {markerId === 'water' ? (
              <WaterShape waterType={waterType} />
            ) : (
              <TreeShape index={markerId} />
            )}
            {isSelected && (
              <Circle
                r={radius + 3.5}
                fill="none"
                stroke={palette.primary}
                strokeWidth={2}
                strokeDasharray={[5, 3]}
              />
            )}
          </CenteredSvg>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute', top: '50%', left: '50%' } });
