import { StyleSheet } from 'react-native';

import { radii } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { createStyleHook } from './theme';
import { Touchable } from './touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  outlined?: boolean;
  disabled?: boolean;
};

export function IconButton({ icon, label, onPress, outlined, disabled }: Props) {
  const styles = useThemedStyles();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, outlined && styles.outlined]}
    >
      <Icon name={icon} size={outlined ? 22 : 26} color={outlined ? 'onSurface' : 'primary'} />
    </Touchable>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
    outlined: { borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.surface },
  }),
);
