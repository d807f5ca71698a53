import { useEffect, useEffectEvent, useState } from 'react';

import { roundBearing } from '@/lib/bearing';
import { useHeading } from '@/lib/hooks/use-heading';
import type { SensorProblem } from '@/lib/hooks/use-sensor';
import { useServices } from '@/lib/services/context';
import type { HeadingReading } from '@/lib/services/types';

/** The first readings after a start are the least reliable. */
const SETTLE_DELAY_MS = 700;

export type CompassCapture =
  | { status: 'idle' | 'reading' }
  | { status: 'captured'; reading: HeadingReading }
  | { status: 'failed'; problem: SensorProblem };

/** Reads the compass once. `cancelCapture` ends a pending read, so that it cannot replace a manual value. */
export function useCompassCapture(onCapture: (bearingDeg: number) => void) {
  const { location, haptics } = useServices();
  const [capture, setCapture] = useState<CompassCapture>({ status: 'idle' });
  const { reading, problem } = useHeading(capture.status === 'reading');
  const hasReading = capture.status === 'reading' && reading !== null;

  if (capture.status === 'reading' && problem) setCapture({ status: 'failed', problem });

  const finishCapture = useEffectEvent(() => {
    if (!reading) return;
    haptics.playSuccess();
    onCapture(roundBearing(reading.headingDeg));
    setCapture({ status: 'captured', reading });
  });

  useEffect(() => {
    if (!hasReading) return;
    const timer = setTimeout(finishCapture, SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasReading]);

  return {
    capture,
    startCapture: () =>
      void location.requestPermission().then(() => setCapture({ status: 'reading' })),
    cancelCapture: () => setCapture({ status: 'idle' }),
  };
}
