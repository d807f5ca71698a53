import { isFaceUpAtRest, type Gravity } from './slope';

export type GravitySample = { gravity: Gravity; timeMs: number };

/** Time to put the phone down, during which stillness does not count. */
const PLACEMENT_DELAY_MS = 2000;
const STILL_DURATION_MS = 1500;
/** Between the noise of an accelerometer at rest and the tremor of a steady hand. */
const MAX_RMS_DEVIATION_G = 0.008;
/** Android delivers about 5 samples a second; a longer gap means that the sensor paused. */
const MAX_SAMPLE_GAP_MS = 700;

export function averageGravity(samples: GravitySample[]): Gravity {
  const getMean = (axis: keyof Gravity) =>
    samples.reduce((sum, { gravity }) => sum + gravity[axis], 0) / samples.length;
  return { x: getMean('x'), y: getMean('y'), z: getMean('z') };
}

function getRmsDeviation(samples: GravitySample[]): number {
  const mean = averageGravity(samples);
  const squareSum = samples.reduce(
    (sum, { gravity: { x, y, z } }) =>
      sum + (x - mean.x) ** 2 + (y - mean.y) ** 2 + (z - mean.z) ** 2,
    0,
  );
  return Math.sqrt(squareSum / samples.length);
}

/** Appends `sample` and returns the latest run of face-up samples during which the phone was still. */
export function extendStillRun(run: GravitySample[], sample: GravitySample): GravitySample[] {
  if (!isFaceUpAtRest(sample.gravity)) return [];
  const previous = run.at(-1);
  if (!previous || sample.timeMs - previous.timeMs > MAX_SAMPLE_GAP_MS) return [sample];

  const samples = [...run, sample].filter(
    ({ timeMs }) => sample.timeMs - timeMs <= 2 * STILL_DURATION_MS,
  );
  while (getRmsDeviation(samples) > MAX_RMS_DEVIATION_G) samples.shift();
  return samples;
}

/** Returns progress from 0 to 1; at 1 the reading locks. */
export function getStillProgress(run: GravitySample[], startTimeMs: number): number {
  const first = run[0];
  const last = run.at(-1);
  if (!first || !last) return 0;
  const stillSinceMs = Math.max(first.timeMs, startTimeMs + PLACEMENT_DELAY_MS);
  return Math.min(1, Math.max(0, (last.timeMs - stillSinceMs) / STILL_DURATION_MS));
}
