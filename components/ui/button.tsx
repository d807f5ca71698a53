import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, touchTarget, type ColorToken } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { createStyleHook } from './theme';
import { Touchable } from './touchable';

type Variant = 'primary' | 'secondary' | 'destructive' | 'text';

type Props = {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  disabled?: boolean;
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
};

const LABEL_COLORS: Record<Variant, ColorToken> = {
  primary: 'onPrimary',
  secondary: 'onSurface',
  destructive: 'error',
  text: 'primary',
};

export function Button({
  label,
  onPress,
  variant = 'secondary',
  icon,
  disabled,
  fill,
  accessibleName,
  style,
}: Props) {
  const styles = useThemedStyles();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibleName ?? label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, styles[variant], fill && styles.fill, style]}
    >
      {icon && <Icon name={icon} color={color} />}
      <AppText
        variant="button"
        color={color}
        centered
        maxFontSizeMultiplier={variant === 'text' ? 1.3 : 1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    button: {
      minHeight: touchTarget.primary,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xxs,
      borderRadius: radii.control,
      borderWidth: 1,
    },
    fill: { flex: 1, alignSelf: 'stretch' },
    label: { flexShrink: 1 },
    primary: { backgroundColor: palette.primary, borderColor: palette.primary },
    secondary: { backgroundColor: palette.surface, borderColor: palette.outline },
    destructive: { backgroundColor: palette.surface, borderColor: palette.error },
    text: { minHeight: touchTarget.minimum, borderWidth: 0 },
  }),
);
