import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, touchTarget } from '@/constants/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { IconButton } from './icon-button';
import { Row } from './stack';

type Props = {
  title?: string;
  onBack: () => void;
  /** Replaces the back chevron with a text button. */
  backLabel?: string;
  action?: ReactNode;
};

/** The header of a stacked screen. */
export function ScreenHeader({ title, onBack, backLabel, action }: Props) {
  return (
    <View style={styles.header}>
      <View style={title !== undefined && styles.side}>
        {backLabel ? (
          <Button variant="text" label={backLabel} onPress={onBack} />
        ) : (
          <IconButton icon="chevron-left" label="Back" onPress={onBack} />
        )}
      </View>
      {title && (
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[styles.trailingSide, action !== undefined && styles.side]}>{action}</View>
    </View>
  );
}

/** The large title of a tab, with optional actions beside it. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row wrap style={styles.tabHeader}>
      <AppText role="heading" variant="title" style={styles.tabTitle}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  side: { flex: 1, minWidth: touchTarget.minimum * 2, flexDirection: 'row' },
  trailingSide: { flex: 1, minWidth: spacing.sm, justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  tabHeader: {
    minHeight: 72,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  tabTitle: { flexGrow: 1 },
});
