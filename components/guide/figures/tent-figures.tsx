import { Annotations, Arrows, Label, Leader, Shape } from './primitives';
import { DistantHills, Grass, Sun, Tent, Terrain } from './scenery';

export function StakesAndGuylinesFigure() {
  return (
    <>
      <DistantHills profile="M0 92L44 68L110 104L220 98L276 70L320 92" />
      <Terrain profile="M0 132H320" />
      <Shape
        d="M0 132H96C92 156 70 166 40 166H0Z"
        fill="background"
        stroke="outline"
        strokeWidth={1}
      />
      <Shape
        d="M12 142h.1m6 14h.1m10-17h.1m30 17h.1m8-12h.1m14-3h.1"
        stroke="outline"
        strokeWidth={2}
      />
      <Tent x={160} y={131.5} scale={2.5} />
      <Shape d="M129 78L40 149M191 78L248 129" stroke="onSurface" />
      <Shape d="M254 122L225 154M254 122l-5-4M33 141l13 16" stroke="primary" strokeWidth={4} />
      <Grass
        positions={[
          [282, 132],
          [304, 132],
        ]}
      />
      <Annotations>
        <Leader d="M241 122.5l-7 7.5l7.5 6.5M258 114L270 62" />
        <Label x={258} y={36} text={'Head leans\naway'} />
        <Label x={82} y={186} text="Bury in sand or snow" />
        <Label x={244} y={176} text="90° to the line" />
      </Annotations>
    </>
  );
}

export function VestibuleFigure() {
  return (
    <>
      <DistantHills profile="M0 100L30 84L120 120L218 104L262 82L320 112" />
      <Terrain profile="M0 152H320" />
      <Shape d="M18 151C24 96 54 66 92 66C130 66 176 104 208 151Z" fill="tentFill" />
      <Shape d="M27 151C32 102 58 74 92 74C126 74 168 108 197 151Z" fill="background" />
      <Shape
        d="M36 151C40 108 60 84 86 84C108 84 120 112 122 151Z"
        fill="primaryContainer"
        stroke="outline"
        strokeWidth={1}
      />
      <Shape
        d="M130 151v-24q0-9 10-9t10 9v24ZM130 129h20M135 137h10v9h-10Z"
        fill="treeFill"
        stroke="treeStroke"
        strokeWidth={1.2}
      />
      <Shape d="M157 151v-16h9v8l9 3q3 1 3 5Z" fill="slopeStroke" />
      <Shape d="M22 141h3M113 72l-2 4" stroke="background" strokeWidth={8} />
      <Shape d="M92 67L116 57L109 69Z" fill="tentShade" />
      <Arrows paths={['M8 140C56 146 84 132 94 100', 'M106 84Q118 62 142 52']} />
      <Shape
        d="M270 151v-8q0-7 10-7t10 7v8ZM268 122v-17h24v17ZM265 105h30M292 110h10"
        fill="divider"
        stroke="onSurfaceVariant"
      />
      <Shape
        d="M280 135c-8-2-4-8 0-12c4 4 8 10 0 12Z"
        fill="sunFill"
        stroke="warning"
        strokeWidth={1}
      />
      <Shape d="M275 98q-4-5 0-9t0-9m10 18q-4-5 0-9t0-9" stroke="outline" strokeWidth={1.2} />
      <Grass positions={[[234, 152]]} />
      <Annotations>
        <Label x={116} y={38} text="Two vents open" color="windStroke" />
        <Label x={154} y={172} text={'Gear only,\nnever a flame'} color="error" />
        <Label x={280} y={172} text={'Cook\noutside'} color="success" />
      </Annotations>
    </>
  );
}

export function MorningBreakdownFigure() {
  return (
    <>
      <Sun x={160} y={34} />
      <DistantHills profile="M0 84L44 58L112 92L176 66L232 90L286 62L320 80" />
      <Terrain profile="M0 142H320" />
      <Shape
        d="M22 72C42 62 62 84 88 70C82 88 94 100 88 116C64 128 46 106 24 118C30 100 18 90 22 72Z"
        fill="tentFill"
      />
      <Shape
        d="M62 75Q74 77 88 70C82 88 94 100 88 116Q76 122 63 119C69 102 57 92 62 75Z"
        fill="tentShade"
      />
      <Shape
        d="M34 124v5m16-4v6m18-3v5m14-6v5M30 60l-2-5m24 7v-6m24 8l2-5"
        stroke="windStroke"
        strokeWidth={2}
      />
      <Shape
        d="M126 134L140 109M142 105L156 80M164 80L178 105M180 109L194 134"
        stroke="primary"
        strokeWidth={4}
      />
      <Shape d="M156 80Q160 72 164 80" stroke="onSurface" strokeWidth={1.2} />
      <Arrows
        paths={['M141 126Q147 130 155 129', 'M179 126Q173 130 165 129']}
        color="onSurfaceVariant"
      />
      <Shape d="M242 136C256 118 268 130 280 120S302 122 308 141H248Z" fill="tentFill" />
      <Shape d="M280 120C292 110 302 122 308 141H284Q288 128 280 120Z" fill="tentShade" />
      <Shape d="M244 135L226 139" stroke="onSurface" />
      <Shape d="M222 132L231 150" stroke="primary" strokeWidth={4} />
      <Arrows paths={['M220 94Q240 86 266 92', 'M214 110Q230 103 250 107']} />
      <Annotations>
        <Label x={56} y={168} text={'Shake out\nthe fly'} />
        <Label x={160} y={168} text={'Fold from\nthe middle'} />
        <Label x={264} y={168} text={'Upwind\nstakes last'} />
      </Annotations>
    </>
  );
}
