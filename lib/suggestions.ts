import { getAreaKey, getSitesInArea, UNTAGGED_AREA_KEY, type Area } from './area-tag';
import { calculateDistance, getSitePosition, type Position } from './position';
import type { Site } from './site';
import { MAX_NAME_LENGTH } from './site-form';
import { collapseWhitespace, countCodePoints, normalizeForSearch } from './text';

const NEARBY_RADIUS_M = 2000;
const MAX_AREA_SUGGESTIONS = 3;

export type AreaSuggestion = { label: string; isNearby: boolean };

/** Suggests an unused name: "Spot 1", or "North Fork 3" for the third site of that area. */
export function suggestSiteName(sites: Site[], areaText: string): string {
  const areaSites = getSitesInArea(sites, getAreaKey(areaText));
  const usedNames = new Set(areaSites.map((site) => site.name.toLowerCase()));
  const prefix = collapseWhitespace(areaText) || 'Spot';

  let number = areaSites.length + 1;
  while (usedNames.has(`${prefix} ${number}`.toLowerCase())) number += 1;
  const name = `${prefix} ${number}`;
  return countCodePoints(name) <= MAX_NAME_LENGTH ? name : `Spot ${number}`;
}

/** Suggests areas that contain `areaText`: those within 2 km by distance, then the most recent. */
export function suggestAreas(
  areas: Area[],
  areaText: string,
  position: Position | null,
): AreaSuggestion[] {
  const query = normalizeForSearch(areaText);
  const currentKey = getAreaKey(areaText);

  return areas
    .filter((area) => area.key !== UNTAGGED_AREA_KEY && area.key !== currentKey)
    .filter((area) => normalizeForSearch(area.label).includes(query))
    .map((area) => ({ label: area.label, distanceM: getCappedDistance(area, position) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_AREA_SUGGESTIONS)
    .map(({ label, distanceM }) => ({ label, isNearby: distanceM < NEARBY_RADIUS_M }));
}

/** Returns the distance to the area's nearest site, capped so that all distant areas tie. */
function getCappedDistance(area: Area, position: Position | null): number {
  if (!position) return NEARBY_RADIUS_M;
  return area.sites.reduce((minimumM, site) => {
    const sitePosition = getSitePosition(site);
    return sitePosition ? Math.min(minimumM, calculateDistance(position, sitePosition)) : minimumM;
  }, NEARBY_RADIUS_M);
}
