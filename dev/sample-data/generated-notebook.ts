import { CHECKLIST_ITEMS } from '@/constants/checklist-items';
import { DEFAULT_APP_STATE } from '@/lib/app-state';
import { getPolarPoint } from '@/lib/bearing';
import { MAX_TREE_COUNT, type Layout } from '@/lib/layout';
import { toMarker } from '@/lib/plan-geometry';
import {
  GROUND_TYPES,
  SHELTER_LEVELS,
  TREE_COVERS,
  WATER_DISTANCES,
  WATER_TYPES,
  WIND_STRENGTHS,
  type Site,
} from '@/lib/site';

import { createSite, getHoursAgo, type Notebook } from './records';
import { createSamplePhotoUri } from './sample-photos';

const ADJECTIVES = [
  'Larch',
  'Granite',
  'Heather',
  'Birch',
  'Marmot',
  'Juniper',
  'Willow',
  'Raven',
] as const;
const LANDFORMS = ['bench', 'flat', 'terrace', 'meadow', 'knoll', 'saddle', 'bend'] as const;
const REGIONS = ['Fork', 'Basin', 'Ridge', 'Lakes', 'Canyon'] as const;
const NOTE_SENTENCES = [
  'Morning sun by seven.',
  'A flat rock to cook on.',
  'Busy at weekends.',
  'The spring ran dry in August.',
  'Room for two tents.',
] as const;
const SITES_PER_AREA = 5;

/** A Lehmer generator, so that a seed always gives the same notebook. */
function createRandomSource(seed: number) {
  let state = seed;
  const getInteger = (bound: number) => {
    state = (state * 48271) % 2147483647;
    return state % bound;
  };
  const pickItem = <Item>(items: readonly [Item, ...Item[]]) =>
    items[getInteger(items.length)] ?? items[0];
  return { getInteger, pickItem };
}

/** Every site has a photo and a layout, and every third a checklist. The newest is active and has 20 trees. */
export function generateNotebook(now: Date, siteCount: number, seed: number): Notebook {
  const { getInteger, pickItem } = createRandomSource(seed);
  const areaCount = Math.max(1, Math.floor(siteCount / SITES_PER_AREA));
  const areaTags = Array.from(
    { length: areaCount },
    (_, index) => `${pickItem(ADJECTIVES)} ${pickItem(REGIONS)} ${index + 1}`,
  );

  const sites = Array.from({ length: siteCount }, (_, index): Site => {
    const windStrength = index === 0 ? 'moderate' : pickItem(WIND_STRENGTHS);
    const waterDistance = pickItem(WATER_DISTANCES);
    const areaIndex = index % areaCount;
    return createSite({
      id: `generated-${index}`,
      name: `${pickItem(ADJECTIVES)} ${pickItem(LANDFORMS)} ${index + 1}`,
      areaTag: areaTags[areaIndex] ?? null,
      photoUri: createSamplePhotoUri(index),
      lat: 37.87 + areaIndex * 0.05 + getInteger(100) / 1e4,
      lon: -119.36 + getInteger(100) / 1e4,
      positionAccuracyM: 4 + getInteger(12),
      slopeDeg: getInteger(11),
      slopeHeadingDeg: getInteger(360),
      windStrength,
      windFromDeg: windStrength === 'calm' ? null : getInteger(360),
      ground: pickItem(GROUND_TYPES),
      waterDistance,
      waterType: waterDistance === 'none' ? 'none' : pickItem(WATER_TYPES),
      treeCover: pickItem(TREE_COVERS),
      shelterFeel: pickItem(SHELTER_LEVELS),
      deadTreeHazard: getInteger(9) === 0,
      lowPoint: getInteger(6) === 0,
      notes: Array.from({ length: getInteger(12) }, () => pickItem(NOTE_SENTENCES)).join(' '),
      createdAt: getHoursAgo(now, index * 9),
    });
  });

  const layouts = sites.map((site, index): Layout => ({
    siteId: site.id,
    tentRotationDeg: 0,
    doorSide: 'front',
    trees: Array.from({ length: index === 0 ? MAX_TREE_COUNT : getInteger(7) }, (_, treeIndex) =>
      toMarker(getPolarPoint(treeIndex * 18 + 9, treeIndex % 2 ? 116 : 88)),
    ),
    water: null,
  }));
  const checklists = sites
    .filter((_, index) => index % 3 === 2)
    .map((site) => ({
      siteId: site.id,
      checkedItemIds: CHECKLIST_ITEMS.map(({ id }) => id),
      updatedAt: site.createdAt,
    }));

  return {
    sites,
    layouts,
    checklists,
    appState: [{ ...DEFAULT_APP_STATE, activeSiteId: sites[0]?.id ?? null }],
  };
}
