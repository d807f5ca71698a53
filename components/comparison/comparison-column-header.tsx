import { StyleSheet } from 'react-native';

import { SitePhoto } from '@/components/photo/site-photo';
import { ScoreRing } from '@/components/score/score-ring';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { fonts, radii, spacing } from '@/constants/theme';
import { getScoreLabel } from '@/lib/signal-text';
import type { Site } from '@/lib/site';
import { getPrimaryDanger } from '@/lib/warnings';

type Props = { site: Site; isLeader: boolean; onPress: () => void };

export function ComparisonColumnHeader({ site, isLeader, onPress }: Props) {
  const danger = getPrimaryDanger(site);
  const scoreLabel = danger?.label ?? (isLeader ? 'Best here' : getScoreLabel(site.score));
  const scoreLabelColor = isLeader ? 'success' : 'onSurfaceVariant';

  return (
    <Touchable
      aria-label={`${site.name}, score ${site.score}, ${scoreLabel}`}
      onPress={onPress}
      style={styles.header}
    >
      <SitePhoto photoUri={site.photoUri} variant="thumbnail" style={styles.photo} />
      <ScoreRing score={site.score} />
      <Column style={styles.text}>
        <AppText
          variant="chip"
          centered
          numberOfLines={3}
          maxFontSizeMultiplier={1.4}
          style={styles.name}
        >
          {site.name}
        </AppText>
        <AppText
          variant="caption"
          color={danger ? 'error' : scoreLabelColor}
          centered
          maxFontSizeMultiplier={1.4}
        >
          {danger && <Icon name="alert-outline" size={13} color="error" />}
          {danger ? ` ${scoreLabel}` : scoreLabel}
        </AppText>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.xxs,
  },
  photo: { alignSelf: 'stretch', height: 70, borderRadius: radii.control },
  text: { alignSelf: 'stretch' },
  name: { fontFamily: fonts.serif },
});
