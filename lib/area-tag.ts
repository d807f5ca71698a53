import { compareNewestFirst, type Site } from './site';
import { collapseWhitespace } from './text';

/** `sites` is ordered newest first. */
export type Area = { key: string; label: string; sites: Site[] };

/** The key of sites without a tag. No tag can produce it, because a blank tag is stored as null. */
export const UNTAGGED_AREA_KEY = '';

export function getAreaKey(areaTag: string | null): string {
  return collapseWhitespace(areaTag ?? '')
    .normalize('NFC')
    .toLowerCase();
}

// Several mounted screens need the same grouping. The site list is immutable.
const areaCache = new WeakMap<Site[], Area[]>();

/** Groups sites by area key. The area with the newest site comes first. */
export function getAreas(sites: Site[]): Area[] {
  const areas = areaCache.get(sites) ?? groupSitesByArea(sites);
  areaCache.set(sites, areas);
  return areas;
}

function groupSitesByArea(sites: Site[]): Area[] {
  const areasByKey = new Map<string, Area>();
  for (const site of [...sites].sort(compareNewestFirst)) {
    const key = getAreaKey(site.areaTag);
    const area = areasByKey.get(key) ?? { key, label: '', sites: [] };
    // The oldest site is visited last, so its spelling becomes the label.
    area.label = site.areaTag?.trim() ?? 'No area';
    area.sites.push(site);
    areasByKey.set(key, area);
  }
  return [...areasByKey.values()];
}
