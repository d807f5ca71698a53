import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { createStyleHook } from '@/components/ui/theme';
import { radii, spacing } from '@/constants/theme';

export function ActiveBadge() {
  const styles = useThemedStyles();

  return (
    <View style={styles.badge}>
      <AppText variant="caption" color="onPrimary">
        Active
      </AppText>
    </View>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    badge: {
      paddingHorizontal: spacing.xs,
      paddingVertical: 3,
      borderRadius: radii.full,
      backgroundColor: palette.primary,
    },
  }),
);
