import { buildSite } from '@/test/factories';

import { compareSites } from './comparison';

const perfect = buildSite({ name: 'Bench' });
const wet = buildSite({ name: 'Creek', waterDistance: 'under60m', ground: 'snow' });
const dangerous = buildSite({ name: 'Snag', deadTreeHazard: true });

test('names the leader, its margin and its largest advantages', () => {
  expect(compareSites([wet, perfect])).toEqual({
    leader: perfect,
    headline: 'Bench leads by 25',
    reason: 'Against Creek: further from water, and off the snow.',
  });
});

test('a site with a danger does not lead, even with the highest score', () => {
  expect(compareSites([dangerous, wet]).leader).toBe(wet);
});

test('explains why a higher score does not lead', () => {
  expect(
    compareSites([dangerous, wet, buildSite({ name: 'Bog', ground: 'mud', lowPoint: true })])
      .reason,
  ).toContain('Snag scores 80 but has a danger.');
});

test.each([
  [[perfect], 'Bench is the only site here'],
  [[dangerous], 'The only site here has a danger'],
  [[dangerous, { ...dangerous, id: 'other' }], 'Every site here has a danger'],
  [[perfect, buildSite({ name: 'Knoll' })], 'Bench and Knoll tie at 100'],
  [[perfect, perfect, perfect, wet], '3 sites tie at 100'],
])('case %# has no leader', (sites, headline) => {
  expect(compareSites(sites)).toMatchObject({ leader: null, headline });
});
