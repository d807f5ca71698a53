import { Image } from 'expo-image';
import { useState } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useThemeName } from '@/components/ui/theme';
import { getThumbnailUri } from '@/lib/photo-path';
import { useServices } from '@/lib/services/context';

import { PhotoPlaceholder } from './photo-placeholder';

type Props = {
  photoUri: string | null;
  /** `thumbnail` loads the small file; `whole` shows the photo without cropping. */
  variant: 'thumbnail' | 'cover' | 'whole';
  style?: StyleProp<ViewStyle>;
};

/** A site's photo, or a placeholder when it has none or its file is missing. */
export function SitePhoto({ photoUri, variant, style }: Props) {
  const { photoFiles } = useServices();
  const isRedTheme = useThemeName() === 'red';
  // Holds the URI and not a flag, because a recycled list row receives another site's photo.
  const [missingUri, setMissingUri] = useState<string | null>(null);
  const isThumbnail = variant === 'thumbnail';

  if (photoUri === null || photoUri === missingUri) {
    const caption = photoUri === null ? 'No photo' : 'Photo missing';
    return <PhotoPlaceholder caption={isThumbnail ? undefined : caption} style={style} />;
  }
  return (
    <View style={[styles.frame, style]}>
      <View style={styles.blendGroup}>
        <Image
          source={{
            uri: photoFiles.getAbsoluteUri(isThumbnail ? getThumbnailUri(photoUri) : photoUri),
          }}
          recyclingKey={photoUri}
          // A disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          contentFit={variant === 'whole' ? 'contain' : 'cover'}
          accessibilityLabel={isThumbnail ? '' : 'Photo of the site'}
          onError={() => setMissingUri(photoUri)}
          style={StyleSheet.absoluteFill}
        />
        {isRedTheme && <View style={[StyleSheet.absoluteFill, styles.redFilter]} />}
      </View>
    </View>
  );
}

// Blend modes need Android 10 (API level 29).
const supportsBlendMode = Platform.OS !== 'android' || Platform.Version >= 29;

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // Blended before the corners are clipped, or the clip would leave an untinted fringe.
  blendGroup: { flex: 1, isolation: 'isolate', backgroundColor: '#000000' },
  redFilter: supportsBlendMode
    ? { backgroundColor: '#C00000', mixBlendMode: 'multiply' }
    : { backgroundColor: '#400000D9' },
});
