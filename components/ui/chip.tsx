import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { createStyleHook } from './theme';
import { Touchable } from './touchable';

type Props = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  count?: number;
  /** When defined, the chip is one option of a single choice. */
  selected?: boolean;
  disabled?: boolean;
  accessibleName?: string;
};

export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  count,
  selected,
  disabled,
  accessibleName,
}: Props) {
  const styles = useThemedStyles();
  const color = selected ? 'onPrimary' : 'onSurface';
  const secondaryColor = selected ? 'onPrimary' : 'onSurfaceMuted';

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={accessibleName ?? label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText
        variant="chip"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </AppText>
      {count !== undefined && (
        <AppText variant="chip" color={secondaryColor} maxFontSizeMultiplier={1.5}>
          {count}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={18} color={secondaryColor} />}
    </Touchable>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    chip: {
      flexShrink: 1,
      maxWidth: 280,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      paddingHorizontal: 14,
      paddingVertical: spacing.xxs,
      borderRadius: radii.full,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.surface,
    },
    selected: { backgroundColor: palette.primary, borderColor: palette.primary },
    label: { flexShrink: 1 },
  }),
);
