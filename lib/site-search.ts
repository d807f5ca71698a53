import type { Site } from './site';
import { normalizeForSearch } from './text';

// Normalizing every note on each keystroke is the main cost of a search. Sites are immutable.
const searchTextCache = new WeakMap<Site, string>();

/** Keeps the sites whose name, area and notes together contain every word of `query`. */
export function searchSites(sites: Site[], query: string): Site[] {
  const normalizedQuery = normalizeForSearch(query);
  if (normalizedQuery === '') return sites;
  const words = normalizedQuery.split(' ');
  return sites.filter((site) => words.every((word) => getSearchText(site).includes(word)));
}

function getSearchText(site: Site): string {
  const searchText =
    searchTextCache.get(site) ??
    normalizeForSearch(`${site.name} ${site.areaTag ?? ''} ${site.notes}`);
  searchTextCache.set(site, searchText);
  return searchText;
}
