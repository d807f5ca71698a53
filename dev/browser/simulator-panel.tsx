import { useState, type CSSProperties } from 'react';

import { SCENARIOS } from './scenarios';
import type { SensorSimulator, SimulatorState } from '../fakes/sensor-simulator';

const SLIDERS = [
  { field: 'slopeDeg', label: 'Ground slope', min: 0, max: 60, step: 1 },
  { field: 'downhillDeg', label: 'Ground falls to', min: 0, max: 359, step: 1 },
  { field: 'headingDeg', label: 'Phone points to', min: 0, max: 359, step: 1 },
  { field: 'lat', label: 'Latitude', min: 37.8, max: 37.95, step: 0.0005 },
  { field: 'lon', label: 'Longitude', min: -119.45, max: -119.25, step: 0.0005 },
] as const;

const POSTURES: SimulatorState['posture'][] = ['resting', 'handHeld', 'faceDown'];

export function SimulatorPanel({
  simulator,
  scenarioName,
}: {
  simulator: SensorSimulator;
  scenarioName: string;
}) {
  const [state, setState] = useState({ ...simulator.state });

  const updateState = (changes: Partial<SimulatorState>) => {
    simulator.updateState(changes);
    setState({ ...state, ...changes });
  };

  return (
    <aside aria-label="Simulator" style={PANEL_STYLE}>
      <strong>Simulated phone</strong>
      <label style={FIELD_STYLE}>
        Scenario
        <select
          value={scenarioName}
          onChange={({ target }) => window.location.assign(`?scenario=${target.value}`)}
        >
          {Object.keys(SCENARIOS).map((name) => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
      {SLIDERS.map(({ field, label, ...range }) => (
        <label key={field} style={FIELD_STYLE}>
          {label}: {state[field]}°
          <input
            type="range"
            {...range}
            value={state[field]}
            onChange={({ target }) => updateState({ [field]: target.valueAsNumber })}
          />
        </label>
      ))}
      {POSTURES.map((posture) => (
        <label key={posture}>
          <input
            type="radio"
            checked={state.posture === posture}
            onChange={() => updateState({ posture })}
          />{' '}
          {posture}
        </label>
      ))}
    </aside>
  );
}

const FIELD_STYLE: CSSProperties = { display: 'grid', gap: 4 };

const PANEL_STYLE: CSSProperties = {
  position: 'absolute',
  top: 24,
  left: 'calc(50% + 240px)',
  width: 190,
  display: 'grid',
  gap: 12,
  padding: 16,
  borderRadius: 12,
  background: '#FAF8F2',
  color: '#18211C',
  colorScheme: 'light',
  accentColor: '#14503C',
  font: '14px system-ui, sans-serif',
};
