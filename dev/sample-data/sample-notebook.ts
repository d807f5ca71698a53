import { CHECKLIST_ITEMS } from '@/constants/checklist-items';
import { DEFAULT_APP_STATE } from '@/lib/app-state';
import type { Site } from '@/lib/site';

import { createSite, getHoursAgo, type Notebook } from './records';
import { createSamplePhotoUri } from './sample-photos';

const SAMPLE_ACTIVE_SITE_ID = 'sample-0';

const POSITION = { lat: 37.8761, lon: -119.3552, positionAccuracyM: 6 };

const SAMPLE_SITES: (Partial<Site> & { name: string; ageHours: number })[] = [
  {
    name: 'Larch bench',
    areaTag: 'North Fork',
    ageHours: 0.2,
    ...POSITION,
    slopeDeg: 5,
    slopeHeadingDeg: 135,
    windFromDeg: 270,
    windStrength: 'moderate',
    ground: 'duff',
    waterDistance: '60to200m',
    waterType: 'lake',
    notes: 'Second bench above the footbridge. Morning sun by seven; a flat rock to cook on.',
  },
  {
    name: 'Creek bend',
    areaTag: 'North Fork',
    ageHours: 0.5,
    ...POSITION,
    slopeDeg: 2,
    slopeHeadingDeg: 200,
    windFromDeg: 290,
    windStrength: 'moderate',
    ground: 'snow',
    waterDistance: 'under60m',
    waterType: 'stream',
    treeCover: 'open',
  },
  {
    name: 'Meadow dip',
    areaTag: 'North Fork',
    ageHours: 0.8,
    slopeDeg: 8,
    slopeHeadingDeg: 20,
    waterDistance: '60to200m',
    waterType: 'pond',
    deadTreeHazard: true,
    lowPoint: true,
  },
  {
    name: 'Heather terrace',
    areaTag: 'Tarn Basin',
    ageHours: 30,
    waterDistance: '60to200m',
    waterType: 'lake',
    treeCover: 'dense',
    shelterFeel: 5,
  },
  {
    name: 'Outlet flat',
    areaTag: 'Tarn Basin',
    ageHours: 31,
    windFromDeg: 45,
    windStrength: 'moderate',
    ground: 'gravel',
    waterDistance: 'under60m',
    waterType: 'stream',
  },
  {
    name: 'Dune hollow',
    areaTag: 'Côte Sauvage',
    ageHours: 2200,
    windFromDeg: 225,
    windStrength: 'strong',
    shelterFeel: 4,
    ground: 'sand',
    lowPoint: true,
    photoUri: null,
  },
  {
    name: 'Headland',
    areaTag: 'Côte Sauvage',
    ageHours: 2201,
    slopeDeg: 4,
    slopeHeadingDeg: 250,
    windFromDeg: 225,
    windStrength: 'strong',
    shelterFeel: 1,
    ground: 'rock',
    treeCover: 'open',
  },
  {
    name: 'Below the pass',
    ageHours: 9000,
    slopeDeg: 3,
    slopeHeadingDeg: 90,
    windFromDeg: 0,
    windStrength: 'light',
    waterDistance: 'over200m',
  },
];

export function createSampleNotebook(
  now: Date,
): Required<Pick<Notebook, 'sites' | 'layouts' | 'checklists' | 'appState'>> {
  return {
    sites: SAMPLE_SITES.map(({ ageHours, ...fields }, index) =>
      createSite({
        id: `sample-${index}`,
        photoUri: createSamplePhotoUri(index),
        createdAt: getHoursAgo(now, ageHours),
        ...fields,
      }),
    ),
    layouts: [
      {
        siteId: SAMPLE_ACTIVE_SITE_ID,
        tentRotationDeg: 120,
        doorSide: 'front',
        trees: [
          { x: 0.36, y: 0.13 },
          { x: 0.49, y: 0.09 },
          { x: 0.77, y: 0.21 },
          { x: 0.88, y: 0.38 },
        ],
        water: { x: 0.33, y: 0.85 },
      },
    ],
    checklists: [
      {
        siteId: SAMPLE_ACTIVE_SITE_ID,
        checkedItemIds: CHECKLIST_ITEMS.slice(0, 3).map(({ id }) => id),
        updatedAt: now.toISOString(),
      },
    ],
    appState: [{ ...DEFAULT_APP_STATE, activeSiteId: SAMPLE_ACTIVE_SITE_ID }],
  };
}

/** The sample notebook with text at every limit, in several scripts, and one missing photo. */
export function createLongTextNotebook(now: Date): Notebook {
  const notebook = createSampleNotebook(now);
  const areaTag = 'Upper Middle Fork of the Kings Canyon NW';
  const overrides: Partial<Site>[] = [
    {
      name: 'The long granite bench above the second footbridge, by a fir',
      areaTag,
      notes: 'Flat, dry and quiet, with room for two tents. '.repeat(22).slice(0, 1000),
    },
    {
      name: '落葉松の森の奥にある静かなテント場、二つ目の橋の上',
      areaTag,
      notes: '風が弱く、朝日がよく当たる。'.repeat(20),
    },
    {
      name: 'مخيم بجانب النهر تحت أشجار الصنوبر العالية',
      areaTag,
      notes: 'مكان هادئ وجاف. '.repeat(20),
    },
    { name: '🏕️ Family spot 👨‍👩‍👧‍👦🌲🌲', areaTag: 'وادي رم', photoUri: 'photos/deleted.jpg' },
    { name: 'W'.repeat(60), areaTag: 'M'.repeat(40) },
  ];
  return {
    ...notebook,
    sites: notebook.sites.map((site, index) => ({ ...site, ...overrides[index] })),
  };
}
