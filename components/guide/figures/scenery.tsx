import { G } from 'react-native-svg';

import { createCirclePath, FIGURE_HEIGHT, Shape, type Position } from './primitives';

type ScaledPosition = Position & { scale?: number };
type Tree = [x: number, y: number, height: number];

/** Fills the area below `profile`, an open path that runs from the left edge to the right. */
export function Terrain({ profile }: { profile: string }) {
  const area = `${profile}V${FIGURE_HEIGHT}H0Z`;

  return (
    <>
      <Shape d={area} fill="groundFill" />
      <Shape d={area} fill="treeFill" opacity={0.16} />
      <Shape d={profile} stroke="slopeStroke" />
    </>
  );
}

export function DistantHills({ profile }: { profile: string }) {
  return <Shape d={`${profile}V${FIGURE_HEIGHT}H0Z`} fill="divider" opacity={0.7} />;
}

/** A dome tent, 44 by 28 units at scale 1. `x` and `y` are the centre of its base. */
export function Tent({ x, y, scale = 1 }: ScaledPosition) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Shape d="M-22 0C-20-17-11-28 0-28S20-17 22 0Z" fill="tentFill" />
      <Shape d="M0-28C11-28 20-17 22 0H12C12-14 8-24 0-28Z" fill="tentShade" />
      <Shape d="M-11 0Q-5-8-3-19Q0-8 5 0Z" fill="background" />
    </G>
  );
}

export function Trees({ trees }: { trees: Tree[] }) {
  return (
    <Shape
      d={trees.map(createTreePath).join('')}
      fill="treeFill"
      stroke="treeStroke"
      strokeWidth={1.2}
    />
  );
}

function createTreePath([x, y, height]: Tree): string {
  const outline = [
    0, -4, -9, 0, 6, -8, -4, 0, 5, -7, -3, 0, 5, -9, 5, 9, -3, 0, 5, 7, -4, 0, 6, 8, -9, 0,
  ];
  return `M${x} ${y}l${outline.map((offset) => (offset * height) / 28).join(' ')}Z`;
}

export function Sun({ x, y }: Position) {
  return (
    <>
      <Shape d={createCirclePath(x, y, 9)} fill="sunFill" />
      <Shape
        d={`M${x} ${y - 14}v-4m0 32v4m-14-18h-4m32 0h4m-8-10l3-3m-23 23l-3 3m23-3l3 3m-23-23l-3-3`}
        stroke="sunFill"
      />
    </>
  );
}

export function Moon({ x, y }: Position) {
  return (
    <>
      <Shape d={`M${x} ${y - 12}a12 12 0 1 0 12 15a10.5 10.5 0 0 1-12-15Z`} fill="onSurfaceMuted" />
      <Shape
        d={`M${x - 32} ${y - 8}h.1m-20 16h.1m74 10h.1`}
        stroke="onSurfaceMuted"
        strokeWidth={2.4}
      />
    </>
  );
}

/** `x` and `y` are the centre of the cloud's base. */
export function Cloud({ x, y, scale = 1 }: ScaledPosition) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Shape
        d="M-32 0a9 9 0 0 1 0-18a12 12 0 0 1 17-7a17 17 0 0 1 31 2a11 11 0 0 1 15 7a8 8 0 0 1 1 16Z"
        fill="outline"
        opacity={0.75}
      />
    </G>
  );
}

/** Tufts of grass, each rooted at one of `positions`. */
export function Grass({ positions }: { positions: [x: number, y: number][] }) {
  const d = positions.map(([x, y]) => `M${x} ${y}v-7m-2 7l-3-5m7 5l3-5`).join('');
  return <Shape d={d} stroke="treeStroke" strokeWidth={1.2} />;
}

export function Rocks({ d }: { d: string }) {
  return <Shape d={d} fill="divider" stroke="outline" strokeWidth={1.2} />;
}
