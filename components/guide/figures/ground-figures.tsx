import { G } from 'react-native-svg';

import {
  Annotations,
  createCirclePath,
  Label,
  Leader,
  Shape,
  type FigureProps,
} from './primitives';
import { Cloud, DistantHills, Grass, Rocks, Tent, Terrain, Trees } from './scenery';

export function SlopeFigure({ selectMeasurement }: FigureProps) {
  return (
    <>
      <DistantHills profile="M0 84L40 66L130 120L252 96L284 78L320 98" />
      <Terrain profile="M0 120L320 165" />
      <Trees
        trees={[
          [18, 122, 44],
          [298, 162, 48],
        ]}
      />
      <G transform="translate(152 140.5) rotate(8)">
        <Shape d="M-108 0C-100-56-56-88 0-88S100-56 108 0Z" fill="tentFill" />
        <Shape d="M-97 0C-90-50-50-78 0-78S90-50 97 0Z" fill="background" />
        <Shape d="M-82-3H82" stroke="windStroke" strokeWidth={5} />
        <Shape
          d="M-64-7C-86-7-84-35-64-35C-52-35-50-31-42-32C-10-36 30-24 58-24C66-24 68-30 73-29C81-27 81-7 72-7Z"
          fill="treeFill"
          stroke="treeStroke"
        />
        <Shape
          d="M-34-32q4 12 0 25M-10-31q4 12 0 24M14-28q4 10 0 21M38-25q3 9 0 18"
          stroke="treeStroke"
          strokeWidth={1}
        />
        <Shape d={createCirclePath(-65, -23, 8)} fill="background" stroke="treeStroke" />
      </G>
      <Annotations>
        <Leader d="M76 152H230" dashed />
        <Leader d="M70 130V152m-4 0h8" />
        <Label x={160} y={90} text="Head uphill" color="success" />
        <Label x={150} y={178} text={`8° is a drop of ${selectMeasurement('28 cm', '11 in')}`} />
      </Annotations>
    </>
  );
}

export function WaterFigure({ selectMeasurement }: FigureProps) {
  return (
    <>
      <DistantHills profile="M0 96L46 66L82 88L112 74L190 116L320 84" />
      <Cloud x={50} y={40} scale={0.75} />
      <Shape d="M32 46l-3 8m16-8l-4 12m17-12l-3 8m16-8l-4 12" stroke="windStroke" />
      <Shape d="M4 130H180V180H4Z" fill="waterFill" opacity={0.45} />
      <Shape d="M4 130H180" stroke="windStroke" dashed />
      <Shape d="M24 156H104V180H24Z" fill="waterFill" />
      <Shape d="M24 156H104M48 165q4-3 8 0t8 0t8 0t8 0" stroke="windStroke" strokeWidth={1} />
      <Terrain profile="M0 116C22 124 24 174 62 174C90 174 92 152 112 150C170 146 176 104 222 102H320" />
      <Trees
        trees={[
          [286, 102, 44],
          [308, 102, 32],
        ]}
      />
      <Tent x={244} y={101} />
      <Grass
        positions={[
          [204, 105],
          [286, 140],
        ]}
      />
      <Annotations>
        <Leader d="M102 162v10m0-5H244m0-5v10" />
        <Leader d="M244 110V156" dashed />
        <Label x={138} y={34} text="Rain upstream" color="windStroke" />
        <Label x={84} y={121} text="Flood level" color="windStroke" />
        <Label x={173} y={187} text={`${selectMeasurement('60 m', '200 ft')} or more`} />
      </Annotations>
    </>
  );
}

const FLOWERS = [
  [24, 108],
  [52, 96],
  [80, 110],
  [106, 102],
] as const;

export function LeaveNoTraceFigure() {
  const stems = FLOWERS.map(
    ([x, y]) => `M${x} ${y}V140m0-8q8-2 9-10q-8 1-9 10m0-5q-8-2-9-10q8 1 9 10`,
  );
  const petals = FLOWERS.map(
    ([x, y]) =>
      `M${x - 3} ${y - 3}a3.6 3.6 0 1 1 6 0a3.6 3.6 0 1 1 0 6a3.6 3.6 0 1 1-6 0a3.6 3.6 0 1 1 0-6Z`,
  );

  return (
    <>
      <DistantHills profile="M0 92L34 76L96 104L158 62L200 88L252 70L320 104" />
      <Shape d={stems.join('')} fill="treeFill" stroke="treeStroke" strokeWidth={1.2} />
      <Shape d={petals.join('')} fill="sunFill" />
      <Shape d={FLOWERS.map(([x, y]) => createCirclePath(x, y, 2)).join('')} fill="background" />
      <Shape
        d="M4 141q8-12 17 0M30 141q8-11 16 0M58 141q8-12 17 0M86 141q7-10 15 0M110 141q9-12 18 0"
        fill="treeFill"
        stroke="treeStroke"
        strokeWidth={1.2}
      />
      <Terrain profile="M0 140H320" />
      <Rocks d="M166 146l8-16l14-4h92l14 6l8 16l-40 5h-62ZM196 126l6 12l-4 7M268 126l-5 10l8 8M142 143l3-7l8-1l5 8ZM306 142l3-5h6l2 5ZM150 152l3-4l5 1l1 4Z" />
      <Tent x={234} y={125.5} scale={1.6} />
      <Shape d="M58 42l16 16m0-16l-16 16" stroke="error" strokeWidth={2.5} />
      <Shape d="M223 50l8 8l15-17" stroke="success" strokeWidth={2.5} />
      <Annotations>
        <Label x={72} y={171} text={'Moss and flowers\nscar easily'} color="error" />
        <Label x={234} y={171} text={'Rock and gravel\nshow no mark'} color="success" />
      </Annotations>
    </>
  );
}
