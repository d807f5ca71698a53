import { useEffect, useEffectEvent } from 'react';

import type { SensorFailure, SensorWatcher } from '@/lib/services/types';

import { useIsForeground } from './use-is-foreground';

export type SensorProblem = SensorFailure | 'timeout';

type Options<Reading> = {
  watch: SensorWatcher<Reading>;
  isEnabled: boolean;
  /** Applies to the first valid reading only: later silence means that the value is unchanged. */
  timeoutMs: number;
  isValid: (reading: Reading) => boolean;
  onReading: (reading: Reading) => void;
  onProblem: (problem: SensorProblem) => void;
  onStop?: () => void;
};

/** Runs a sensor while `isEnabled` is true and the app is in the foreground. */
export function useSensor<Reading>(options: Options<Reading>): void {
  const { watch, isEnabled, timeoutMs } = options;
  const isForeground = useIsForeground();
  const isValid = useEffectEvent(options.isValid);
  const onReading = useEffectEvent(options.onReading);
  const onProblem = useEffectEvent(options.onProblem);
  const onStop = useEffectEvent(() => options.onStop?.());

  useEffect(() => {
    if (!isEnabled || !isForeground) return;
    let isStopped = false;
    const timer = setTimeout(() => onProblem('timeout'), timeoutMs);

    const handleReading = (reading: Reading) => {
      if (isStopped || !isValid(reading)) return;
      clearTimeout(timer);
      onReading(reading);
    };
    const handleFailure = (failure: SensorFailure) => {
      clearTimeout(timer);
      if (!isStopped) onProblem(failure);
    };
    const started = watch(handleReading, handleFailure).catch(() => handleFailure('unavailable'));

    return () => {
      isStopped = true;
      clearTimeout(timer);
      void started.then((stopSensor) => stopSensor?.());
      onStop();
    };
  }, [watch, isEnabled, isForeground, timeoutMs]);
}
