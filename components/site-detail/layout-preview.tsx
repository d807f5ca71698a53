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
import { getDoorBearing } from '@/lib/layout';
import type { Site } from '@/lib/site';

export function LayoutPreview({ site, onPress }: { site: Site; onPress: () => void }) {
  const styles = useThemedStyles();
  const isCompact = useIsCompact();
  const layout = useLayout(site.id);
  const doorBearingDeg = getDoorBearing(layout);
  const hint = getDoorHint(doorBearingDeg, site.windFromDeg);

  return (
    <Touchable onPress={onPress} accessibilityHint="Opens the layout" style={styles.card}>
      <PlanThumbnail size={isCompact ? 84 : 112} signals={site} layout={layout} />
      <Column fill>
        <AppText variant="overline">The plan</AppText>
        <AppText variant="subheading">Door {formatBearing(doorBearingDeg)}</AppText>
        <AppText variant="small" color={tones[DOOR_STATUS_STYLES[hint.status].tone].foreground}>
          {formatDoorHint(hint)}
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
