import { G, Path } from 'react-native-svg';

import { usePalette } from '@/components/ui/theme';
import { ARROW_INNER_RADIUS, ARROW_OUTER_RADIUS } from '@/lib/plan-geometry';
import type { Signals, WindStrength } from '@/lib/site';

const WIND_ARROW_WIDTHS: Record<WindStrength, number> = {
  calm: 0,
  light: 2.2,
  moderate: 3.4,
  strong: 5,
};

// Each arrow is drawn for a bearing of 0°, then rotated.

/** Enters from the wind-from bearing and points downwind, at the tent. */
export function WindArrow({
  windFromDeg,
  windStrength,
}: Pick<Signals, 'windFromDeg' | 'windStrength'>) {
  const palette = usePalette();
  if (windFromDeg === null) return null;
  const width = WIND_ARROW_WIDTHS[windStrength];

  return (
    <G
      transform={`rotate(${windFromDeg})`}
      fill="none"
      stroke={palette.windStroke}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path
        d={`M0 ${-ARROW_OUTER_RADIUS}V${-ARROW_INNER_RADIUS}m-8 -12l8 12l8 -12`}
        strokeWidth={width}
      />
      {windStrength !== 'light' && (
        <Path
          d="M-18 -122v30m-4 -7l4 7l4 -7M18 -122v30m-4 -7l4 7l4 -7"
          strokeWidth={width / 2}
          strokeOpacity={0.65}
        />
      )}
    </G>
  );
}

export function DownhillLine({
  slopeDeg,
  slopeHeadingDeg,
}: Pick<Signals, 'slopeDeg' | 'slopeHeadingDeg'>) {
  const palette = usePalette();
  if (slopeDeg === 0) return null;

  return (
    <G
      transform={`rotate(${slopeHeadingDeg})`}
      fill="none"
      stroke={palette.slopeStroke}
      strokeWidth={1.7}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={`M0 ${-ARROW_OUTER_RADIUS}V${ARROW_OUTER_RADIUS}`} strokeDasharray={[7, 6]} />
      <Path d={`M0 ${-ARROW_OUTER_RADIUS}m-7 11l7 -11l7 11`} />
    </G>
  );
}
