import type { GuideTopicId } from '@/lib/guide-topic';
import type { Units } from '@/lib/units';

import { leaveNoTrace, slope, water } from './ground-topics';
import { morningBreakdown, stakesAndGuylines, vestibule } from './tent-topics';
import type { GuideTopic, MeasurementSelector, TopicFactory } from './types';
import { frostHollows, lightning, nightWindShifts, windCorridors } from './weather-topics';

const WORDS_PER_MINUTE = 200;
const NO_BREAK_SPACE = '\u00A0';

const TOPIC_FACTORIES: Record<GuideTopicId, TopicFactory> = {
  windCorridors,
  frostHollows,
  nightWindShifts,
  lightning,
  slope,
  water,
  leaveNoTrace,
  stakesAndGuylines,
  vestibule,
  morningBreakdown,
};

/**
 * Both values are authored rather than converted, because each system has its own rounded
 * convention (60 m is 200 ft, not 197 ft). The result has no line break between value and unit.
 */
export function createMeasurementSelector(units: Units): MeasurementSelector {
  return (metric, imperial) =>
    (units === 'metric' ? metric : imperial).replaceAll(' ', NO_BREAK_SPACE);
}

export function getGuideTopic(topicId: GuideTopicId, units: Units): GuideTopic {
  return TOPIC_FACTORIES[topicId](createMeasurementSelector(units));
}

export function countBodyWords(topic: GuideTopic): number {
  return topic.sections.flatMap(({ paragraphs }) => paragraphs.join(' ').split(/\s+/)).length;
}

export function estimateReadingMinutes(topic: GuideTopic): number {
  return Math.ceil(countBodyWords(topic) / WORDS_PER_MINUTE);
}
