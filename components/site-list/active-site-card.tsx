import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/stack';
import { createStyleHook, usePalette } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { getPolarPoint } from '@/lib/bearing';
import { formatChecklistProgress, isChecklistStale } from '@/lib/checklist';
import { useChecklist } from '@/lib/data/queries';
import { formatAge } from '@/lib/date-text';
import { describeDaylight, getRemainingDaylight, type Daylight } from '@/lib/daylight';
import { useIsCompact } from '@/lib/hooks/use-is-compact';
import { getSitePosition } from '@/lib/position';
import type { Site } from '@/lib/site';

type Props = { site: Site; now: Date; onPress: () => void };

export function ActiveSiteCard({ site, now, onPress }: Props) {
  const styles = useThemedStyles();
  const isCompact = useIsCompact();
  const checklist = useChecklist(site.id);
  const progress =
    checklist && isChecklistStale(checklist, now)
      ? `Checklist from ${formatAge(new Date(checklist.updatedAt), now)}`
      : `Checklist ${formatChecklistProgress(checklist)}`;
  const position = getSitePosition(site);
  const daylight = position && getRemainingDaylight(now, position);
  const daylightText = daylight && describeDaylight(daylight, now);

  return (
    <Touchable onPress={onPress} accessibilityHint="Opens the checklist" style={styles.card}>
      <Column fill gap="xxs">
        <AppText variant="overline" color="onFeatureCard" numberOfLines={2}>
          Tonight · {site.name}
        </AppText>
        <AppText variant="heading" color="onFeatureCard">
          {daylightText?.headline ?? progress}
        </AppText>
        <AppText variant="small" color="onFeatureCard">
          {daylightText
            ? `${daylightText.detail} · ${progress}`
            : 'Add a position to see the light left'}
        </AppText>
      </Column>
      {daylight && !isCompact && <SunPath daylight={daylight} />}
    </Touchable>
  );
}

function SunPath({ daylight }: { daylight: Daylight }) {
  const palette = usePalette();
  const isLight = ['light', 'polarDay', 'twilightAllNight'].includes(daylight.phase);
  const sun = getPolarPoint(
    daylight.phase === 'light' ? daylight.elapsedFraction * 180 - 90 : 0,
    28,
  );

  return (
    <Svg width={72} height={44} viewBox="-36 -36 72 44">
      <Path
        d="M-28 0A28 28 0 0 1 28 0"
        fill="none"
        stroke={palette.onFeatureCard}
        strokeDasharray={[1, 4]}
        strokeLinecap="round"
      />
      <Path d="M-36 0H36" stroke={palette.onFeatureCard} />
      {isLight ? (
        <Circle cx={sun.x} cy={sun.y} r={6.5} fill={palette.sunFill} />
      ) : (
        <Path d="M1 -21a8 8 0 1 0 7 11a7.5 7.5 0 0 1 -7 -11z" fill={palette.onFeatureCard} />
      )}
    </Svg>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radii.card,
      backgroundColor: palette.featureCard,
    },
  }),
);
