import { getAreaKey, UNTAGGED_AREA_KEY, type Area } from './area-tag';
import { formatMonthAndDay } from './date-text';
import { calculateDistance, getSitePosition, type Position } from './position';
import { MAX_NAME_LENGTH } from './site-form';
import { collapseWhitespace, countCodePoints, normalizeForSearch } from './text';

const NEARBY_RADIUS_M = 2000;
const MAX_AREA_SUGGESTIONS = 3;

export type AreaSuggestion = { key: string; label: string; searchText: string; isNearby: boolean };

/** Suggests an unused name: "Spot 1", or "North Fork 3" for the third site of that area. */
export function suggestSiteName(areas: Area[], areaText: string): string {
  const areaKey = getAreaKey(areaText);
  const areaSites = areas.find((area) => area.key === areaKey)?.sites ?? [];
  const usedNames = new Set(
    areas.flatMap(({ sites }) => sites.map((site) => site.name.toLowerCase())),
  );
  const prefix = collapseWhitespace(areaText) || 'Spot';

  let number = areaSites.length + 1;
  while (usedNames.has(`${prefix} ${number}`.toLowerCase())) number += 1;
  const name = `${prefix} ${number}`;
  return countCodePoints(name) <= MAX_NAME_LENGTH ? name : `Spot ${number}`;
}

/** Orders the tagged areas: those within 2 km by distance, then the rest in their given order. */
export function rankAreas(areas: Area[], position: Position | null): AreaSuggestion[] {
  return areas
    .filter((area) => area.key !== UNTAGGED_AREA_KEY)
    .map((area) => ({ area, distanceM: getCappedDistance(area, position) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ area: { key, label }, distanceM }) => ({
      key,
      label,
      searchText: normalizeForSearch(label),
      isNearby: distanceM < NEARBY_RADIUS_M,
    }));
}

/** Keeps the first suggestions that contain `areaText` without already matching it. */
export function filterAreaSuggestions(
  suggestions: AreaSuggestion[],
  areaText: string,
): AreaSuggestion[] {
  const query = normalizeForSearch(areaText);
  const currentKey = getAreaKey(areaText);
  return suggestions
    .filter(({ key, searchText }) => key !== currentKey && searchText.includes(query))
    .slice(0, MAX_AREA_SUGGESTIONS);
}

/** Suggests a name such as "Sep 18 camp", so that a first visit needs no typing. Null when taken. */
export function suggestNewArea(existingAreas: AreaSuggestion[], now: Date): string | null {
  const label = `${formatMonthAndDay(now)} camp`;
  const areaKey = getAreaKey(label);
  return existingAreas.some(({ key }) => key === areaKey) ? null : label;
}

/** Returns the distance to the area's nearest site, capped so that all distant areas tie. */
function getCappedDistance(area: Area, position: Position | null): number {
  if (!position) return NEARBY_RADIUS_M;
  return area.sites.reduce((minimumM, site) => {
    const sitePosition = getSitePosition(site);
    return sitePosition ? Math.min(minimumM, calculateDistance(position, sitePosition)) : minimumM;
  }, NEARBY_RADIUS_M);
}
