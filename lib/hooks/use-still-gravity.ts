import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useServices } from '@/lib/services/context';
import type { Gravity } from '@/lib/slope';
import {
  averageGravity,
  extendStillRun,
  getStillProgress,
  type GravitySample,
} from '@/lib/stillness';

import { useSensor, type SensorProblem } from './use-sensor';

const FIRST_READING_TIMEOUT_MS = 4000;

export type StillGravityState =
  | { status: 'waiting' }
  | { status: 'notFaceUp' }
  | { status: 'measuring'; gravity: Gravity; progress: number }
  | { status: 'failed'; problem: SensorProblem };

/** Follows the phone's tilt, and calls `onStill` each time the phone has lain still long enough. */
export function useStillGravity(
  isEnabled: boolean,
  onStill: (gravity: Gravity) => void,
): StillGravityState {
  const { accelerometer, clock } = useServices();
  const isFocused = useIsFocused();
  const [state, setState] = useState<StillGravityState>({ status: 'waiting' });
  const session = useRef<{ startTimeMs: number; run: GravitySample[] }>(null);

  useSensor({
    watch: accelerometer.watchGravity,
    isEnabled: isEnabled && isFocused,
    timeoutMs: FIRST_READING_TIMEOUT_MS,
    isValid: ({ x, y, z }) => Number.isFinite(x + y + z),
    onReading: (reading) => {
      const timeMs = clock.getNow().getTime();
      const startTimeMs = session.current?.startTimeMs ?? timeMs;
      const run = extendStillRun(session.current?.run ?? [], { gravity: reading, timeMs });
      session.current = { startTimeMs, run };
      if (run.length === 0) return setState({ status: 'notFaceUp' });

      const gravity = averageGravity(run);
      const progress = getStillProgress(run, startTimeMs);
      setState({ status: 'measuring', gravity, progress });
      if (progress === 1) {
        // Restarts the run, so that samples arriving before the next render cannot lock again.
        session.current = { startTimeMs, run: [] };
        onStill(gravity);
      }
    },
    onProblem: (problem) => setState({ status: 'failed', problem }),
    onStop: () => {
      session.current = null;
      setState({ status: 'waiting' });
    },
  });

  return state;
}
