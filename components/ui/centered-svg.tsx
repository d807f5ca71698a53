import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

type Props = { size: number; viewBoxSize?: number; children: ReactNode };

/** A square drawing with the origin at its centre. */
export function CenteredSvg({ size, viewBoxSize = size, children }: Props) {
  const origin = -viewBoxSize / 2;
  return (
    <Svg width={size} height={size} viewBox={`${origin} ${origin} ${viewBoxSize} ${viewBoxSize}`}>
      {children}
    </Svg>
  );
}
