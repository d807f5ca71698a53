import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';
import { radii, spacing } from '@/constants/theme';
import { getAreas, UNTAGGED_AREA_KEY } from '@/lib/area-tag';
import { compareHighestScoreFirst, compareNewestFirst, type Site } from '@/lib/site';
import { searchSites } from '@/lib/site-search';

import { AreaFilter } from './area-filter';
import { SearchField } from './search-field';
import { SiteCard } from './site-card';

const MIN_SEARCHABLE_SITE_COUNT = 8;
/** About two rows are rendered beyond each edge of the screen. */
const DRAW_DISTANCE = 200;
const CREATE_BUTTON_CLEARANCE = 88;

type Props = {
  sites: Site[];
  activeSiteId: string | undefined;
  now: Date;
  /** Shown above the search field and the filter. */
  header: ReactNode;
  onOpenSite: (siteId: string) => void;
  onCompare: (areaKey: string) => void;
  onCreate: () => void;
};

export function SiteList({
  sites,
  activeSiteId,
  now,
  header,
  onOpenSite,
  onCompare,
  onCreate,
}: Props) {
  const [areaKey, setAreaKey] = useState<string | null>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const listRef = useRef<FlashListRef<Site>>(null);

  const areas = getAreas(sites);
  const area = areas.find(({ key }) => key === areaKey);
  // The area's last site was deleted or moved.
  if (areaKey !== null && !area) setAreaKey(null);

  // A search or another area's filter would hide a site that was just added.
  const [knownSiteCount, setKnownSiteCount] = useState(sites.length);
  if (sites.length !== knownSiteCount) {
    setKnownSiteCount(sites.length);
    if (sites.length > knownSiteCount) {
      setQuery('');
      if (areaKey !== areas[0]?.key) setAreaKey(null);
    }
  }

  const sortedSites = area
    ? [...area.sites].sort(compareHighestScoreFirst)
    : [...sites].sort(compareNewestFirst);
  const newestSiteId = areas[0]?.sites[0]?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [areaKey, newestSiteId]);

  return (
    <Column fill>
      <FlashList
        ref={listRef}
        data={searchSites(sortedSites, deferredQuery)}
        keyExtractor={(site) => site.id}
        renderItem={({ item }) => (
          <SiteCard site={item} isActive={item.id === activeSiteId} now={now} onOpen={onOpenSite} />
        )}
        // By default the list would follow its old first row after a re-sort.
        maintainVisibleContentPosition={{ disabled: true }}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="sm" style={styles.header}>
            {header}
            {(sites.length >= MIN_SEARCHABLE_SITE_COUNT || query !== '') && (
              <SearchField query={query} onChange={setQuery} />
            )}
            <AreaFilter
              areas={areas}
              siteCount={sites.length}
              selectedKey={areaKey}
              onSelect={setAreaKey}
            />
            {area && (
              <Row>
                <AppText variant="overline" style={styles.sortLabel}>
                  {area.key === UNTAGGED_AREA_KEY
                    ? 'Give sites an area to compare them'
                    : 'Highest score first'}
                </AppText>
                {area.key !== UNTAGGED_AREA_KEY && (
                  <Chip icon="scale-balance" label="Compare" onPress={() => onCompare(area.key)} />
                )}
              </Row>
            )}
          </Column>
        }
        ListEmptyComponent={
          <Column gap="xxs" style={styles.noMatches}>
            <AppText role="heading" variant="subheading" centered>
              No matching sites
            </AppText>
            <AppText color="onSurfaceVariant" centered>
              {area ? 'Try other words, or search all areas.' : 'Try other words.'}
            </AppText>
          </Column>
        }
      />
      <Button
        variant="primary"
        icon="plus"
        label="New site"
        onPress={onCreate}
        style={styles.createButton}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: CREATE_BUTTON_CLEARANCE },
  header: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  sortLabel: { flex: 1 },
  noMatches: { padding: spacing.lg },
  createButton: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.full,
  },
});
