import * as fc from 'fast-check';

import { buildSite } from '@/test/factories';

import { calculateScore, getScoreBand, getUnclampedScore } from './score';
import { GROUND_TYPES, SHELTER_LEVELS, TREE_COVERS, WATER_DISTANCES, WIND_STRENGTHS } from './site';

const signalsArbitrary = fc.record({
  slopeDeg: fc.integer({ min: 0, max: 45 }),
  windStrength: fc.constantFrom(...WIND_STRENGTHS),
  ground: fc.constantFrom(...GROUND_TYPES),
  waterDistance: fc.constantFrom(...WATER_DISTANCES),
  treeCover: fc.constantFrom(...TREE_COVERS),
  shelterFeel: fc.constantFrom(...SHELTER_LEVELS),
  deadTreeHazard: fc.boolean(),
  lowPoint: fc.boolean(),
});

test.each([
  [{ slopeDeg: 4 }, 'slope', -4],
  [{ slopeDeg: 8 }, 'slope', -20],
  [{ slopeDeg: 13 }, 'slope', -40],
  [{ slopeDeg: 45 }, 'slope', -40],
  [{ windStrength: 'light' }, 'wind', -5],
  [{ windStrength: 'moderate' }, 'wind', -12],
  [{ windStrength: 'strong' }, 'wind', -25],
  [{ windStrength: 'light', treeCover: 'open' }, 'wind', -6],
  [{ windStrength: 'moderate', treeCover: 'open' }, 'wind', -14],
  [{ windStrength: 'strong', treeCover: 'open' }, 'wind', -30],
  [{ ground: 'rock' }, 'ground', -15],
  [{ ground: 'mud' }, 'ground', -20],
  [{ ground: 'snow' }, 'ground', -10],
  [{ ground: 'sand' }, 'ground', -5],
  [{ waterDistance: 'under60m' }, 'water', -15],
  [{ waterDistance: 'none' }, 'water', -5],
  [{ deadTreeHazard: true }, 'deadTreeHazard', -20],
  [{ deadTreeHazard: true, treeCover: 'dense' }, 'deadTreeHazard', -20],
  [{ lowPoint: true }, 'lowPoint', -15],
  [{ treeCover: 'dense' }, 'treeCover', 5],
])('%j gives the single term %s %i', (signals, factor, points) => {
  expect(calculateScore(buildSite(signals)).terms).toEqual([{ factor, points }]);
});

test.each([
  { slopeDeg: 3 },
  { windStrength: 'strong', shelterFeel: 4, treeCover: 'open' },
  { ground: 'duff' },
  { ground: 'gravel' },
  { waterDistance: 'over200m', waterType: 'stream' },
])('%j scores 100 with no terms', (signals) => {
  expect(calculateScore(buildSite(signals))).toEqual({ score: 100, terms: [] });
});

test('a 12° slope with moderate wind in the open scores 50', () => {
  expect(
    calculateScore(buildSite({ slopeDeg: 12, windStrength: 'moderate', treeCover: 'open' })).score,
  ).toBe(50);
});

test.each([
  [49, 'poor'],
  [50, 'fair'],
  [74, 'fair'],
  [75, 'good'],
])('score %i is %s', (score, band) => {
  expect(getScoreBand(score)).toBe(band);
});

test('the score is the sum of its terms, clamped to 0–100', () => {
  const property = fc.property(signalsArbitrary, (signals) => {
    const { score, terms } = calculateScore(signals);
    expect(score).toBe(Math.min(100, Math.max(0, getUnclampedScore(terms))));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a steeper slope never raises the score', () => {
  const property = fc.property(signalsArbitrary, (signals) => {
    const steeper = { ...signals, slopeDeg: signals.slopeDeg + 1 };
    expect(calculateScore(steeper).score).toBeLessThanOrEqual(calculateScore(signals).score);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
