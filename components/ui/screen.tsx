import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { FontScaleLimitContext } from './app-text';
import { createStyleHook } from './theme';

const FOOTER_FONT_SCALE_LIMIT = 1.2;

type Props = { children: ReactNode };

/** The root view of a screen. Keeps its children below the status bar. */
export function Screen({ children }: Props) {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.screen, { paddingTop: insets.top }]}>{children}</View>;
}

/** The scrolling body of a screen, with the page gutter and clearance for the home indicator. */
export function ScreenBody({ children }: Props) {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      {children}
    </ScrollView>
  );
}

/** The bar of primary actions that is pinned to the bottom of a screen. */
export function ScreenFooter({ children }: Props) {
  const styles = useThemedStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <FontScaleLimitContext value={FOOTER_FONT_SCALE_LIMIT}>{children}</FontScaleLimitContext>
    </View>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.background },
    body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
    footer: {
      gap: spacing.xs,
      paddingTop: spacing.sm,
      paddingHorizontal: spacing.gutter,
      borderTopWidth: 1,
      borderTopColor: palette.divider,
      backgroundColor: palette.background,
    },
  }),
);
