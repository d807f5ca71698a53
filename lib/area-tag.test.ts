import { buildSite, POSITION } from '@/test/factories';

import { getAreaKey, getAreas } from './area-tag';
import { filterAreaSuggestions, rankAreas, suggestSiteName } from './suggestions';

/** Builds one site per entry, oldest first. */
function buildAreas(...siteFields) {
  return getAreas(
    siteFields.map((fields, index) =>
      buildSite({
        name: `Site ${index}`,
        createdAt: `2026-01-0${index + 1}T00:00:00.000Z`,
        ...fields,
      }),
    ),
  );
}

function getSuggestedLabels(areas, text, position = null) {
  return filterAreaSuggestions(rankAreas(areas, position), text).map(({ label }) => label);
}

test('the key ignores case, spacing and Unicode form', () => {
  expect(getAreaKey('  CO\u0302TE \t Nord ')).toBe(getAreaKey('côte nord'));
});

test('the label is the oldest spelling', () => {
  expect(buildAreas({ areaTag: 'North Fork ' }, { areaTag: 'north fork' })).toMatchObject([
    { label: 'North Fork' },
  ]);
});

test.each(['all', 'constructor', '__proto__', 'No area'])('"%s" is an ordinary tag', (areaTag) => {
  expect(buildAreas({ areaTag }, { areaTag: null }).map(({ sites }) => sites.length)).toEqual([
    1, 1,
  ]);
});

describe('name suggestion', () => {
  test('starts at Spot 1', () => {
    expect(suggestSiteName([], '')).toBe('Spot 1');
  });

  test('counts the sites of the area', () => {
    expect(
      suggestSiteName(
        buildAreas({ areaTag: 'north fork' }, { areaTag: 'North Fork' }),
        'North Fork ',
      ),
    ).toBe('North Fork 3');
  });

  test('skips a name that is used in another area', () => {
    expect(suggestSiteName(buildAreas({ name: 'Spot 1', areaTag: 'North Fork' }), '')).toBe(
      'Spot 2',
    );
  });

  test('skips a name in use', () => {
    expect(suggestSiteName(buildAreas({ name: 'spot 2' }), '')).toBe('Spot 3');
  });
});

describe('area suggestions', () => {
  const areas = buildAreas({ areaTag: 'North Fork', ...POSITION }, { areaTag: 'Côte Sauvage' });

  test('match without case or accents', () => {
    expect(getSuggestedLabels(areas, 'COTE')).toEqual(['Côte Sauvage']);
  });

  test('leave out the area already entered', () => {
    expect(getSuggestedLabels(areas, 'north fork')).toEqual([]);
  });

  test('put an area within 2 km first', () => {
    expect(getSuggestedLabels(areas, '', { ...POSITION, lat: POSITION.lat + 0.017 })).toEqual([
      'North Fork',
      'Côte Sauvage',
    ]);
  });

  test('put the most recent first beyond 2 km', () => {
    expect(getSuggestedLabels(areas, '', { ...POSITION, lat: POSITION.lat + 0.019 })).toEqual([
      'Côte Sauvage',
      'North Fork',
    ]);
  });
});
