import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { createStyleHook } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import type { ChecklistItem } from '@/constants/checklist-items';
import { spacing, touchTarget } from '@/constants/theme';
import type { Signals } from '@/lib/site';
import type { Units } from '@/lib/units';

type Props = {
  item: ChecklistItem;
  signals: Signals;
  units: Units;
  isChecked: boolean;
  onToggle: (itemId: string) => void;
};

export function ChecklistRow({ item, signals, units, isChecked, onToggle }: Props) {
  const styles = useThemedStyles();
  const siteNote = item.getSiteNote?.(signals, units);
  const note = siteNote ?? item.detail?.[units];

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onToggle(item.id)}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="check" color="onPrimary" />}
      </View>
      <Column fill>
        <AppText color={isChecked ? 'onSurfaceMuted' : 'onSurface'}>{item.text}</AppText>
        {note && (
          <AppText variant="small" color={siteNote && !isChecked ? 'warning' : 'onSurfaceMuted'}>
            {note}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    row: {
      minHeight: touchTarget.primary + 2,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      paddingVertical: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: palette.divider,
    },
    box: {
      width: 28,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: spacing.xs,
      borderWidth: 1.5,
      borderColor: palette.outline,
    },
    checkedBox: { borderColor: palette.primary, backgroundColor: palette.primary },
  }),
);
