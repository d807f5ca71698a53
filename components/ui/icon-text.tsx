import { StyleSheet, View } from 'react-native';

import { spacing, type ColorToken } from '@/constants/theme';

import { AppText, type TextVariant } from './app-text';
import { Icon, type IconName } from './icon';

type Props = { icon: IconName; text: string; color?: ColorToken; variant?: TextVariant };

/** A short line of text behind an icon. */
export function IconText({ icon, text, color = 'onSurfaceVariant', variant = 'small' }: Props) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs - 2 },
  text: { flexShrink: 1 },
});
