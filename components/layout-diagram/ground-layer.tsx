import { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '@/components/ui/theme';
import { getPolarPoint } from '@/lib/bearing';
import { GROUND_RADIUS } from '@/lib/plan-geometry';
import type { Ground, Signals } from '@/lib/site';

type Props = Pick<Signals, 'ground' | 'slopeDeg' | 'slopeHeadingDeg'>;

/** `marks` are relative SVG paths, repeated in turn at `count` positions. */
const TEXTURES: Record<Ground, { count: number; marks: string[] }> = {
  grass: { count: 64, marks: ['l-2 -4m2 4l.4 -5.5m-.4 5.5l2.6 -3.6', 'l-1.4 -4m2.6 4l1.2 -4'] },
  duff: { count: 110, marks: ['l5 2', 'l-2 5', 'l5 -3m-4 -1l3 4', 'l4 4', 'l5 -1'] },
  sand: { count: 260, marks: ['h.4', 'h.4m3 2h.4'] },
  gravel: { count: 110, marks: ['l2 -2l2.5 1l-.5 2.5l-3 .5z', 'h.6', 'l2 -1l1 2l-2 1z'] },
  rock: { count: 30, marks: ['l6 -2l3 4l5 -1m-5 1l-1 5', 'l3 6l6 1l2 4', 'l-4 5l2 5m-2 -5l-5 -1'] },
  snow: { count: 44, marks: ['v6m-2.6 -4.5l5.2 3m0 -3l-5.2 3', 'q5 -3 11 0', 'h.5'] },
  mud: { count: 44, marks: ['a5 2 0 1 0 .1 0', 'q3 2 6 0t5 0', 'h.6m3 1h.6'] },
};

const GOLDEN_ANGLE_DEG = 137.508;

/** Spreads the marks evenly on a sunflower spiral, offset so that no pattern shows. */
function createTexturePath(ground: Ground): string {
  const { count, marks } = TEXTURES[ground];
  return Array.from({ length: count }, (_, index) => {
    const radius = Math.sqrt((index + 0.5) / count) * (GROUND_RADIUS - 15);
    const { x, y } = getPolarPoint(index * GOLDEN_ANGLE_DEG + 9 * Math.sin(index * 12.9), radius);
    return `M${x.toFixed(1)} ${y.toFixed(1)}${marks[index % marks.length]}`;
  }).join('');
}

/** Returns chords across a slope that falls north. As on a map, steeper means closer lines. */
function createContoursPath(slopeDeg: number): string {
  const lineCount = Math.min(16, 3 + Math.round(slopeDeg * 0.8));
  return Array.from({ length: lineCount }, (_, index) => {
    const y = ((index + 0.5) / lineCount - 0.5) * 2 * (GROUND_RADIUS - 8);
    const halfLength = Math.sqrt(GROUND_RADIUS ** 2 - y ** 2);
    const bend = halfLength * 0.09;
    return `M${-halfLength} ${y}Q${-halfLength / 2} ${y - bend} 0 ${y}T${halfLength} ${y}`;
  }).join('');
}

export function GroundLayer({ ground, slopeDeg, slopeHeadingDeg }: Props) {
  const palette = usePalette();

  return (
    <>
      <Circle
        r={GROUND_RADIUS}
        fill={ground === 'snow' ? palette.surface : palette.groundFill}
        stroke={palette.outline}
      />
      <Path
        d={createTexturePath(ground)}
        fill="none"
        stroke={ground === 'grass' ? palette.treeStroke : palette.slopeStroke}
        strokeOpacity={0.38}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {slopeDeg > 0 && (
        <G transform={`rotate(${slopeHeadingDeg})`}>
          <Path
            d={createContoursPath(slopeDeg)}
            fill="none"
            stroke={palette.slopeStroke}
            strokeOpacity={0.3}
          />
        </G>
      )}
    </>
  );
}
