import { screen } from '@testing-library/react-native';

import { generateNotebook } from '@/dev/sample-data/generated-notebook';

import { buildAppState, buildSite, NOW, POSITION } from '../factories';
import {
  advanceTime,
  choose,
  getButton,
  getListedSiteNames,
  openSite,
  renderApp,
  tap,
  type,
} from '../render-app';

const sites = [
  buildSite({ name: 'Oldest', areaTag: 'North Fork', createdAt: '2026-01-01T20:00:00.000Z' }),
  buildSite({ name: 'Newest', areaTag: 'North Fork', createdAt: '2026-03-01T20:00:00.000Z' }),
  buildSite({ name: 'Untagged', createdAt: '2026-02-01T20:00:00.000Z', deadTreeHazard: true }),
];
const activeState = [buildAppState({ activeSiteId: 'Larch bench' })];

test('the unfiltered list is newest first', async () => {
  await renderApp({ notebook: { sites } });
  expect(getListedSiteNames()).toEqual(['Newest', 'Untagged', 'Oldest']);
});

test('equal scores in an area are newest first', async () => {
  await renderApp({ notebook: { sites } });
  await choose('North Fork, 2 sites');
  expect(getListedSiteNames()).toEqual(['Newest', 'Oldest']);
});

test('untagged sites have their own filter', async () => {
  await renderApp({ notebook: { sites } });
  await choose('No area, 1 site');
  expect(getListedSiteNames()).toEqual(['Untagged']);
});

test('a filter whose last site is deleted returns to all sites', async () => {
  await renderApp({ notebook: { sites } });
  await choose('No area, 1 site');
  await openSite('Untagged');
  await tap('Delete site', 'Delete');
  expect(screen.getByRole('radio', { name: 'All, 2 sites' })).toBeChecked();
});

test('a site saved from a filtered list is visible on return', async () => {
  await renderApp({ notebook: { sites } });
  await choose('North Fork, 2 sites');
  await tap('New site', /^Name it/, 'Save', 'Back');
  expect(getListedSiteNames()[0]).toBe('Spot 2');
});

test('a card names its danger', async () => {
  await renderApp({ notebook: { sites } });
  expect(getButton(/^Untagged, score 80, Danger: Dead trees overhead/)).toBeOnTheScreen();
});

test('a short list has no search', async () => {
  await renderApp({ notebook: { sites } });
  expect(screen.queryByLabelText('Search sites')).toBeNull();
});

test('search narrows a long list', async () => {
  const notebook = generateNotebook(NOW, 12, 1);
  await renderApp({
    notebook: { sites: [...notebook.sites, buildSite({ notes: 'Près du glacier' })] },
  });
  await type('Search sites', 'PRES');
  expect(getListedSiteNames()).toEqual(['Larch bench']);
});

test('adding a site clears the search that would hide it', async () => {
  await renderApp({
    notebook: {
      sites: [...generateNotebook(NOW, 12, 1).sites.slice(1), buildSite({ notes: 'glacier' })],
    },
  });
  await type('Search sites', 'glacier');
  await openSite();
  await tap('Another spot here', /^Name it/, 'Save', 'Back');
  expect(getListedSiteNames()[0]).toBe('Spot 2');
});

test('1,000 sites mount at most 30 rows', async () => {
  await renderApp({ notebook: generateNotebook(NOW, 1000, 1) });
  expect(getListedSiteNames().length).toBeGreaterThan(0);
  expect(getListedSiteNames().length).toBeLessThanOrEqual(30);
});

describe('Tonight card', () => {
  test('the daylight left stays current', async () => {
    await renderApp({ notebook: { sites: [buildSite(POSITION)], appState: activeState } });
    expect(screen.getByText('48 min of light')).toBeOnTheScreen();
    await advanceTime(10 * 60_000);
    expect(screen.getByText('38 min of light')).toBeOnTheScreen();
  });

  test('shows no time without a position', async () => {
    await renderApp({ notebook: { sites: [buildSite()], appState: activeState } });
    expect(screen.queryByText(/of light/)).toBeNull();
    expect(screen.getByText('Checklist 0 of 15')).toBeOnTheScreen();
  });

  test('does not count ticks from an earlier evening as progress', async () => {
    const checklists = [
      { siteId: 'Larch bench', checkedItemIds: ['vents'], updatedAt: '2026-09-16T01:00:00.000Z' },
    ];
    await renderApp({ notebook: { sites: [buildSite()], appState: activeState, checklists } });
    expect(screen.getByText('Checklist from 3 days ago')).toBeOnTheScreen();
  });

  test('opens the checklist', async () => {
    await renderApp({ notebook: { sites: [buildSite()], appState: activeState } });
    await tap(/Tonight/);
    expect(screen.getByRole('heading', { name: 'Before dark' })).toBeOnTheScreen();
  });

  test('is absent when the active id has no site', async () => {
    await renderApp({ notebook: { sites, appState: activeState } });
    expect(screen.queryByText(/Tonight/)).toBeNull();
  });
});

describe('Compare', () => {
  async function openComparison(areaSites) {
    await renderApp({
      notebook: { sites: areaSites.map((site) => ({ ...site, areaTag: 'Valley' })) },
    });
    await choose(/^Valley/);
    await tap('Compare');
  }

  test('shows the leader and each factor', async () => {
    await openComparison([buildSite(), buildSite({ name: 'Bog', ground: 'mud' })]);
    expect(screen.getByRole('heading', { name: 'Larch bench leads by 20' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Bog, Ground: Mud, -20 points')).toBeOnTheScreen();
  });

  test('shows 20 sites, then more on request', async () => {
    await openComparison(generateNotebook(NOW, 21, 1).sites);
    expect(screen.getAllByLabelText(/, Slope: /)).toHaveLength(20);
    await tap(/^Show more/);
    expect(screen.getAllByLabelText(/, Slope: /)).toHaveLength(21);
  });

  test('closes when its last site is deleted', async () => {
    await openComparison([buildSite()]);
    await openSite();
    await tap('Delete site', 'Delete');
    expect(screen.getByText('No sites yet')).toBeOnTheScreen();
  });
});
