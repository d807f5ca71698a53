import { createContext, use, type ReactNode } from 'react';
import { Path, Text } from 'react-native-svg';

import { usePalette } from '@/components/ui/theme';
import type { MeasurementSelector } from '@/constants/guide/types';
import { fonts, type ColorToken } from '@/constants/theme';

export type FigureProps = { selectMeasurement: MeasurementSelector };
export type Position = { x: number; y: number };

export const FIGURE_WIDTH = 320;
export const FIGURE_HEIGHT = 200;

// In viewBox units. Renders at 12.25 pt on a 320 pt screen.
const LABEL_FONT_SIZE = 14;
const LABEL_LINE_HEIGHT = 17;
const THUMBNAIL_STROKE_SCALE = 1.6;
const ARROWHEAD_LENGTH = 8;
const ARROWHEAD_ANGLE_RAD = 0.55;

export const ThumbnailContext = createContext(false);

type ShapeProps = {
  d: string;
  fill?: ColorToken;
  stroke?: ColorToken;
  strokeWidth?: number;
  opacity?: number;
  dashed?: boolean;
};

/** A path whose colours are palette tokens. */
export function Shape({ d, fill, stroke, strokeWidth = 1.5, opacity, dashed }: ShapeProps) {
  const palette = usePalette();
  const strokeScale = use(ThumbnailContext) ? THUMBNAIL_STROKE_SCALE : 1;

  return (
    <Path
      d={d}
      fill={fill ? palette[fill] : 'none'}
      stroke={stroke && palette[stroke]}
      strokeWidth={strokeWidth * strokeScale}
      strokeDasharray={dashed ? [3 * strokeScale, 5 * strokeScale] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
      opacity={opacity}
    />
  );
}

/** The labels and leader lines of a figure. Not rendered in a thumbnail. */
export function Annotations({ children }: { children: ReactNode }) {
  return use(ThumbnailContext) ? null : children;
}

type LabelProps = Position & {
  /** Lines are separated by "\n". `x` is their centre and `y` the first baseline. */
  text: string;
  color?: 'onSurface' | 'success' | 'error' | 'windStroke';
};

export function Label({ x, y, text, color = 'onSurface' }: LabelProps) {
  const palette = usePalette();

  return text.split('\n').map((line, index) => (
    <Text
      key={line}
      x={x}
      y={y + index * LABEL_LINE_HEIGHT}
      fill={palette[color]}
      fontFamily={fonts.sansBold}
      fontSize={LABEL_FONT_SIZE}
      textAnchor="middle"
    >
      {line}
    </Text>
  ));
}

/** A leader or dimension line. */
export function Leader({ d, dashed }: Pick<ShapeProps, 'd' | 'dashed'>) {
  return <Shape d={d} stroke="onSurfaceVariant" strokeWidth={1} dashed={dashed} />;
}

type ArrowsProps = {
  /** Paths that each end in an absolute curve command, with space-separated coordinates. */
  paths: string[];
  color?: ColorToken;
};

export function Arrows({ paths, color = 'windStroke' }: ArrowsProps) {
  return <Shape d={paths.map(appendArrowhead).join('')} stroke={color} strokeWidth={2} />;
}

/** Aligns the arrowhead with the tangent from the last control point of `path` to its end point. */
function appendArrowhead(path: string): string {
  const [controlX = 0, controlY = 0, x = 0, y = 0] = path
    .split(/[ A-Z]/)
    .slice(-4)
    .map(Number);
  const angleRad = Math.atan2(controlY - y, controlX - x);
  const formatPoint = (offsetRad: number) =>
    `${x + ARROWHEAD_LENGTH * Math.cos(angleRad + offsetRad)} ${y + ARROWHEAD_LENGTH * Math.sin(angleRad + offsetRad)}`;

  return `${path}M${formatPoint(ARROWHEAD_ANGLE_RAD)}L${x} ${y}L${formatPoint(-ARROWHEAD_ANGLE_RAD)}`;
}

/** Returns the path data of a circle. */
export function createCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}
