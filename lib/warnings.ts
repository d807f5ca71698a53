import { getCompassPoint } from './bearing';
import type { GuideTopicId } from './guide-topic';
import { isSheltered, PENALTY_FREE_SLOPE_DEG } from './score';
import type { Signals } from './site';

type DangerSignals = Omit<Signals, 'slopeHeadingDeg' | 'windFromDeg'>;

type Caution = { severity: 'caution'; text: string; topicIds: GuideTopicId[] };
/** `label` is the short form that replaces the score's word. */
export type Danger = { severity: 'danger'; text: string; topicIds: GuideTopicId[]; label: string };
export type Warning = Danger | Caution;

export const DANGEROUS_SLOPE_DEG = 13;
const AVALANCHE_SLOPE_DEG = 30;

/** Returns every warning that applies, dangers first. */
export function getWarnings(signals: Signals): Warning[] {
  return [...getDangers(signals), ...getCautions(signals)];
}

export function getPrimaryDanger(signals: DangerSignals): Danger | undefined {
  return getDangers(signals)[0];
}

function getDangers(signals: DangerSignals): Danger[] {
  const { slopeDeg, ground, waterDistance, waterType } = signals;
  const dangers: Danger[] = [];
  const addDanger = (label: string, text: string, topicId: GuideTopicId) =>
    dangers.push({ severity: 'danger', label, text, topicIds: [topicId] });

  if (signals.deadTreeHazard) {
    addDanger(
      'Dead trees overhead',
      'Dead trees overhead: pitch out of their reach',
      'windCorridors',
    );
  }
  if (signals.lowPoint && waterType === 'stream' && waterDistance === 'under60m') {
    addDanger('Flood risk', 'Low and beside a stream: flood risk', 'water');
  }
  if (ground === 'snow' && slopeDeg >= AVALANCHE_SLOPE_DEG) {
    addDanger('Avalanche terrain', 'Snow this steep is avalanche terrain', 'slope');
  } else if (slopeDeg >= DANGEROUS_SLOPE_DEG) {
    addDanger('Too steep', 'Too steep to sleep on', 'slope');
  }
  if (signals.windStrength === 'strong' && !isSheltered(signals)) {
    addDanger('Strong wind', 'Strong wind with little shelter', 'windCorridors');
  }
  return dangers;
}

function getCautions(signals: Signals): Caution[] {
  const { slopeDeg, ground, waterDistance, windFromDeg } = signals;
  const cautions: Caution[] = [];
  const addCaution = (text: string, ...topicIds: GuideTopicId[]) =>
    cautions.push({ severity: 'caution', text, topicIds });

  const needsGuylines = signals.windStrength === (isSheltered(signals) ? 'strong' : 'moderate');
  if (needsGuylines && windFromDeg !== null) {
    addCaution(`Wind: guy out the ${getCompassPoint(windFromDeg).name} side`, 'stakesAndGuylines');
  }
  if (signals.lowPoint) {
    addCaution('Low point: frost and pooling risk', 'frostHollows');
  }
  if (waterDistance === 'under60m') {
    addCaution(
      'Close to water: condensation, and too near to leave no trace',
      'water',
      'leaveNoTrace',
    );
  }
  if (slopeDeg > PENALTY_FREE_SLOPE_DEG && slopeDeg < DANGEROUS_SLOPE_DEG) {
    addCaution('Sloping: sleep with your head uphill', 'slope');
  }
  if (signals.treeCover === 'open' && signals.shelterFeel <= 2) {
    addCaution('Exposed: a poor place in a thunderstorm', 'lightning');
  }
  if (hasPoorStakeHold(signals)) {
    addCaution('Stakes will not hold well here', 'stakesAndGuylines');
  }
  if (ground === 'mud') {
    addCaution('Mud: water collects here', 'water');
  }
  if (waterDistance === 'none') {
    addCaution('No water seen: carry enough for the night', 'water');
  }
  return cautions;
}

export function hasPoorStakeHold({ ground }: Pick<Signals, 'ground'>): boolean {
  return ground === 'rock' || ground === 'sand' || ground === 'snow';
}
