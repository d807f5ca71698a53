import { G, Path, Text } from 'react-native-svg';

import { CompassTicks } from '@/components/ui/compass-ticks';
import { usePalette } from '@/components/ui/theme';
import { fonts } from '@/constants/theme';
import { COMPASS_POINTS, getPolarPoint } from '@/lib/bearing';
import { GOOD_ANGLE_DEG, WARNING_ANGLE_DEG } from '@/lib/door-hint';

const ARC_RADIUS = 146;
const LETTER_RADIUS = 180;
const CARDINAL_POINTS = COMPASS_POINTS.filter((point) => point.bearingDeg % 90 === 0);

function createArcPath(startDeg: number, endDeg: number): string {
  const start = getPolarPoint(startDeg, ARC_RADIUS);
  const end = getPolarPoint(endDeg, ARC_RADIUS);
  return `M${start.x} ${start.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 0 1 ${end.x} ${end.y}`;
}

/** The compass scale, with a solid arc where the door is good and a dashed one where it warns. */
export function CompassRing({ windFromDeg }: { windFromDeg: number | null }) {
  const palette = usePalette();

  return (
    <>
      <CompassTicks outerRadius={163} length={9} />
      {CARDINAL_POINTS.map(({ bearingDeg, abbreviation }) => {
        const { x, y } = getPolarPoint(bearingDeg, LETTER_RADIUS);
        return (
          <Text
            key={abbreviation}
            x={x}
            y={y + 5.5}
            textAnchor="middle"
            fontFamily={fonts.serif}
            fontSize={15}
            fill={bearingDeg === 0 ? palette.northLabel : palette.onSurface}
          >
            {abbreviation}
          </Text>
        );
      })}
      {windFromDeg !== null && (
        <G transform={`rotate(${windFromDeg})`} fill="none" strokeWidth={5.5}>
          <Path
            d={createArcPath(-WARNING_ANGLE_DEG, WARNING_ANGLE_DEG)}
            stroke={palette.error}
            strokeDasharray={[2, 3]}
          />
          <Path
            d={createArcPath(GOOD_ANGLE_DEG, 360 - GOOD_ANGLE_DEG)}
            stroke={palette.success}
            strokeLinecap="round"
          />
        </G>
      )}
    </>
  );
}
