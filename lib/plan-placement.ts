import { getPolarPoint, type Point } from './bearing';
import { getDoorBearing, type Layout, type Marker } from './layout';
import {
  GROUND_RADIUS,
  TENT_RADIUS,
  toMarker,
  toPlanPoint,
  TREE_RADIUS,
  WATER_RADIUS,
} from './plan-geometry';
import type { Signals } from './site';

export const LABEL_WIDTH = 64;
export const LABEL_HEIGHT = 21;

const WIND_ARROW_HALF_WIDTH = 23;
const SLOPE_ARROW_HALF_WIDTH = 9;
const DOORWAY_HALF_WIDTH = 8;
const LABEL_GAP = 3;

type ArrowSignals = Pick<Signals, 'windFromDeg' | 'slopeDeg' | 'slopeHeadingDeg'>;
type Circle = Point & { radius: number };

/** Returns the distance from `point` to the label that is centred on `labelCenter`. */
export function getDistanceToLabel(point: Point, labelCenter: Point): number {
  return Math.hypot(
    Math.max(0, Math.abs(point.x - labelCenter.x) - LABEL_WIDTH / 2),
    Math.max(0, Math.abs(point.y - labelCenter.y) - LABEL_HEIGHT / 2),
  );
}

export function doLabelsOverlap(first: Point, second: Point): boolean {
  return (
    Math.abs(first.x - second.x) < LABEL_WIDTH + LABEL_GAP &&
    Math.abs(first.y - second.y) < LABEL_HEIGHT + LABEL_GAP
  );
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

function createPolarGrid(radii: number[], stepDeg: number): Point[] {
  return radii.flatMap((radius) =>
    Array.from({ length: 360 / stepDeg }, (_, index) => getPolarPoint(index * stepDeg, radius)),
  );
}

/** Approximates the tent and the arrows with circles. */
function getFixedObstacles({ windFromDeg, slopeDeg, slopeHeadingDeg }: ArrowSignals): Circle[] {
  const createCircles = (bearingDeg: number, radius: number, distances: number[]) =>
    distances.map((distance) => ({ ...getPolarPoint(bearingDeg, distance), radius }));

  return [
    { x: 0, y: 0, radius: TENT_RADIUS },
    ...(windFromDeg === null
      ? []
      : createCircles(windFromDeg, WIND_ARROW_HALF_WIDTH, [88, 104, 120])),
    ...(slopeDeg === 0
      ? []
      : createCircles(slopeHeadingDeg, SLOPE_ARROW_HALF_WIDTH, [80, 95, 110, 125])),
  ];
}

const LABEL_CANDIDATES = createPolarGrid([82, 91, 100, 109, 118], 5).filter(
  ({ x, y }) =>
    Math.hypot(Math.abs(x) + LABEL_WIDTH / 2, Math.abs(y) + LABEL_HEIGHT / 2) <= GROUND_RADIUS - 2,
);

/** Returns the label centres nearest to their arrows that are clear of the tent, arrows and each other. */
export function getLabelCenters(signals: ArrowSignals): { wind: Point | null; slope: Point } {
  const obstacles = getFixedObstacles(signals);
  const freeCenters = LABEL_CANDIDATES.filter((center) =>
    obstacles.every(
      (obstacle) => getDistanceToLabel(obstacle, center) >= obstacle.radius + LABEL_GAP,
    ),
  );
  const findNearest = (centers: Point[], bearingDeg: number) => {
    const anchor = getPolarPoint(bearingDeg, 108);
    return centers.reduce((nearest, center) =>
      getDistance(center, anchor) < getDistance(nearest, anchor) ? center : nearest,
    );
  };

  const wind = signals.windFromDeg === null ? null : findNearest(freeCenters, signals.windFromDeg);
  const remainingCenters = freeCenters.filter((center) => !wind || !doLabelsOverlap(center, wind));
  return {
    wind,
    slope: findNearest(remainingCenters, signals.slopeDeg === 0 ? 180 : signals.slopeHeadingDeg),
  };
}

/** Returns a position for a new marker: the first that is clear, or else the least crowded. */
export function findFreeMarker(
  layout: Layout,
  signals: ArrowSignals,
  markerRadius: number,
): Marker {
  const { wind, slope } = getLabelCenters(signals);
  const labelCenters = wind ? [wind, slope] : [slope];
  const obstacles = [
    ...getFixedObstacles(signals),
    ...[90, GROUND_RADIUS].map((distance) => ({
      ...getPolarPoint(getDoorBearing(layout), distance),
      radius: DOORWAY_HALF_WIDTH,
    })),
    ...layout.trees.map((tree) => ({ ...toPlanPoint(tree), radius: TREE_RADIUS })),
    ...(layout.water ? [{ ...toPlanPoint(layout.water), radius: WATER_RADIUS }] : []),
  ];
  // Capped at the marker's radius, so that all clear positions tie and markers pack from the edge.
  const getClearance = (point: Point) =>
    Math.min(
      markerRadius,
      ...obstacles.map((obstacle) => getDistance(point, obstacle) - obstacle.radius),
      ...labelCenters.map((center) => getDistanceToLabel(point, center)),
    );

  const radii = [GROUND_RADIUS - markerRadius - 1, TENT_RADIUS + markerRadius + 1];
  const bestCandidate = createPolarGrid(radii, 3)
    .map((point) => ({ point, clearance: getClearance(point) }))
    .reduce((best, candidate) => (candidate.clearance > best.clearance ? candidate : best));
  return toMarker(bestCandidate.point);
}
