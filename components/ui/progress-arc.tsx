import { Circle } from 'react-native-svg';

import type { ColorToken } from '@/constants/theme';

import { usePalette } from './theme';

type Props = { radius: number; strokeWidth: number; progress: number; color: ColorToken };

/** A ring around the SVG origin that fills clockwise from the top as `progress` goes from 0 to 1. */
export function ProgressArc({ radius, strokeWidth, progress, color }: Props) {
  const palette = usePalette();
  const circumference = 2 * Math.PI * radius;

  return (
    <>
      <Circle r={radius} fill="none" stroke={palette.divider} strokeWidth={strokeWidth} />
      {progress > 0 && (
        <Circle
          r={radius}
          fill="none"
          stroke={palette[color]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeDasharray={[circumference * progress, circumference]}
          transform="rotate(-90)"
        />
      )}
    </>
  );
}
