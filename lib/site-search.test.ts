import { buildSite } from '@/test/factories';

import { searchSites } from './site-search';

const site = buildSite({
  name: 'Crête d’Æne 🌲',
  areaTag: 'Tromsø',
  notes: 'Flat rock (north side). 落葉松',
});

test.each(['CRETE', '  crête ', "d'aene", 'tromso', 'rock tromsø', '(north', '🌲', '落葉'])(
  '"%s" finds the site',
  (query) => {
    expect(searchSites([site, buildSite()], query)).toEqual([site]);
  },
);

test.each(['rock glacier', '.*'])('"%s" finds nothing', (query) => {
  expect(searchSites([site], query)).toEqual([]);
});
