import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.xs, paddingHorizontal: spacing.gutter },
});

/** Makes a scroll view run sideways through the page gutter to the edges of the screen. */
export const HORIZONTAL_LIST_PROPS = {
  horizontal: true,
  keyboardShouldPersistTaps: 'handled',
  showsHorizontalScrollIndicator: false,
  style: styles.list,
  contentContainerStyle: styles.content,
} satisfies ScrollViewProps;

export function HorizontalList({ children }: { children: ReactNode }) {
  return <ScrollView {...HORIZONTAL_LIST_PROPS}>{children}</ScrollView>;
}
