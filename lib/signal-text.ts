import { getCompassPoint } from './bearing';
import { getScoreBand, type ScoreBand, type ScoredSignals, type ScoreFactor } from './score';
import type { Ground, Signals, TreeCover, WaterDistance, WaterType, WindStrength } from './site';
import type { Units } from './units';

export const WIND_STRENGTH_LABELS: Record<WindStrength, string> = {
  calm: 'Calm',
  light: 'Light',
  moderate: 'Moderate',
  strong: 'Strong',
};

export const GROUND_LABELS: Record<Ground, string> = {
  grass: 'Grass',
  duff: 'Duff',
  sand: 'Sand',
  gravel: 'Gravel',
  rock: 'Rock',
  snow: 'Snow',
  mud: 'Mud',
};

export const WATER_DISTANCE_LABELS: Record<Units, Record<WaterDistance, string>> = {
  metric: {
    none: 'None seen',
    under60m: 'Under 60\u00a0m',
    '60to200m': '60–200\u00a0m',
    over200m: 'Over 200\u00a0m',
  },
  imperial: {
    none: 'None seen',
    under60m: 'Under 200\u00a0ft',
    '60to200m': '200–650\u00a0ft',
    over200m: 'Over 650\u00a0ft',
  },
};

export const WATER_TYPE_LABELS: Record<WaterType, string> = {
  stream: 'Stream',
  lake: 'Lake',
  pond: 'Pond',
  none: 'Not sure',
};

export const TREE_COVER_LABELS: Record<TreeCover, string> = {
  open: 'Open',
  scattered: 'Scattered',
  dense: 'Dense',
};

export const FACTOR_LABELS: Record<ScoreFactor, string> = {
  slope: 'Slope',
  wind: 'Wind',
  ground: 'Ground',
  water: 'Water',
  deadTreeHazard: 'Dead trees',
  lowPoint: 'Low point',
  treeCover: 'Cover',
};

const SCORE_BAND_LABELS: Record<ScoreBand, string> = {
  good: 'Good pitch',
  fair: 'Fair pitch',
  poor: 'Poor pitch',
};

export function getScoreLabel(score: number): string {
  return SCORE_BAND_LABELS[getScoreBand(score)];
}

/** Formats points with a sign, using the typographic minus (U+2212). */
export function formatPoints(points: number): string {
  if (points === 0) return '0';
  return points > 0 ? `+${points}` : `−${-points}`;
}

/** Formats the recorded value behind a factor, such as "5°" or "Duff". */
export function formatFactorValue(
  signals: ScoredSignals,
  factor: ScoreFactor,
  units: Units,
): string {
  const values: Record<ScoreFactor, string> = {
    slope: `${signals.slopeDeg}°`,
    wind: WIND_STRENGTH_LABELS[signals.windStrength],
    ground: GROUND_LABELS[signals.ground],
    water: WATER_DISTANCE_LABELS[units][signals.waterDistance],
    deadTreeHazard: signals.deadTreeHazard ? 'Yes' : 'No',
    lowPoint: signals.lowPoint ? 'Yes' : 'No',
    treeCover: TREE_COVER_LABELS[signals.treeCover],
  };
  return values[factor];
}

/** Describes the cause of a non-zero score term, such as "5° slope". */
export function describeTerm(signals: ScoredSignals, factor: ScoreFactor): string {
  const wind = `${WIND_STRENGTH_LABELS[signals.windStrength]} wind`;
  const descriptions: Record<ScoreFactor, string> = {
    slope: `${signals.slopeDeg}° slope`,
    wind: signals.treeCover === 'open' ? `${wind} in the open` : wind,
    ground: `${GROUND_LABELS[signals.ground]} underfoot`,
    water: signals.waterDistance === 'none' ? 'No water seen' : 'Close to water',
    deadTreeHazard: 'Dead trees',
    lowPoint: 'Low point',
    treeCover: 'Dense living cover',
  };
  return descriptions[factor];
}

export function describeWind({
  windFromDeg,
  windStrength,
}: Pick<Signals, 'windFromDeg' | 'windStrength'>): string {
  if (windFromDeg === null) return 'Calm';
  return `${WIND_STRENGTH_LABELS[windStrength]} wind from the ${getCompassPoint(windFromDeg).name}`;
}
