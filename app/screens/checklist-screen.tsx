import { SiteChecklist } from '@/components/checklist/site-checklist';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useActiveSite } from '@/lib/data/queries';

import type { StackScreenProps } from '../routes';

export function ChecklistScreen({ navigation }: StackScreenProps<'Checklist'>) {
  const site = useActiveSite();

  if (site) {
    return (
      <Screen>
        <SiteChecklist site={site} onBack={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Before dark" onBack={navigation.goBack} />
      <ScreenBody>
        <EmptyState
          artwork="flag-outline"
          title="Mark a site active first"
          message="Open the site where you will sleep and tap Set active. Its checklist appears here."
        >
          <Button
            variant="primary"
            label="Go to the Shelf"
            onPress={() => navigation.popTo('Tabs', { screen: 'SiteList' })}
          />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
