import { G, Path } from 'react-native-svg';

import { usePalette } from '@/components/ui/theme';
import { DOOR_OFFSETS_DEG, type DoorSide } from '@/lib/layout';

const GUYLINES_PATH = 'M-24 -38L-39 -50M24 -38L39 -50M-24 38L-39 50M24 38L39 50M-24 0H-48M24 0H48';
const STAKES_PATH = 'M-39 -50h.1M39 -50h.1M-39 50h.1M39 50h.1M-48 0h.1M48 0h.1';

type Props = {
  doorSide: DoorSide;
  /** When set, a dotted line runs from the door out to this radius. */
  sightLineRadius?: number;
};

/** The tent from above at rotation 0, with its front end to the north. */
export function TentShape({ doorSide, sightLineRadius }: Props) {
  const palette = usePalette();

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Path d={GUYLINES_PATH} stroke={palette.onSurfaceVariant} strokeWidth={0.9} />
      <Path d={STAKES_PATH} stroke={palette.onSurfaceVariant} strokeWidth={4.5} />
      <Path
        d="M-24 -38H24V38H-24Z"
        fill={palette.tentFill}
        stroke={palette.tentFill}
        strokeWidth={3}
      />
      <Path
        d="M0 -26L24 -38V38L0 26Z"
        fill={palette.tentShade}
        stroke={palette.tentShade}
        strokeWidth={3}
      />
      <Path
        d="M-24 -38L0 -25L24 -38M0 -25V25M-24 38L0 25L24 38"
        fill="none"
        stroke={palette.background}
        strokeOpacity={0.7}
        strokeWidth={1.2}
      />
      <G transform={`rotate(${DOOR_OFFSETS_DEG[doorSide]})`} stroke={palette.onSurface}>
        <Path d="M-19 -39L0 -60L19 -39Z" fill={palette.surface} strokeWidth={1.6} />
        <Path d="M0 -39V-60" strokeWidth={1} />
        {sightLineRadius !== undefined && (
          <Path d={`M0 -66V${-sightLineRadius}`} strokeWidth={1.6} strokeDasharray={[0.5, 5]} />
        )}
      </G>
    </G>
  );
}
