import { GuideTopicList } from '@/components/guide/guide-topic-list';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useUnits } from '@/lib/data/queries';

import type { TabScreenProps } from '../routes';

export function GuideScreen({ navigation }: TabScreenProps<'Guide'>) {
  return (
    <Screen>
      <TabHeader title="Field guide" />
      <ScreenBody>
        <GuideTopicList
          units={useUnits()}
          onOpenTopic={(topicId) => navigation.navigate('GuideTopic', { topicId })}
        />
      </ScreenBody>
    </Screen>
  );
}
