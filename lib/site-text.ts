import { formatDay } from './date-text';
import { calculateScore, sortLargestPenaltyFirst } from './score';
import { describeTerm } from './signal-text';
import type { Site } from './site';

export function formatAreaAndDay(site: Site, now: Date): string {
  const day = formatDay(new Date(site.createdAt), now);
  // Direction marks isolate the tag, so that a right-to-left one does not reorder the line.
  return site.areaTag ? `\u200e\u2068${site.areaTag}\u2069 · ${day}` : day;
}

/** Names the site's largest penalty, such as "5° slope". */
export function describeLargestPenalty(site: Site): string {
  const [term] = sortLargestPenaltyFirst(calculateScore(site).terms);
  return term && term.points < 0 ? describeTerm(site, term.factor) : 'Nothing against it';
}
