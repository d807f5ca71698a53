import { GUIDE_TOPIC_IDS } from '@/lib/guide-topic';
import { UNIT_SYSTEMS } from '@/lib/units';

import { countBodyWords, estimateReadingMinutes, getGuideTopic } from './topics';

const METRIC_UNIT_PATTERN = /\d\s(mm|cm|m|km)\b|°C|metre|litre/;
const IMPERIAL_UNIT_PATTERN = /\d\s(in|ft|feet|yd|mph)\b|°F|\b(inch(es)?|miles?|pints?|yards?)\b/;

describe.each(GUIDE_TOPIC_IDS)('%s', (topicId) => {
  test.each(UNIT_SYSTEMS)('has a body of 200 to 350 words in %s units', (units) => {
    const wordCount = countBodyWords(getGuideTopic(topicId, units));

    expect(wordCount).toBeGreaterThanOrEqual(200);
    expect(wordCount).toBeLessThanOrEqual(350);
  });

  test('has three distinct actions', () => {
    expect(new Set(getGuideTopic(topicId, 'metric').actions).size).toBe(3);
  });

  test('has two or three sections', () => {
    expect([2, 3]).toContain(getGuideTopic(topicId, 'metric').sections.length);
  });

  test('has a one-sentence summary', () => {
    expect(getGuideTopic(topicId, 'metric').summary).toMatch(/^[^.]+\.$/);
  });

  test('has no metric unit in imperial text', () => {
    expect(JSON.stringify(getGuideTopic(topicId, 'imperial'))).not.toMatch(METRIC_UNIT_PATTERN);
  });

  test('has no imperial unit in metric text', () => {
    expect(JSON.stringify(getGuideTopic(topicId, 'metric'))).not.toMatch(IMPERIAL_UNIT_PATTERN);
  });
});

describe('getGuideTopic', () => {
  test.each([
    ['metric', '60\u00A0m'],
    ['imperial', '200\u00A0ft'],
  ] as const)('joins the %s value to its unit with a no-break space', (units, expected) => {
    expect(getGuideTopic('water', units).actions[0]).toContain(expected);
  });
});

describe('estimateReadingMinutes', () => {
  test.each([
    [200, 1],
    [201, 2],
  ])('rounds %i words up to %i min', (wordCount, expected) => {
    const sections = [{ heading: 'Heading', paragraphs: Array(wordCount).fill('word') }];

    expect(estimateReadingMinutes({ ...getGuideTopic('water', 'metric'), sections })).toBe(
      expected,
    );
  });
});
