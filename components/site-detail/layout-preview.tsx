import { StyleSheet } from 'react-native';

import { DOOR_STATUS_STYLES } from '@/components/layout-controls/door-status-style';
import { PlanThumbnail } from '@/components/layout-diagram/plan-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { createStyleHook } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing, tones } from '@/constants/theme';
import { formatBearing } from '@/lib/bearing';
import { useLayout } from '@/lib/data/queries';
import { formatDoorHint, getDoorHint } from '@/lib/door-hint';
import { useIsCompact } from '@/lib/hooks/use-is-compact';
import { createEmptyLayout, getDoorBearing } from '@/lib/layout';
import type { Site } from '@/lib/site';

export function LayoutPreview({ site, onPress }: { site: Site; onPress: () => void }) {
  const styles = useThemedStyles();
  const isCompact = useIsCompact();
  const storedLayout = useLayout(site.id);
  const layout = storedLayout ?? createEmptyLayout(site.id);
  const doorBearingDeg = getDoorBearing(layout);
  const hint = getDoorHint(doorBearingDeg, site.windFromDeg);

  return (
    <Touchable onPress={onPress} accessibilityHint="Opens the layout" style={styles.card}>
      <PlanThumbnail size={isCompact ? 84 : 112} signals={site} layout={layout} />
      <Column fill>
        <AppText variant="overline">The plan</AppText>
        <AppText variant="subheading">
          {storedLayout ? `Door ${formatBearing(doorBearingDeg)}` : 'Not planned yet'}
        </AppText>
        <AppText
          variant="small"
          color={
            storedLayout
              ? tones[DOOR_STATUS_STYLES[hint.status].tone].foreground
              : 'onSurfaceVariant'
          }
        >
          {storedLayout ? formatDoorHint(hint) : 'Choose which way the door faces'}
        </AppText>
      </Column>
      <Icon name="chevron-right" color="onSurfaceMuted" />
    </Touchable>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.sm,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: palette.divider,
      backgroundColor: palette.surface,
    },
  }),
);
