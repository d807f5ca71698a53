import { G } from 'react-native-svg';

import { Annotations, Arrows, Label, Shape } from './primitives';
import { Cloud, DistantHills, Grass, Moon, Sun, Tent, Terrain, Trees } from './scenery';

const HILL_CONTOURS = [
  'M44-2C52 36 88 74 128 74S188 40 194-2ZM36 202C50 160 88 122 126 122S178 164 186 202Z',
  'M68-2C76 28 100 56 127 56S168 28 173-2ZM62 202C76 168 100 140 124 140S160 172 166 202Z',
  'M92-2C96 20 110 38 126 38S150 18 153-2ZM88 202C96 178 110 160 123 160S142 180 146 202Z',
];

export function WindCorridorsFigure() {
  return (
    <>
      <Terrain profile="M0-2H320" />
      {HILL_CONTOURS.map((contour) => (
        <Shape key={contour} d={contour} fill="treeFill" opacity={0.28} />
      ))}
      <Shape d={HILL_CONTOURS.join('')} stroke="slopeStroke" strokeWidth={1} />
      <Arrows
        paths={[
          'M14 44C60 48 76 86 128 86S220 80 280 70',
          'M14 80C60 82 80 94 128 94S230 92 300 87',
          'M14 116C60 114 80 102 128 102S230 102 300 104',
          'M14 152C60 148 76 110 128 110S210 112 268 119',
        ]}
      />
      <Trees
        trees={[
          [205, 162, 32],
          [226, 170, 38],
          [203, 193, 26],
        ]}
      />
      <Tent x={274} y={169} />
      <Annotations>
        <Label x={254} y={30} text={'Faster through\nthe gap'} color="windStroke" />
        <Label x={274} y={187} text="Sheltered" color="success" />
        <Label x={123} y={19} text="Hill" />
        <Label x={120} y={191} text="Hill" />
      </Annotations>
    </>
  );
}

export function FrostHollowsFigure() {
  return (
    <>
      <DistantHills profile="M0 110L120 104L166 76L190 90L222 66L268 98L320 70" />
      <Moon x={280} y={30} />
      <Shape d="M126 132H292V190H126Z" fill="waterFill" />
      <Shape d="M126 132H292" stroke="windStroke" dashed />
      <Terrain profile="M0 48C22 56 30 98 56 100H100C134 102 136 180 206 180C262 180 280 112 320 92" />
      <Trees
        trees={[
          [16, 60, 32],
          [37, 89, 32],
        ]}
      />
      <Tent x={78} y={99} />
      <Grass
        positions={[
          [40, 140],
          [84, 168],
          [292, 170],
        ]}
      />
      <Arrows paths={['M112 90Q134 100 146 124', 'M306 86Q282 98 266 124']} />
      <Annotations>
        <Label x={88} y={60} text="Pitch here" color="success" />
        <Label x={205} y={151} text="Cold air pools" />
      </Annotations>
    </>
  );
}

export function NightWindShiftsFigure() {
  return (
    <>
      <Shape d="M160 0H320V200H160Z" fill="waterFill" opacity={0.45} />
      <Sun x={34} y={34} />
      <Moon x={226} y={30} />
      {[0, 160].map((offsetX) => (
        <G key={offsetX} transform={`translate(${offsetX} 0)`}>
          <Terrain profile="M0 164C24 162 34 144 52 142H96C122 138 132 92 160 80" />
          <Trees trees={[[143, 94, 30]]} />
          <Tent x={74} y={141} />
        </G>
      ))}
      <Shape d="M160 0V200" stroke="background" strokeWidth={3} />
      <Arrows
        paths={[
          'M16 128C44 92 88 116 118 72',
          'M16 106C44 72 80 92 106 54',
          'M278 72C248 116 204 92 176 128',
          'M266 54C240 92 204 72 176 106',
        ]}
      />
      <Annotations>
        <Label x={84} y={184} text="Uphill by day" />
        <Label x={242} y={184} text="Downhill by night" />
      </Annotations>
    </>
  );
}

export function LightningFigure() {
  return (
    <>
      <DistantHills profile="M0 120L130 130L178 100L214 122L262 104L320 126" />
      <Terrain profile="M0 140C30 134 44 112 72 112C116 112 128 168 180 170H320" />
      <Cloud x={84} y={43} />
      <Trees
        trees={[
          [72, 112, 36],
          [176, 169, 36],
          [200, 170, 38],
          [280, 170, 38],
          [304, 170, 36],
        ]}
      />
      <Shape
        d="M84 42L70 60H79L72 77L95 54H85L95 42Z"
        fill="sunFill"
        stroke="warning"
        strokeWidth={1}
      />
      <Shape
        d="M56 124Q72 138 90 124M42 132Q72 158 104 134M28 140Q72 178 118 146"
        stroke="error"
        dashed
      />
      <Tent x={240} y={169} />
      <Annotations>
        <Label x={184} y={66} text="Tall, high and alone" color="error" />
        <Label x={76} y={183} text="Ground current" color="error" />
        <Label x={240} y={189} text="Less risk, not safe" />
      </Annotations>
    </>
  );
}
