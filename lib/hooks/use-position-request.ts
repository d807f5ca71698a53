import { useRef, useState } from 'react';

import { useServices } from '@/lib/services/context';
import type { PositionFix } from '@/lib/services/types';

import { useSensor, type SensorProblem } from './use-sensor';

const FIRST_FIX_TIMEOUT_MS = 30_000;
/** An older fix was cached by the system, perhaps at the trailhead. */
const MAX_FIX_AGE_MS = 30_000;
/** A request pauses in the background. After this long the user may have left the spot. */
const MAX_REQUEST_AGE_MS = 120_000;
const SUFFICIENT_ACCURACY_M = 15;

type PositionRequestStatus = 'idle' | 'locating' | 'refining' | SensorProblem;

/** Calls `onFix` with the first fresh fix, then with each better one until it is accurate enough. */
export function usePositionRequest(onFix: (fix: PositionFix) => void) {
  const { location, clock } = useServices();
  const [status, setStatus] = useState<PositionRequestStatus>('idle');
  const request = useRef({ startTimeMs: 0, bestAccuracyM: Infinity });

  const isWatching = status === 'locating' || status === 'refining';

  // A problem during refinement is not reported, because a fix has already been delivered.
  const endWithProblem = (problem: SensorProblem) =>
    setStatus((current) => (current === 'locating' ? problem : 'idle'));

  useSensor({
    watch: location.watchPosition,
    isEnabled: isWatching,
    timeoutMs: FIRST_FIX_TIMEOUT_MS,
    isValid: (fix) => clock.getNow().getTime() - fix.timeMs <= MAX_FIX_AGE_MS,
    onReading: (fix) => {
      const { startTimeMs, bestAccuracyM } = request.current;
      if (clock.getNow().getTime() - startTimeMs > MAX_REQUEST_AGE_MS)
        return endWithProblem('timeout');

      const accuracyM = fix.accuracyM ?? Infinity;
      if (accuracyM > bestAccuracyM) return;
      request.current = { startTimeMs, bestAccuracyM: accuracyM };
      setStatus(accuracyM <= SUFFICIENT_ACCURACY_M ? 'idle' : 'refining');
      onFix(fix);
    },
    onProblem: endWithProblem,
  });

  const startLocating = () => {
    request.current = { startTimeMs: clock.getNow().getTime(), bestAccuracyM: Infinity };
    setStatus('locating');
  };

  return {
    isLocating: status === 'locating',
    problem: isWatching || status === 'idle' ? null : status,
    /** Prompts for permission when it is needed. */
    start: () => void location.requestPermission().then(startLocating),
    startIfPermitted: () =>
      void location.hasPermission().then((isGranted) => isGranted && startLocating()),
    cancel: () => setStatus('idle'),
  };
}
