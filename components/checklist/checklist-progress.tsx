import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/stack';
import { createStyleHook } from '@/components/ui/theme';
import { CHECKLIST_ITEMS } from '@/constants/checklist-items';
import { radii, spacing } from '@/constants/theme';
import { countCheckedItems, formatChecklistProgress, type ChecklistState } from '@/lib/checklist';
import { describeDaylight, getRemainingDaylight } from '@/lib/daylight';
import { getSitePosition } from '@/lib/position';
import type { Site } from '@/lib/site';

type Props = { site: Site; checklist: ChecklistState | undefined; now: Date };

export function ChecklistProgress({ site, checklist, now }: Props) {
  const styles = useThemedStyles();
  const checkedCount = countCheckedItems(checklist);
  const position = getSitePosition(site);

  return (
    <Column gap="xxs" style={styles.container}>
      <AppText variant="overline" numberOfLines={1}>
        {site.name}
      </AppText>
      <Row wrap style={styles.figures}>
        <AppText variant="title">{formatChecklistProgress(checklist)}</AppText>
        {position && (
          <IconText
            icon="weather-sunset"
            text={describeDaylight(getRemainingDaylight(now, position), now).headline}
          />
        )}
      </Row>
      <View style={styles.segments}>
        {CHECKLIST_ITEMS.map(({ id }, index) => (
          <View key={id} style={[styles.segment, index < checkedCount && styles.filledSegment]} />
        ))}
      </View>
    </Column>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
    figures: { justifyContent: 'space-between', rowGap: 0 },
    segments: { flexDirection: 'row', gap: 3 },
    segment: { flex: 1, height: 6, borderRadius: radii.full, backgroundColor: palette.divider },
    filledSegment: { backgroundColor: palette.primary },
  }),
);
