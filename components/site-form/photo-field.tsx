import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SitePhoto } from '@/components/photo/site-photo';
import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { createStyleHook } from '@/components/ui/theme';
import { radii, spacing } from '@/constants/theme';
import { useServices } from '@/lib/services/context';

import type { PhotoCapture } from './use-photo-capture';
import type { SectionProps } from './use-site-form';

export function PhotoField({ form, capture }: SectionProps & { capture: PhotoCapture }) {
  const styles = useThemedStyles();
  const { system } = useServices();
  const { field } = useController({ control: form.control, name: 'photoUri' });
  const { status, isBusy, takePhoto, choosePhoto } = capture;

  return (
    <Column gap="xs">
      {field.value ? (
        <View>
          <SitePhoto photoUri={field.value} variant="cover" style={styles.photo} />
          <Row style={styles.photoActions}>
            <IconButton
              outlined
              icon="trash-can-outline"
              label="Remove photo"
              disabled={isBusy}
              onPress={() => field.onChange(null)}
            />
            <IconButton
              outlined
              icon="image-outline"
              label="Choose from library"
              disabled={isBusy}
              onPress={choosePhoto}
            />
            <Chip
              icon="camera-outline"
              label={isBusy ? 'Wait…' : 'Retake'}
              disabled={isBusy}
              onPress={takePhoto}
            />
          </Row>
        </View>
      ) : (
        <Column gap="sm" style={styles.invitation}>
          <Column>
            <AppText variant="subheading" centered>
              {isBusy ? 'Getting the photo…' : 'Photograph the clearing'}
            </AppText>
            <AppText variant="small" color="onSurfaceVariant" centered>
              Optional, but it helps you find it again.
            </AppText>
          </Column>
          <Row wrap style={styles.invitationActions}>
            <Chip
              icon="camera-outline"
              label="Camera"
              accessibleName="Take photo with camera"
              disabled={isBusy}
              onPress={takePhoto}
            />
            <Chip
              icon="image-outline"
              label="Library"
              accessibleName="Choose from library"
              disabled={isBusy}
              onPress={choosePhoto}
            />
          </Row>
        </Column>
      )}
      {status === 'cameraUnavailable' && (
        <Notice
          tone="warning"
          icon="camera-off-outline"
          title="No access to the camera"
          detail="Pick a photo from your library, or save without one."
        >
          <Chip label="Use the library" onPress={choosePhoto} />
          <Chip label="Open settings" onPress={system.openSettings} />
        </Notice>
      )}
      {status === 'libraryUnavailable' && (
        <Notice
          tone="warning"
          icon="image-off-outline"
          title="That photo could not be opened"
          detail="It may not be on this phone. Pick another, or save without one."
        />
      )}
      {status === 'saveFailed' && (
        <Notice
          tone="error"
          icon="image-off-outline"
          title="Photo not saved"
          detail="The phone may be out of space. Everything else is still here, and you can save anyway."
        />
      )}
    </Column>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    photo: { height: 168, borderRadius: radii.card },
    photoActions: { position: 'absolute', right: 10, bottom: 10 },
    invitation: {
      padding: spacing.md,
      borderRadius: radii.card,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: palette.outline,
      backgroundColor: palette.surfaceVariant,
    },
    invitationActions: { justifyContent: 'center' },
  }),
);
