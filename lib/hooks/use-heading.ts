import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { averageBearings } from '@/lib/bearing';
import { useServices } from '@/lib/services/context';
import type { HeadingReading } from '@/lib/services/types';

import { useSensor, type SensorProblem } from './use-sensor';

const FIRST_READING_TIMEOUT_MS = 5000;
const SMOOTHING_WINDOW_MS = 400;
const RESTART_DELAY_MS = 1000;

/** Both fields are null while the first reading is pending. */
export type HeadingState = { reading: HeadingReading | null; problem: SensorProblem | null };

/** The smoothed compass heading, while the screen has focus. */
export function useHeading(isEnabled = true): HeadingState {
  const { location, clock } = useServices();
  const isFocused = useIsFocused();
  const [state, setState] = useState<HeadingState>({ reading: null, problem: null });
  const samples = useRef<{ headingDeg: number; timeMs: number }[]>([]);
  const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const [isRestarting, setIsRestarting] = useState(false);

  useEffect(() => {
    if (!isRestarting) return;
    const timer = setTimeout(() => setIsRestarting(false), RESTART_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isRestarting]);

  useSensor({
    watch: location.watchHeading,
    isEnabled: isEnabled && isFocused && !isRestarting,
    timeoutMs: FIRST_READING_TIMEOUT_MS,
    isValid: (reading) => Number.isFinite(reading.headingDeg),
    onReading: (reading) => {
      const timeMs = clock.getNow().getTime();
      samples.current = [
        ...samples.current.filter((sample) => timeMs - sample.timeMs < SMOOTHING_WINDOW_MS),
        { headingDeg: reading.headingDeg, timeMs },
      ];
      const headingDeg = averageBearings(samples.current.map((sample) => sample.headingDeg));
      setState({ reading: { ...reading, headingDeg }, problem: null });

      // A still compass emits nothing, so the average would otherwise lag its last value forever.
      clearTimeout(settleTimer.current);
      settleTimer.current = setTimeout(
        () => setState({ reading, problem: null }),
        SMOOTHING_WINDOW_MS,
      );
    },
    onProblem: (problem) => {
      // iOS ends the watch on a transient error such as magnetic interference.
      const hasWorked = samples.current.length > 0;
      if (problem === 'unavailable' && hasWorked) setIsRestarting(true);
      else setState({ reading: null, problem });
    },
    onStop: () => {
      clearTimeout(settleTimer.current);
      setState({ reading: null, problem: null });
    },
  });

  return state;
}
