import { LayoutEditor } from '@/components/layout-controls/layout-editor';
import { Screen } from '@/components/ui/screen';
import { useLayout, useSite } from '@/lib/data/queries';
import { useKeepAwakeOnFocus } from '@/lib/hooks/use-keep-awake-on-focus';
import { createEmptyLayout } from '@/lib/layout';
import { useServices } from '@/lib/services/context';
import { createEditDraft } from '@/lib/site-form';

import type { StackScreenProps } from '../routes';

export function LayoutScreen({ navigation, route }: StackScreenProps<'Layout'>) {
  const { location } = useServices();
  const site = useSite(route.params.siteId);
  const layout = useLayout(route.params.siteId);
  useKeepAwakeOnFocus();
  if (!site) return null;

  const openAlignment = async (doorBearingDeg: number) => {
    await location.requestPermission();
    navigation.navigate('DoorAlignment', { doorBearingDeg });
  };

  return (
    <Screen>
      <LayoutEditor
        site={site}
        storedLayout={layout ?? createEmptyLayout(site.id)}
        onBack={navigation.goBack}
        onEditWind={() => navigation.navigate('WindForm', { draft: createEditDraft(site) })}
        onAlign={(doorBearingDeg) => void openAlignment(doorBearingDeg)}
        onOpenNightAirTopic={() =>
          navigation.navigate('GuideTopic', { topicId: 'nightWindShifts' })
        }
      />
    </Screen>
  );
}
