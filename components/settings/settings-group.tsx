import type { ReactNode } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/stack';
import { createStyleHook } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { spacing, touchTarget } from '@/constants/theme';

export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  const styles = useThemedStyles();

  return (
    <Column gap="xs" style={styles.group}>
      <AppText role="heading" variant="overline">
        {title}
      </AppText>
      {children}
    </Column>
  );
}

type RowProps = Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'> & {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function SettingsRow({ title, detail, leading, trailing, ...pressableProps }: RowProps) {
  const styles = useThemedStyles();

  return (
    <Touchable {...pressableProps} style={styles.row}>
      {leading}
      <Column fill>
        <AppText>{title}</AppText>
        {detail && (
          <AppText variant="small" color="onSurfaceVariant">
            {detail}
          </AppText>
        )}
      </Column>
      {trailing}
    </Touchable>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    group: { marginBottom: spacing.xs },
    row: {
      minHeight: touchTarget.primary + 2,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: palette.divider,
    },
  }),
);
