import { StyleSheet } from 'react-native';

import { SitePhoto } from '@/components/photo/site-photo';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

import type { StackScreenProps } from '../routes';

export function PhotoScreen({ navigation, route }: StackScreenProps<'Photo'>) {
  return (
    <Screen>
      <ScreenHeader title="Photo" backLabel="Close" onBack={navigation.goBack} />
      <SitePhoto photoUri={route.params.photoUri} variant="whole" style={styles.photo} />
    </Screen>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
