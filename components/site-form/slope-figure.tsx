import Svg, { G, Path } from 'react-native-svg';

import { usePalette } from '@/components/ui/theme';
import { toRadians } from '@/lib/bearing';

const HALF_WIDTH = 60;
const HALF_HEIGHT = 32;

/** A side view of the tent on ground that tilts by `slopeDeg`. */
export function SlopeFigure({ slopeDeg }: { slopeDeg: number }) {
  const palette = usePalette();
  const gradient = Math.tan(toRadians(slopeDeg));
  // A steep ground line is shortened so that it stays inside the drawing.
  const halfRun = Math.min(HALF_WIDTH, (HALF_HEIGHT - 8) / gradient);
  const halfRise = halfRun * gradient;
  const groundLine = `M${-HALF_WIDTH} ${-halfRise}H${-halfRun}L${halfRun} ${halfRise}H${HALF_WIDTH}`;

  return (
    <Svg
      width={HALF_WIDTH * 2}
      height={HALF_HEIGHT * 2}
      viewBox={`${-HALF_WIDTH} ${-HALF_HEIGHT - 4} ${HALF_WIDTH * 2} ${HALF_HEIGHT * 2}`}
    >
      <Path
        d={`${groundLine}V${Math.max(16, halfRise + 4)}H${-HALF_WIDTH}Z`}
        fill={palette.groundFill}
      />
      <G transform={`rotate(${slopeDeg})`}>
        <Path d="M-28 0C-26 -20 -14 -31 0 -31S26 -20 28 0Z" fill={palette.tentFill} />
        <Path d="M-8 0L0 -21L8 0Z" fill={palette.background} />
      </G>
      <Path
        d={groundLine}
        fill="none"
        stroke={palette.slopeStroke}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
