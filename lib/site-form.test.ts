import * as v from 'valibot';

import { buildSite, POSITION } from '@/test/factories';

import {
  createEditDraft,
  createEmptyDraft,
  hasUnsavedChanges,
  isDraftCurrent,
  parseBearing,
  siteFormSchema,
} from './site-form';

const emptyDraft = createEmptyDraft('id');

function validateForm(values) {
  return v.safeParse(siteFormSchema, { ...emptyDraft.values, name: 'Spot', ...values });
}

function getErrors(values) {
  return v.flatten(validateForm(values).issues).nested;
}

test('the defaults are level, calm, grass, no water, scattered cover and shelter 3', () => {
  expect(validateForm({}).output).toMatchObject({
    slopeDeg: 0,
    slopeHeadingDeg: 0,
    windFromDeg: null,
    windStrength: 'calm',
    ground: 'grass',
    waterDistance: 'none',
    waterType: 'none',
    treeCover: 'scattered',
    shelterFeel: 3,
    deadTreeHazard: false,
    lowPoint: false,
    areaTag: null,
  });
});

test.each([
  ['270', 270],
  [' 270 ', 270],
  ['270°', 270],
  ['270 º', 270],
  ['090', 90],
  ['0', 0],
  ['２７０', 270],
])('the bearing "%s" is %i', (text, expected) => {
  expect(parseBearing(text)).toBe(expected);
});

test.each(['360', '-5', '12.5', 'west', '1e2', '°'])(
  'the bearing "%s" gets the valid range',
  (text) => {
    const expected = [expect.stringContaining('0 to 359')];
    expect(getErrors({ slopeHeadingText: text, windFromText: text })).toEqual({
      slopeHeadingText: expected,
      windFromText: expected,
    });
  },
);

test('a name of spaces is empty', () => {
  expect(getErrors({ name: ' \u00a0\n' })).toEqual({ name: ['Give this site a name.'] });
});

describe.each([
  ['name', 60],
  ['areaTag', 40],
  ['notes', 1000],
])('%s', (field, maxLength) => {
  test(`accepts ${maxLength} code points after trimming`, () => {
    expect(validateForm({ [field]: ` ${'🌲'.repeat(maxLength)} ` }).output[field]).toBe(
      '🌲'.repeat(maxLength),
    );
  });

  test('says by how much it is too long', () => {
    expect(getErrors({ [field]: 'x'.repeat(maxLength + 2) })).toEqual({
      [field]: [`Too long by 2. The limit is ${maxLength} characters.`],
    });
  });
});

test('a pasted name with line breaks and combining accents equals the typed one', () => {
  expect(validateForm({ name: 'Co\u0302te\r\n  Sauvage\t' }).output.name).toBe('Côte Sauvage');
});

test('a name of invisible characters is empty', () => {
  expect(getErrors({ name: '\u200b\u200d' })).toEqual({ name: ['Give this site a name.'] });
});

test('an area loses zero-width spaces but keeps the joiners of an emoji', () => {
  expect(validateForm({ areaTag: '\u200eFork 👩\u200d👧\u200b' }).output.areaTag).toBe(
    'Fork 👩\u200d👧',
  );
});

test('a wind strength needs a direction', () => {
  expect(getErrors({ windStrength: 'light' })).toEqual({
    windFromText: [expect.stringContaining('Choose the side')],
  });
});

test('wind from 0° is north, not unset', () => {
  expect(validateForm({ windStrength: 'light', windFromText: '0' }).output.windFromDeg).toBe(0);
});

test('an unedited site passes through the form unchanged', () => {
  const site = buildSite({
    ...POSITION,
    positionAccuracyM: 6,
    areaTag: 'North Fork',
    windFromDeg: 0,
    windStrength: 'light',
  });
  expect(site).toMatchObject(v.parse(siteFormSchema, createEditDraft(site).values));
});

test('an automatic position is no change to a new site', () => {
  expect(
    hasUnsavedChanges(emptyDraft, {
      ...emptyDraft.values,
      position: { ...POSITION, accuracyM: 6 },
    }),
  ).toBe(false);
});

test('a removed position is a change to a saved site', () => {
  const draft = createEditDraft(buildSite(POSITION));
  expect(hasUnsavedChanges(draft, { ...draft.values, position: null })).toBe(true);
});

test('a draft is outdated once its site is saved', () => {
  expect(isDraftCurrent(emptyDraft, buildSite({ id: 'id' }))).toBe(false);
});
