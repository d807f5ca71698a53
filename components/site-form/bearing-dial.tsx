import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { CenteredSvg } from '@/components/ui/centered-svg';
import { CompassTicks } from '@/components/ui/compass-ticks';
import { OrbitHandle, RotatingLayer } from '@/components/ui/rotating-layer';
import { AppTextInput } from '@/components/ui/text-field';
import { usePalette } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { touchTarget, typography } from '@/constants/theme';
import {
  COMPASS_POINTS,
  formatBearing,
  getCompassPoint,
  getPolarPoint,
  normalizeBearing,
} from '@/lib/bearing';
import { useBearingDrag } from '@/lib/hooks/use-bearing-drag';
import { useServices } from '@/lib/services/context';
import { parseBearing } from '@/lib/site-form';

const DIAL_SIZE = 204;
const FACE_RADIUS = 88;
const POINT_RADIUS = 64;
const ADJUST_STEP_DEG = 5;

// The arrows are drawn for a bearing of 0° and leave the centre free for the number.
const KINDS = {
  wind: {
    label: 'Wind from',
    caption: 'from',
    color: 'windStroke',
    arrowPath: 'M0 -48V-36M0 35V49M-5 44L0 49L5 44',
  },
  downhill: {
    label: 'Downhill',
    caption: 'down',
    color: 'slopeStroke',
    arrowPath: 'M0 48V36M0 -35V-49M-5 -44L0 -49L5 -44',
  },
} as const;

type Props = {
  kind: keyof typeof KINDS;
  /** The bearing as typed; it can be empty or invalid. */
  text: string;
  onChangeText: (text: string) => void;
};

/** Sets a bearing by tapping a compass point, dragging the knob or typing the number. */
export function BearingDial({ kind, text, onChangeText }: Props) {
  const palette = usePalette();
  const { haptics } = useServices();
  const { label, caption } = KINDS[kind];
  const bearingDeg = parseBearing(text);
  const setBearing = (nextDeg: number) => onChangeText(String(nextDeg));

  return (
    <View style={styles.dial}>
      <CenteredSvg size={DIAL_SIZE}>
        <Circle r={FACE_RADIUS} fill={palette.surface} stroke={palette.outline} />
        <CompassTicks outerRadius={FACE_RADIUS} length={7} />
      </CenteredSvg>
      {COMPASS_POINTS.map((point) => (
        <CompassPointButton
          key={point.name}
          point={point}
          label={`${label} ${point.name}`}
          onPress={() => {
            haptics.playTick();
            setBearing(point.bearingDeg);
          }}
        />
      ))}
      <View style={styles.readout}>
        <AppTextInput
          aria-label={`${label}, in degrees`}
          value={text}
          onChangeText={onChangeText}
          placeholder="–"
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1}
          style={styles.input}
        />
        <View aria-hidden style={styles.annotations}>
          {/^\d{1,3}$/.test(text) && (
            <AppText
              variant="heading"
              maxFontSizeMultiplier={1}
              style={[styles.degreeSign, { marginLeft: text.length * 6.8 }]}
            >
              °
            </AppText>
          )}
          <AppText variant="caption" color="onSurfaceMuted" centered maxFontSizeMultiplier={1}>
            {bearingDeg === null
              ? 'not set'
              : `${caption} ${getCompassPoint(bearingDeg).abbreviation}`}
          </AppText>
        </View>
      </View>
      {bearingDeg !== null && (
        <DialPointer kind={kind} bearingDeg={bearingDeg} onChange={setBearing} />
      )}
    </View>
  );
}

type PointProps = { point: (typeof COMPASS_POINTS)[number]; label: string; onPress: () => void };

function CompassPointButton({ point, label, onPress }: PointProps) {
  const { x, y } = getPolarPoint(point.bearingDeg, POINT_RADIUS);
  const offset = (DIAL_SIZE - touchTarget.minimum) / 2;
  const isCardinal = point.bearingDeg % 90 === 0;
  const cardinalColor = point.bearingDeg === 0 ? 'northLabel' : 'onSurface';

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.point, { left: offset + x, top: offset + y }]}
    >
      <AppText
        variant={isCardinal ? 'chip' : 'caption'}
        color={isCardinal ? cardinalColor : 'onSurfaceMuted'}
        maxFontSizeMultiplier={1}
        style={isCardinal && styles.cardinal}
      >
        {point.abbreviation}
      </AppText>
    </Touchable>
  );
}

type PointerProps = {
  kind: Props['kind'];
  bearingDeg: number;
  onChange: (bearingDeg: number) => void;
};

// Only the knob drags, so a scroll that starts elsewhere on the dial leaves the value alone.
function DialPointer({ kind, bearingDeg, onChange }: PointerProps) {
  const palette = usePalette();
  const { label, color, arrowPath } = KINDS[kind];
  const { angle, createGesture } = useBearingDrag({ bearingDeg, stepDeg: 1, onStep: onChange });

  return (
    <>
      <RotatingLayer angle={angle}>
        <CenteredSvg size={DIAL_SIZE}>
          <Path
            d={arrowPath}
            fill="none"
            stroke={palette[color]}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </CenteredSvg>
      </RotatingLayer>
      <OrbitHandle
        angle={angle}
        gesture={createGesture({
          size: touchTarget.minimum,
          orbitRadius: FACE_RADIUS,
          testId: `${kind}-dial`,
        })}
        orbitRadius={FACE_RADIUS}
        label={`${label} dial`}
        bearingDeg={bearingDeg}
        valueText={formatBearing(bearingDeg)}
        onAdjust={(direction) =>
          onChange(normalizeBearing(bearingDeg + direction * ADJUST_STEP_DEG))
        }
      >
        <CenteredSvg size={28}>
          <Circle r={12.5} fill={palette[color]} stroke={palette.background} strokeWidth={2} />
          <Circle r={3.5} fill={palette.background} />
        </CenteredSvg>
      </OrbitHandle>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the face, and not the knob's overhang, with the page gutter.
  dial: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    marginLeft: -10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  point: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  cardinal: { fontFamily: typography.heading.fontFamily },
  readout: { position: 'absolute', width: 68 },
  input: {
    height: 56,
    padding: 0,
    paddingBottom: 14,
    textAlign: 'center',
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
  },
  annotations: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    paddingBottom: 7,
    pointerEvents: 'none',
  },
  degreeSign: { position: 'absolute', top: 6, left: '50%' },
});
