import { getFactorPoints, SCORE_FACTORS, type ScoreFactor } from './score';
import { GROUND_LABELS } from './signal-text';
import { compareHighestScoreFirst, type Site } from './site';
import { getPrimaryDanger } from './warnings';

/** `leader` is null when no single site can be recommended. */
export type Comparison = { leader: Site | null; headline: string; reason: string };

const MAX_REASON_COUNT = 2;

/** Orders by score, with every site that has a danger after those that have none. */
export function rankSites(sites: Site[]): Site[] {
  const getDangerRank = (site: Site) => (getPrimaryDanger(site) ? 1 : 0);
  return [...sites].sort(
    (first, second) =>
      getDangerRank(first) - getDangerRank(second) || compareHighestScoreFirst(first, second),
  );
}

/** Names the best of `sites`, which share an area. A site with a danger never leads. */
export function compareSites(sites: Site[]): Comparison {
  const rankedSites = rankSites(sites);
  const safeSites = rankedSites.filter((site) => !getPrimaryDanger(site));
  const [best, runnerUp] = safeSites;

  if (!best) {
    const headline =
      sites.length === 1 ? 'The only site here has a danger' : 'Every site here has a danger';
    return { leader: null, headline, reason: 'Keep looking while there is light.' };
  }
  if (sites.length === 1) {
    return {
      leader: null,
      headline: `${best.name} is the only site here`,
      reason: 'Add another spot to compare them.',
    };
  }
  if (!runnerUp) {
    return {
      leader: best,
      headline: `${best.name} leads`,
      reason: 'It is the only one without a danger.',
    };
  }

  const excludedSite = rankedSites.find(
    (site) => site.score >= best.score && getPrimaryDanger(site),
  );
  const dangerNote = excludedSite
    ? ` ${excludedSite.name} scores ${excludedSite.score} but has a danger.`
    : '';

  if (best.score === runnerUp.score) {
    const tieCount = safeSites.filter((site) => site.score === best.score).length;
    const subject = tieCount === 2 ? `${best.name} and ${runnerUp.name}` : `${tieCount} sites`;
    return {
      leader: null,
      headline: `${subject} tie at ${best.score}`,
      reason: `Take the one that feels better.${dangerNote}`,
    };
  }
  return {
    leader: best,
    headline: `${best.name} leads by ${best.score - runnerUp.score}`,
    reason: `Against ${runnerUp.name}: ${explainLead(best, runnerUp)}.${dangerNote}`,
  };
}

function explainLead(leader: Site, runnerUp: Site): string {
  const advantages: Record<ScoreFactor, string> = {
    slope: 'flatter',
    wind: 'more out of the wind',
    ground: `off the ${GROUND_LABELS[runnerUp.ground].toLowerCase()}`,
    water: runnerUp.waterDistance === 'none' ? 'water within reach' : 'further from water',
    deadTreeHazard: 'clear of dead trees',
    lowPoint: 'out of the hollow',
    treeCover: 'under denser cover',
  };
  return SCORE_FACTORS.map((factor) => ({
    factor,
    gain: getFactorPoints(leader, factor) - getFactorPoints(runnerUp, factor),
  }))
    .filter(({ gain }) => gain > 0)
    .sort((first, second) => second.gain - first.gain)
    .slice(0, MAX_REASON_COUNT)
    .map(({ factor }) => advantages[factor])
    .join(', and ');
}
