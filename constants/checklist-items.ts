import { getCompassPoint, reverseBearing } from '@/lib/bearing';
import { describeWind, GROUND_LABELS, WATER_DISTANCE_LABELS } from '@/lib/signal-text';
import type { Signals } from '@/lib/site';
import { hasNoticeableSlope } from '@/lib/tent-rotation';
import type { Units } from '@/lib/units';
import { hasPoorStakeHold } from '@/lib/warnings';

export const CHECKLIST_GROUPS = [
  { id: 'guylines', title: 'Guylines' },
  { id: 'drainage', title: 'Drainage' },
  { id: 'food', title: 'Food storage' },
] as const;

export type ChecklistItem = {
  /** Stored with the user's ticks, so an id is never renamed or reused. */
  id: string;
  group: (typeof CHECKLIST_GROUPS)[number]['id'];
  text: string;
  /** General guidance that depends on the unit system. */
  detail?: Record<Units, string>;
  /** Returns a line about this site, when one helps. */
  getSiteNote?: (signals: Signals, units: Units) => string | null;
};

export const CHECKLIST_ITEMS: ChecklistItem[] = [
  {
    id: 'deadWood',
    group: 'guylines',
    text: 'Look up: no dead wood can reach the tent',
    getSiteNote: (signals) => (signals.deadTreeHazard ? 'You noted dead trees here' : null),
  },
  {
    id: 'upwindStakes',
    group: 'guylines',
    text: 'Stake the upwind end first',
    getSiteNote: (signals) => (signals.windFromDeg === null ? null : describeWind(signals)),
  },
  {
    id: 'stakeDepth',
    group: 'guylines',
    text: 'Sink every stake and give it a tug',
    getSiteNote: (signals) =>
      hasPoorStakeHold(signals)
        ? `${GROUND_LABELS[signals.ground]} holds stakes poorly: ${signals.ground === 'rock' ? 'weight' : 'bury'} the anchors`
        : null,
  },
  { id: 'allGuylines', group: 'guylines', text: 'Guy out every side, where a lamp will show it' },
  { id: 'retension', group: 'guylines', text: 'Tighten again once the fly has cooled' },
  {
    id: 'runoff',
    group: 'drainage',
    text: 'Trace where rain would run; dig nothing',
    getSiteNote: ({ lowPoint, slopeDeg, slopeHeadingDeg }) => {
      if (slopeDeg > 0)
        return `This site falls ${slopeDeg}° to the ${getCompassPoint(slopeHeadingDeg).name}`;
      return lowPoint ? 'This site is a low point: water may pool' : null;
    },
  },
  {
    id: 'highGround',
    group: 'drainage',
    text: 'Know your way to high ground',
    getSiteNote: ({ waterDistance }, units) =>
      waterDistance === 'under60m'
        ? `Water is ${WATER_DISTANCE_LABELS[units].under60m.toLowerCase()} away`
        : null,
  },
  { id: 'groundsheet', group: 'drainage', text: 'Tuck the groundsheet under the fly' },
  { id: 'vents', group: 'drainage', text: 'Open two vents; keep the fly off the inner' },
  {
    id: 'headUphill',
    group: 'drainage',
    text: 'Lay your bed with the head uphill',
    getSiteNote: (signals) =>
      hasNoticeableSlope(signals)
        ? `Uphill is to the ${getCompassPoint(reverseBearing(signals.slopeHeadingDeg)).name}`
        : null,
  },
  { id: 'localRule', group: 'food', text: 'Check the local rule: locker, canister or hang' },
  { id: 'cookOutside', group: 'food', text: 'Cook well away; burn nothing in the tent' },
  { id: 'gatherScents', group: 'food', text: 'Gather food, rubbish, pots and toiletries' },
  {
    id: 'secureStore',
    group: 'food',
    text: 'Lock the canister or hang the bag',
    detail: {
      metric: 'A hang is at least 3 m up and 1.2 m out',
      imperial: 'A hang is at least 10 ft up and 4 ft out',
    },
  },
  {
    id: 'storeDistance',
    group: 'food',
    text: 'Leave the store far from the tent',
    detail: {
      metric: '90 m in bear country, unless local rules differ',
      imperial: '100 yd in bear country, unless local rules differ',
    },
  },
];
