import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/constants/theme';
import { getPointBearing, getPolarPoint, getSignedAngle, normalizeBearing } from '@/lib/bearing';

/** Lower than the threshold of a scroll view, so that the drag wins over the scroll. */
export const DRAG_ACTIVATION_DISTANCE = 2;
/** Near the centre, a tiny movement would swing the bearing widely. */
const DEAD_ZONE_RADIUS = 12;

type Options = {
  bearingDeg: number;
  stepDeg: number;
  /** Called on the JS thread, once for each step that a drag reaches. */
  onStep: (bearingDeg: number) => void;
  onEnd?: (bearingDeg: number) => void;
};

/** A square view whose centre is at `orbitRadius` from the centre of rotation. */
type DragTarget = { size: number; orbitRadius: number; orbitOffsetDeg?: number; testId: string };

type WindowTouch = { absoluteX: number; absoluteY: number };

/**
 * Rotates a bearing by dragging around a centre, on the UI thread. `angle` is unwrapped (it can
 * leave 0–360), so that an animation from 345° to 0° turns the short way.
 */
export function useBearingDrag({ bearingDeg, stepDeg, onStep, onEnd }: Options) {
  const angle = useSharedValue(bearingDeg);
  const snappedAngle = useSharedValue(bearingDeg);
  const isDragging = useSharedValue(false);
  const drag = useSharedValue({ centerX: 0, centerY: 0, pointerDeg: 0, freeAngle: 0 });

  useEffect(() => {
    if (isDragging.get()) return;
    const nextAngle = snappedAngle.get() + getSignedAngle(snappedAngle.get(), bearingDeg);
    snappedAngle.set(nextAngle);
    angle.set(withTiming(nextAngle, { duration: durationsMs.standard }));
  }, [bearingDeg, angle, snappedAngle, isDragging]);

  const followPointer = ({ absoluteX, absoluteY }: WindowTouch) => {
    'worklet';
    isDragging.set(true);
    const previous = drag.get();
    const pointer = { x: absoluteX - previous.centerX, y: absoluteY - previous.centerY };
    if (Math.hypot(pointer.x, pointer.y) < DEAD_ZONE_RADIUS) return;

    const pointerDeg = getPointBearing(pointer);
    const freeAngle = previous.freeAngle + getSignedAngle(previous.pointerDeg, pointerDeg);
    drag.set({ centerX: previous.centerX, centerY: previous.centerY, pointerDeg, freeAngle });

    const nextAngle = Math.round(freeAngle / stepDeg) * stepDeg;
    if (nextAngle === snappedAngle.get()) return;
    snappedAngle.set(nextAngle);
    angle.set(stepDeg > 1 ? withTiming(nextAngle, { duration: durationsMs.snap }) : nextAngle);
    scheduleOnRN(onStep, normalizeBearing(nextAngle));
  };

  const createGesture = ({ size, orbitRadius, orbitOffsetDeg = 0, testId }: DragTarget) =>
    Gesture.Pan()
      .withTestId(testId)
      .minDistance(DRAG_ACTIVATION_DISTANCE)
      .maxPointers(1)
      .onBegin(({ x, y, absoluteX, absoluteY }) => {
        'worklet';
        // The target moves during the drag, so the centre is fixed here in window coordinates.
        const targetCenter = getPolarPoint(angle.get() + orbitOffsetDeg, orbitRadius);
        const pointer = { x: targetCenter.x + x - size / 2, y: targetCenter.y + y - size / 2 };
        drag.set({
          centerX: absoluteX - pointer.x,
          centerY: absoluteY - pointer.y,
          pointerDeg: getPointBearing(pointer),
          freeAngle: snappedAngle.get(),
        });
      })
      .onStart(followPointer)
      .onUpdate(followPointer)
      // Also runs when the system cancels an active drag, such as on a switch to another app.
      .onEnd(() => {
        'worklet';
        isDragging.set(false);
        if (onEnd) scheduleOnRN(onEnd, normalizeBearing(snappedAngle.get()));
      });

  return { angle, createGesture };
}
