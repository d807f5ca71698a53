import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { createStyleHook } from './theme';

type Props = {
  /** A drawing, or the name of an icon. */
  artwork: IconName | ReactElement;
  title: string;
  message: string;
  /** The actions that lead out of this state. */
  children: ReactNode;
};

/** Fills a screen that has nothing else to show. */
export function EmptyState({ artwork, title, message, children }: Props) {
  const styles = useThemedStyles();

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.artwork}>
        {typeof artwork === 'string' ? (
          <View style={styles.iconCircle}>
            <Icon name={artwork} size={44} color="primary" />
          </View>
        ) : (
          artwork
        )}
      </View>
      <AppText role="heading" variant="heading" centered>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" centered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.xs,
    },
    artwork: { alignItems: 'center', marginBottom: spacing.sm },
    iconCircle: {
      padding: spacing.lg,
      borderRadius: radii.full,
      backgroundColor: palette.primaryContainer,
    },
    message: { marginBottom: spacing.sm, paddingHorizontal: spacing.xs },
  }),
);
