import { StyleSheet, View } from 'react-native';

import { SitePhoto } from '@/components/photo/site-photo';
import { DangerLabel } from '@/components/score/danger-label';
import { ScoreRing } from '@/components/score/score-ring';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import { createStyleHook } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useIsCompact } from '@/lib/hooks/use-is-compact';
import type { Site } from '@/lib/site';
import { formatAreaAndDay, describeLargestPenalty } from '@/lib/site-text';
import { getPrimaryDanger } from '@/lib/warnings';

import { ActiveBadge } from './active-badge';

type Props = { site: Site; isActive: boolean; now: Date; onOpen: (siteId: string) => void };

export function SiteCard({ site, isActive, now, onOpen }: Props) {
  const styles = useThemedStyles();
  const isCompact = useIsCompact();
  const danger = getPrimaryDanger(site);
  const subtitle = formatAreaAndDay(site, now);
  const summary = describeLargestPenalty(site);
  const accessibleName = [
    site.name,
    `score ${site.score}`,
    danger ? `Danger: ${danger.label}` : summary,
    subtitle,
    isActive && 'Active',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={styles.container}>
      <Touchable aria-label={accessibleName} onPress={() => onOpen(site.id)} style={styles.card}>
        <SitePhoto
          photoUri={site.photoUri}
          variant="thumbnail"
          style={[styles.thumbnail, isCompact && styles.compactThumbnail]}
        />
        <Column fill style={styles.text}>
          <AppText variant="subheading" numberOfLines={2}>
            {site.name}
          </AppText>
          <AppText variant="small" color="onSurfaceVariant">
            {subtitle}
          </AppText>
          <Row wrap style={styles.status}>
            {isActive && <ActiveBadge />}
            {danger ? (
              <DangerLabel danger={danger} />
            ) : (
              <AppText variant="small" color="onSurfaceVariant" style={styles.summary}>
                {summary}
              </AppText>
            )}
          </Row>
        </Column>
        <ScoreRing score={site.score} />
      </Touchable>
    </View>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    container: {
      marginHorizontal: spacing.gutter,
      borderTopWidth: 1,
      borderTopColor: palette.divider,
    },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm,
    },
    thumbnail: { width: 76, height: 76, borderRadius: radii.control },
    compactThumbnail: { width: 56, height: 56 },
    text: { gap: 2 },
    status: { rowGap: 2 },
    summary: { flexShrink: 1 },
  }),
);
