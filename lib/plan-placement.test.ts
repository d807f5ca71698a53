import * as fc from 'fast-check';

import { buildLayout } from '@/test/factories';

import { MAX_TREE_COUNT, setMarker } from './layout';
import {
  GROUND_RADIUS,
  nudgeMarker,
  TENT_RADIUS,
  toMarker,
  toPlanPoint,
  TREE_RADIUS,
} from './plan-geometry';
import {
  doLabelsOverlap,
  findFreeMarker,
  getDistanceToLabel,
  getLabelCenters,
} from './plan-placement';

const bearing = fc.integer({ min: 0, max: 359 });
const signalsArbitrary = fc.record({
  windFromDeg: bearing,
  slopeHeadingDeg: bearing,
  slopeDeg: fc.constantFrom(0, 5),
});

function plantTrees(signals, treeCount) {
  let layout = buildLayout();
  for (let index = 0; index < treeCount; index += 1) {
    layout = setMarker(layout, index, findFreeMarker(layout, signals, TREE_RADIUS));
  }
  return layout.trees.map(toPlanPoint);
}

function getSmallestGap(points) {
  return Math.min(
    ...points.flatMap((point, index) =>
      points.slice(index + 1).map(({ x, y }) => Math.hypot(x - point.x, y - point.y)),
    ),
  );
}

test('labels never overlap each other', () => {
  const property = fc.property(signalsArbitrary, (signals) => {
    const { wind, slope } = getLabelCenters(signals);
    expect(doLabelsOverlap(wind, slope)).toBe(false);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('labels stay clear of the tent at any rotation', () => {
  const property = fc.property(signalsArbitrary, (signals) => {
    for (const center of Object.values(getLabelCenters(signals))) {
      expect(getDistanceToLabel({ x: 0, y: 0 }, center)).toBeGreaterThan(TENT_RADIUS);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('the first eight trees do not touch', () => {
  const property = fc.property(signalsArbitrary, (signals) => {
    expect(getSmallestGap(plantTrees(signals, 8))).toBeGreaterThanOrEqual(2 * TREE_RADIUS - 0.5);
  });
  fc.assert(property, { seed: 1, numRuns: 20 });
});

test('all 20 trees land between the tent and the edge', () => {
  const property = fc.property(signalsArbitrary, (signals) => {
    for (const { x, y } of plantTrees(signals, MAX_TREE_COUNT)) {
      expect(Math.hypot(x, y)).toBeGreaterThanOrEqual(TENT_RADIUS + TREE_RADIUS);
      expect(Math.hypot(x, y)).toBeLessThanOrEqual(GROUND_RADIUS - TREE_RADIUS);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 10 });
});

test('a nudge at the edge leaves the marker where it is', () => {
  const edgeMarker = toMarker({ x: GROUND_RADIUS - TREE_RADIUS, y: 0 });
  expect(nudgeMarker(edgeMarker, 90, TREE_RADIUS)).toEqual(edgeMarker);
});

test('marker coordinates have three decimals', () => {
  expect(toMarker({ x: 10, y: -33.3333 })).toEqual({ x: 0.536, y: 0.379 });
});
