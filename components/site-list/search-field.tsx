import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { AppTextInput } from '@/components/ui/text-field';
import { createStyleHook } from '@/components/ui/theme';
import { radii, spacing } from '@/constants/theme';

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}) {
  const styles = useThemedStyles();

  return (
    <Row style={styles.field}>
      <Icon name="magnify" color="onSurfaceMuted" />
      <AppTextInput
        role="searchbox"
        aria-label="Search sites"
        placeholder="Search sites"
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    field: {
      paddingLeft: spacing.sm,
      borderRadius: radii.control,
      backgroundColor: palette.surfaceVariant,
    },
    input: { flex: 1, minWidth: 0 },
  }),
);
