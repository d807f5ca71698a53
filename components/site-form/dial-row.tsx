import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { useIsCompact } from '@/lib/hooks/use-is-compact';

/** Puts `children` beside the dial, or under it where the screen is too narrow. */
export function DialRow({ dial, children }: { dial: ReactNode; children: ReactNode }) {
  const isCompact = useIsCompact();

  return (
    <Row wrap gap="xxs" style={styles.row}>
      {dial}
      <Column gap="xs" style={isCompact ? styles.below : styles.beside}>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  beside: { flex: 1 },
  below: { width: '100%' },
});
