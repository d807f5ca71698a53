import { Path } from 'react-native-svg';

import { getPolarPoint } from '@/lib/bearing';

import { usePalette } from './theme';

type Props = { outerRadius: number; length: number };

function createTicksPath(stepDeg: number, outerRadius: number, length: number): string {
  return Array.from({ length: 360 / stepDeg }, (_, index) => {
    const start = getPolarPoint(index * stepDeg, outerRadius - length);
    const end = getPolarPoint(index * stepDeg, outerRadius);
    return `M${start.x.toFixed(1)} ${start.y.toFixed(1)}L${end.x.toFixed(1)} ${end.y.toFixed(1)}`;
  }).join('');
}

/** The scale of a compass around the SVG origin, with ticks every 5°, 15° and 45°. */
export function CompassTicks({ outerRadius, length }: Props) {
  const palette = usePalette();
  const minorTicks =
    createTicksPath(5, outerRadius, length * 0.35) +
    createTicksPath(15, outerRadius, length * 0.65);

  return (
    <>
      <Path d={minorTicks} stroke={palette.outline} strokeWidth={0.9} />
      <Path
        d={createTicksPath(45, outerRadius, length)}
        stroke={palette.onSurface}
        strokeWidth={1.5}
      />
    </>
  );
}
