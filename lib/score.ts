import type { Ground, Signals, WaterDistance, WindStrength } from './site';

export const SCORE_FACTORS = [
  'slope',
  'wind',
  'ground',
  'water',
  'deadTreeHazard',
  'lowPoint',
  'treeCover',
] as const;

export type ScoreFactor = (typeof SCORE_FACTORS)[number];
/** `points` is negative for a penalty. */
export type ScoreTerm = { factor: ScoreFactor; points: number };
export type ScoreResult = { score: number; terms: ScoreTerm[] };
export type ScoreBand = 'good' | 'fair' | 'poor';
export type ScoredSignals = Omit<Signals, 'slopeHeadingDeg' | 'windFromDeg' | 'waterType'>;

export const MAX_SCORE = 100;
export const PENALTY_FREE_SLOPE_DEG = 3;
export const MAX_SLOPE_PENALTY = 40;
const PENALTY_PER_SLOPE_DEG = 4;
const MIN_SHELTERED_FEEL = 4;
const OPEN_COVER_WIND_FACTOR = 1.2;

const WIND_PENALTIES: Record<WindStrength, number> = {
  calm: 0,
  light: 5,
  moderate: 12,
  strong: 25,
};
const GROUND_POINTS: Partial<Record<Ground, number>> = { rock: -15, mud: -20, snow: -10, sand: -5 };
const WATER_POINTS: Partial<Record<WaterDistance, number>> = { under60m: -15, none: -5 };

export function calculateScore(signals: ScoredSignals): ScoreResult {
  const pointsByFactor: Record<ScoreFactor, number> = {
    slope: -getSlopePenalty(signals.slopeDeg),
    wind: -getWindPenalty(signals),
    ground: GROUND_POINTS[signals.ground] ?? 0,
    water: WATER_POINTS[signals.waterDistance] ?? 0,
    deadTreeHazard: signals.deadTreeHazard ? -20 : 0,
    lowPoint: signals.lowPoint ? -15 : 0,
    treeCover: signals.treeCover === 'dense' && !signals.deadTreeHazard ? 5 : 0,
  };
  const terms = SCORE_FACTORS.map((factor) => ({ factor, points: pointsByFactor[factor] })).filter(
    (term) => term.points !== 0,
  );
  const score = Math.min(MAX_SCORE, Math.max(0, getUnclampedScore(terms)));
  return { score, terms };
}

export function getUnclampedScore(terms: ScoreTerm[]): number {
  return terms.reduce((total, term) => total + term.points, MAX_SCORE);
}

export function getFactorPoints(signals: ScoredSignals, factor: ScoreFactor): number {
  return calculateScore(signals).terms.find((term) => term.factor === factor)?.points ?? 0;
}

export function sortLargestPenaltyFirst(terms: ScoreTerm[]): ScoreTerm[] {
  return [...terms].sort((first, second) => first.points - second.points);
}

export function getScoreBand(score: number): ScoreBand {
  if (score >= 75) return 'good';
  return score >= 50 ? 'fair' : 'poor';
}

export function isSheltered({ shelterFeel }: Pick<Signals, 'shelterFeel'>): boolean {
  return shelterFeel >= MIN_SHELTERED_FEEL;
}

function getSlopePenalty(slopeDeg: number): number {
  const excessDeg = Math.max(0, slopeDeg - PENALTY_FREE_SLOPE_DEG);
  return Math.min(MAX_SLOPE_PENALTY, excessDeg * PENALTY_PER_SLOPE_DEG);
}

function getWindPenalty(signals: ScoredSignals): number {
  if (isSheltered(signals)) return 0;
  const factor = signals.treeCover === 'open' ? OPEN_COVER_WIND_FACTOR : 1;
  return Math.round(WIND_PENALTIES[signals.windStrength] * factor);
}
