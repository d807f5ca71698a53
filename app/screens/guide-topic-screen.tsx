import { GuideArticle } from '@/components/guide/guide-article';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useUnits } from '@/lib/data/queries';

import type { StackScreenProps } from '../routes';

export function GuideTopicScreen({ navigation, route }: StackScreenProps<'GuideTopic'>) {
  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <ScreenBody>
        <GuideArticle topicId={route.params.topicId} units={useUnits()} />
      </ScreenBody>
    </Screen>
  );
}
