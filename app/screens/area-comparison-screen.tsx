import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ComparisonTable } from '@/components/comparison/comparison-table';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { compareSites, rankSites } from '@/lib/comparison';
import { useArea } from '@/lib/data/queries';
import { useGoBackWhen } from '@/lib/hooks/use-go-back-when';

import type { StackScreenProps } from '../routes';

const PAGE_SIZE = 20;

export function AreaComparisonScreen({ navigation, route }: StackScreenProps<'AreaComparison'>) {
  const area = useArea(route.params.areaKey);

  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  // The area's last site was deleted or moved while its detail screen was open.
  useGoBackWhen(!area);
  if (!area) return null;

  const { leader, headline, reason } = compareSites(area.sites);
  const rankedSites = rankSites(area.sites);

  return (
    <Screen>
      <ScreenHeader title={area.label} onBack={navigation.goBack} />
      <ScreenBody>
        <Column gap="xxs">
          <AppText role="heading" variant="heading" style={styles.headline}>
            {headline}
          </AppText>
          <AppText color="onSurfaceVariant">{reason}</AppText>
        </Column>
        <ComparisonTable
          sites={rankedSites.slice(0, visibleCount)}
          leaderId={leader?.id}
          onOpenSite={(siteId) => navigation.navigate('SiteDetail', { siteId })}
        />
        {rankedSites.length > visibleCount && (
          <Button
            label={`Show more (${visibleCount} of ${rankedSites.length})`}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

// The sentence is English even when it starts with a right-to-left name.
const styles = StyleSheet.create({ headline: { writingDirection: 'ltr' } });
