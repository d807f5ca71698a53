import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { CenteredSvg } from '@/components/ui/centered-svg';
import { Icon } from '@/components/ui/icon';
import { OrbitHandle, RotatingLayer } from '@/components/ui/rotating-layer';
import { createStyleHook } from '@/components/ui/theme';
import { radii, touchTarget } from '@/constants/theme';
import { formatBearing, getCompassPoint, normalizeBearing } from '@/lib/bearing';
import { useBearingDrag } from '@/lib/hooks/use-bearing-drag';
import {
  DOOR_OFFSETS_DEG,
  getDoorBearing,
  ROTATION_STEP_DEG,
  type Layout,
  type Marker,
  type MarkerId,
} from '@/lib/layout';
import { GROUND_RADIUS, PLAN_SIZE, TENT_RADIUS, type PlanSignals } from '@/lib/plan-geometry';
import { describeWind } from '@/lib/signal-text';

import { CompassRing } from './compass-ring';
import { DraggableMarker } from './draggable-marker';
import { GroundLayer } from './ground-layer';
import { DownhillLine, WindArrow } from './plan-arrows';
import { PlanLabels } from './plan-labels';
import { TentShape } from './tent-shape';

const HANDLE_ORBIT_RADIUS = 152;
const HANDLE_DIAMETER = 40;

type Props = {
  size: number;
  signals: PlanSignals;
  layout: Layout;
  selectedMarkerId: MarkerId | null;
  /** Called at each 15° step of a drag. */
  onRotationStep: (tentRotationDeg: number) => void;
  onRotationEnd: (tentRotationDeg: number) => void;
  onSelectMarker: (markerId: MarkerId) => void;
  onMoveMarker: (markerId: MarkerId, marker: Marker) => void;
};

/** The north-up plan. Each moving part is a view around a static drawing, moved on the UI thread. */
export function LayoutDiagram({
  size,
  signals,
  layout,
  selectedMarkerId,
  onRotationStep,
  onRotationEnd,
  onSelectMarker,
  onMoveMarker,
}: Props) {
  const styles = useThemedStyles();
  const scale = size / PLAN_SIZE;
  // Native hit tests use the view's rectangle, whose corners must stay near the tent.
  const tentSize = TENT_RADIUS * 1.6 * scale;
  const handleSize = HANDLE_DIAMETER * scale;
  const handleOrbit = {
    orbitRadius: HANDLE_ORBIT_RADIUS * scale,
    orbitOffsetDeg: DOOR_OFFSETS_DEG[layout.doorSide],
  };
  const doorBearingDeg = getDoorBearing(layout);
  const { angle, createGesture } = useBearingDrag({
    bearingDeg: layout.tentRotationDeg,
    stepDeg: ROTATION_STEP_DEG,
    onStep: onRotationStep,
    onEnd: onRotationEnd,
  });

  const renderMarker = (markerId: MarkerId, marker: Marker) => (
    <DraggableMarker
      key={markerId}
      markerId={markerId}
      marker={marker}
      waterType={signals.waterType}
      scale={scale}
      isSelected={markerId === selectedMarkerId}
      onSelect={onSelectMarker}
      onMove={onMoveMarker}
    />
  );

  return (
    <View style={[styles.diagram, { width: size, height: size }]}>
      <View accessible role="img" aria-label={describePlan(signals)}>
        <CenteredSvg size={size} viewBoxSize={PLAN_SIZE}>
          <GroundLayer {...signals} />
          <DownhillLine {...signals} />
          <CompassRing windFromDeg={signals.windFromDeg} />
        </CenteredSvg>
      </View>
      <RotatingLayer angle={angle}>
        <CenteredSvg size={size} viewBoxSize={PLAN_SIZE}>
          <TentShape doorSide={layout.doorSide} sightLineRadius={GROUND_RADIUS} />
        </CenteredSvg>
      </RotatingLayer>
      <GestureDetector gesture={createGesture({ size: tentSize, orbitRadius: 0, testId: 'tent' })}>
        <View
          collapsable={false}
          style={[styles.tentTarget, { width: tentSize, height: tentSize }]}
        />
      </GestureDetector>
      {layout.water && renderMarker('water', layout.water)}
      {layout.trees.map((tree, index) => renderMarker(index, tree))}
      <View aria-hidden style={styles.overlay}>
        <CenteredSvg size={size} viewBoxSize={PLAN_SIZE}>
          <WindArrow {...signals} />
          <PlanLabels {...signals} />
        </CenteredSvg>
      </View>
      <OrbitHandle
        {...handleOrbit}
        angle={angle}
        gesture={createGesture({
          ...handleOrbit,
          size: touchTarget.minimum,
          testId: 'door-handle',
        })}
        label="Door direction"
        bearingDeg={doorBearingDeg}
        valueText={formatBearing(doorBearingDeg)}
        onAdjust={(direction) =>
          onRotationEnd(normalizeBearing(layout.tentRotationDeg + direction * ROTATION_STEP_DEG))
        }
      >
        <View style={[styles.handle, { width: handleSize, height: handleSize }]}>
          <Icon name="door-open" size={handleSize * 0.55} color="onPrimary" />
        </View>
      </OrbitHandle>
    </View>
  );
}

function describePlan(signals: PlanSignals): string {
  const { slopeDeg, slopeHeadingDeg } = signals;
  const slope =
    slopeDeg === 0 ? 'Level ground' : `Downhill is ${getCompassPoint(slopeHeadingDeg).name}`;
  return `Plan of the site, north up. ${describeWind(signals)}. ${slope}.`;
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    diagram: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
    tentTarget: { position: 'absolute' },
    overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
    handle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      borderWidth: 2,
      borderColor: palette.background,
      backgroundColor: palette.primary,
    },
  }),
);
