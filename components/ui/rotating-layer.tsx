import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { touchTarget } from '@/constants/theme';
import { getPolarPoint } from '@/lib/bearing';

type LayerProps = { angle: SharedValue<number>; children: ReactNode };

/** Rotates a static drawing as a view, because react-native-svg cannot animate `transform`. */
export function RotatingLayer({ angle, children }: LayerProps) {
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
  return (
    <Animated.View aria-hidden style={[styles.layer, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

type HandleProps = LayerProps & {
  gesture: PanGesture;
  orbitRadius: number;
  orbitOffsetDeg?: number;
  label: string;
  bearingDeg: number;
  valueText: string;
  /** Called by the screen reader's increment (1) and decrement (-1) actions. */
  onAdjust: (direction: 1 | -1) => void;
};

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A drag handle that orbits the centre of its parent and stays upright. */
export function OrbitHandle({
  angle,
  gesture,
  orbitRadius,
  orbitOffsetDeg = 0,
  label,
  bearingDeg,
  valueText,
  onAdjust,
  children,
}: HandleProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getPolarPoint(angle.get() + orbitOffsetDeg, orbitRadius);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        // On iOS, role="slider" gives no adjustable trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={359}
        aria-valuenow={bearingDeg}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={[styles.handle, animatedStyle]}
      >
        {children}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: touchTarget.minimum,
    height: touchTarget.minimum,
    marginTop: -touchTarget.minimum / 2,
    marginLeft: -touchTarget.minimum / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
