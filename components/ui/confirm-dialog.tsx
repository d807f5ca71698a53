import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { IconText } from './icon-text';
import { createStyleHook } from './theme';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  errorMessage?: string | null;
  isPending?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

/** Confirms a destructive action. A system alert would stay white in the red theme. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  errorMessage,
  isPending,
  onConfirm,
  onCancel,
}: Props) {
  const styles = useThemedStyles();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="onSurfaceVariant" style={styles.message}>
            {message}
          </AppText>
          {errorMessage && (
            <View role="alert" aria-live="polite">
              <IconText icon="alert-circle-outline" color="error" text={errorMessage} />
            </View>
          )}
          <Button
            variant="destructive"
            label={confirmLabel}
            disabled={isPending}
            onPress={onConfirm}
          />
          <Button variant="primary" label={cancelLabel} onPress={onCancel} />
        </ScrollView>
      </View>
    </Modal>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.xxl,
      backgroundColor: palette.scrim,
    },
    dialog: {
      flexGrow: 0,
      width: '100%',
      maxWidth: 360,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.background,
    },
    content: { gap: spacing.xs, padding: spacing.gutter },
    message: { marginBottom: spacing.xs },
  }),
);
