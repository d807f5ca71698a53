import { ActiveSiteCard } from '@/components/site-list/active-site-card';
import { EmptySiteList } from '@/components/site-list/empty-site-list';
import { SiteList } from '@/components/site-list/site-list';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useUpdateAppState } from '@/lib/data/mutations';
import { useActiveSite, useInvalidRecordCount, useSetting, useSites } from '@/lib/data/queries';
import { useNow } from '@/lib/hooks/use-now';
import { useServices } from '@/lib/services/context';
import { createEmptyDraft } from '@/lib/site-form';
import { formatCount } from '@/lib/text';

import type { TabScreenProps } from '../routes';

export function SiteListScreen({ navigation }: TabScreenProps<'SiteList'>) {
  const { createId } = useServices();
  const now = useNow();
  const sites = useSites();
  const activeSite = useActiveSite();
  const invalidRecordCount = useInvalidRecordCount();
  const isRedLightEnabled = useSetting('redLightEnabled');
  const updateAppState = useUpdateAppState();

  const createSite = () => {
    // A second tap during the transition would replace the open form's draft.
    if (navigation.isFocused())
      navigation.navigate('SiteForm', { draft: createEmptyDraft(createId()) });
  };
  const openChecklist = () => navigation.navigate('Checklist');

  const header = (
    <>
      {invalidRecordCount > 0 && (
        <Notice
          tone="warning"
          icon="file-alert-outline"
          title={`${formatCount(invalidRecordCount, 'saved item')} could not be read`}
          detail="Nothing was erased, and everything else is here."
        />
      )}
      {activeSite && <ActiveSiteCard site={activeSite} now={now} onPress={openChecklist} />}
    </>
  );

  return (
    <Screen>
      <TabHeader title="Shelf">
        <IconButton
          outlined
          icon={isRedLightEnabled ? 'flashlight-off' : 'flashlight'}
          label={isRedLightEnabled ? 'Turn red light off' : 'Turn red light on'}
          onPress={() => updateAppState({ redLightEnabled: !isRedLightEnabled })}
        />
        <Chip icon="format-list-checks" label="Checklist" onPress={openChecklist} />
      </TabHeader>
      {sites.length === 0 ? (
        <ScreenBody>
          {header}
          <EmptySiteList onCreate={createSite} />
        </ScreenBody>
      ) : (
        <SiteList
          sites={sites}
          activeSiteId={activeSite?.id}
          now={now}
          header={header}
          onOpenSite={(siteId) => navigation.navigate('SiteDetail', { siteId })}
          onCompare={(areaKey) => navigation.navigate('AreaComparison', { areaKey })}
          onCreate={createSite}
        />
      )}
    </Screen>
  );
}
