import { useRef, useState } from 'react';

import { useServices } from '@/lib/services/context';
import type { PositionFix } from '@/lib/services/types';

import { useSensor, type SensorProblem } from './use-sensor';

const FIRST_FIX_TIMEOUT_MS = 30_000;
/** An older fix was cached by the system, perhaps at the trailhead. */
const MAX_FIX_AGE_MS = 30_000;
/** A request pauses in the background. After this long the user may have left the spot. */
const MAX_REQUEST_AGE_MS = 120_000;
/** Short, because a later fix could follow the user away from the spot. */
const REFINEMENT_DURATION_MS = 15_000;
const SUFFICIENT_ACCURACY_M = 15;

type PositionRequestStatus = 'idle' | 'locating' | 'refining' | SensorProblem;

/** Calls `onFix` with the first fresh fix, then briefly with each better one. */
export function usePositionRequest(onFix: (fix: PositionFix) => void, isEnabled = true) {
  const { location, clock } = useServices();
  const [status, setStatus] = useState<PositionRequestStatus>('idle');
  const request = useRef<{ deadlineMs: number; bestAccuracyM: number | null }>(null);
  const isWatching = status === 'locating' || status === 'refining';
  const getTimeMs = () => clock.getNow().getTime();

  // A problem during refinement is not reported, because a fix has already been delivered.
  const endWithProblem = (problem: SensorProblem) =>
    setStatus((current) => (current === 'locating' ? problem : 'idle'));

  useSensor({
    watch: location.watchPosition,
    isEnabled: isEnabled && isWatching,
    timeoutMs: FIRST_FIX_TIMEOUT_MS,
    isValid: (fix) => getTimeMs() - fix.timeMs <= MAX_FIX_AGE_MS,
    onReading: (fix) => {
      if (!request.current || getTimeMs() > request.current.deadlineMs)
        return endWithProblem('timeout');
      const { deadlineMs, bestAccuracyM } = request.current;
      const accuracyM = fix.accuracyM ?? Infinity;
      if (bestAccuracyM !== null && accuracyM >= bestAccuracyM) return;

      request.current = {
        deadlineMs: Math.min(deadlineMs, getTimeMs() + REFINEMENT_DURATION_MS),
        bestAccuracyM: accuracyM,
      };
      setStatus(accuracyM <= SUFFICIENT_ACCURACY_M ? 'idle' : 'refining');
      onFix(fix);
    },
    onProblem: endWithProblem,
  });

  const startLocating = () => {
    request.current = { deadlineMs: getTimeMs() + MAX_REQUEST_AGE_MS, bestAccuracyM: null };
    setStatus('locating');
  };

  return {
    isLocating: status === 'locating',
    problem: isWatching || status === 'idle' ? null : status,
    /** Prompts for permission when it is needed. */
    startRequest: () => void location.requestPermission().then(startLocating),
    /** Starts only when permission is already granted and no request was made before. */
    startFirstRequest: async () => {
      if ((await location.hasPermission()) && !request.current) startLocating();
    },
    cancelRequest: () => setStatus('idle'),
  };
}
