import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/constants/theme';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
};

export function Column({ gap, fill, style, ...viewProps }: Props) {
  return <View {...viewProps} style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} />;
}

export function Row({ gap = 'xs', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Column {...props} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
