import { toRadians } from '@/lib/bearing';
import type { SensorFailure, SensorWatcher, Services } from '@/lib/services/types';
import type { Gravity } from '@/lib/slope';

/** `missing` reports a failure; `silent` starts but never emits. */
type SensorMode = 'working' | 'missing' | 'silent';

const DEFAULT_STATE = {
  slopeDeg: 5,
  downhillDeg: 135,
  headingDeg: 140,
  lat: 37.8745,
  lon: -119.3571,
  accuracyM: 6,
  fixAgeMs: 0,
  posture: 'resting' as 'resting' | 'handHeld' | 'faceDown',
  /** `undetermined` becomes `granted` on request. */
  permission: 'granted' as 'granted' | 'undetermined' | 'denied',
  isLocationEnabled: true,
  hasTrueNorth: true,
  hasLowCompassAccuracy: false,
  gps: 'working' as SensorMode,
  compass: 'working' as SensorMode,
  tiltSensor: 'working' as SensorMode,
};

export type SimulatorState = typeof DEFAULT_STATE;

export type SensorSimulator = Pick<Services, 'location' | 'accelerometer'> & {
  /** Changes take effect at the next sample. */
  state: SimulatorState;
  updateState(changes: Partial<SimulatorState>): void;
  getRunningSensorCount(): number;
};

const SAMPLE_INTERVAL_MS = 100;
const HAND_TREMOR_G = 0.015;

/** Returns gravity in the axes of a phone that lies on the slope, its top edge toward `headingDeg`. */
function calculateGravity(
  { slopeDeg, downhillDeg, headingDeg, posture }: SimulatorState,
  timeMs: number,
): Gravity {
  const slope = toRadians(slopeDeg);
  const bearingOffset = toRadians(downhillDeg - headingDeg);
  const fallLineAngle = Math.atan2(
    Math.sin(bearingOffset) * Math.cos(slope),
    Math.cos(bearingOffset),
  );
  const tremor = posture === 'handHeld' ? HAND_TREMOR_G : 0;
  return {
    x: Math.sin(slope) * Math.sin(fallLineAngle) + tremor * Math.sin(timeMs / 47),
    y: Math.sin(slope) * Math.cos(fallLineAngle) + tremor * Math.cos(timeMs / 71),
    z: posture === 'faceDown' ? Math.cos(slope) : -Math.cos(slope),
  };
}

export function createSensorSimulator(
  clock: Services['clock'],
  initialState: Partial<SimulatorState> = {},
): SensorSimulator {
  const state = { ...DEFAULT_STATE, ...initialState };
  const timers = new Set<ReturnType<typeof setInterval>>();
  const getTimeMs = () => clock.getNow().getTime();
  const getPermissionFailure = () => (state.permission === 'granted' ? null : 'denied');

  function createWatcher<Reading>(
    sensor: 'gps' | 'compass' | 'tiltSensor',
    getFailure: () => SensorFailure | null,
    getReading: () => Reading,
  ): SensorWatcher<Reading> {
    return async (onReading, onFailure) => {
      const failure = getFailure() ?? (state[sensor] === 'missing' ? 'unavailable' : null);
      if (failure) {
        onFailure(failure);
        return () => {};
      }
      const timer = setInterval(() => {
        if (state[sensor] === 'working') onReading(getReading());
        if (state[sensor] === 'missing') onFailure('unavailable');
      }, SAMPLE_INTERVAL_MS);
      timers.add(timer);
      return () => {
        clearInterval(timer);
        timers.delete(timer);
      };
    };
  }

  return {
    state,
    updateState: (changes) => Object.assign(state, changes),
    getRunningSensorCount: () => timers.size,
    accelerometer: {
      watchGravity: createWatcher(
        'tiltSensor',
        () => null,
        () => calculateGravity(state, getTimeMs()),
      ),
    },
    location: {
      hasPermission: async () => state.permission === 'granted',
      async requestPermission() {
        if (state.permission === 'undetermined') state.permission = 'granted';
      },
      watchPosition: createWatcher(
        'gps',
        () => (state.isLocationEnabled ? getPermissionFailure() : 'disabled'),
        () => ({
          lat: state.lat,
          lon: state.lon,
          accuracyM: state.accuracyM,
          timeMs: getTimeMs() - state.fixAgeMs,
        }),
      ),
      watchHeading: createWatcher('compass', getPermissionFailure, () => ({
        headingDeg: state.headingDeg,
        reference: state.hasTrueNorth ? 'true' : 'magnetic',
        hasLowAccuracy: state.hasLowCompassAccuracy,
      })),
    },
  };
}
