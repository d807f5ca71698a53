import { DangerLabel } from '@/components/score/danger-label';
import { ScoreRing } from '@/components/score/score-ring';
import { ActiveBadge } from '@/components/site-list/active-badge';
import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/stack';
import type { Area } from '@/lib/area-tag';
import { compareSites } from '@/lib/comparison';
import { useIsCompact } from '@/lib/hooks/use-is-compact';
import { useNow } from '@/lib/hooks/use-now';
import { getScoreLabel } from '@/lib/signal-text';
import type { Site } from '@/lib/site';
import { formatAreaAndDay } from '@/lib/site-text';
import { countCodePoints } from '@/lib/text';
import { getPrimaryDanger } from '@/lib/warnings';

const MAX_TITLE_SIZED_NAME_LENGTH = 14;

type Props = { site: Site; area: Area | undefined; isActive: boolean };

export function SiteSummary({ site, area, isActive }: Props) {
  const now = useNow();
  const hasRoomForTitle =
    !useIsCompact() && countCodePoints(site.name) <= MAX_TITLE_SIZED_NAME_LENGTH;
  const danger = getPrimaryDanger(site);
  const isBest = area !== undefined && compareSites(area.sites).leader?.id === site.id;

  return (
    <Row gap="sm">
      <Column fill>
        <AppText variant="overline">{formatAreaAndDay(site, now)}</AppText>
        <AppText role="heading" variant={hasRoomForTitle ? 'title' : 'heading'}>
          {site.name}
        </AppText>
        <Row wrap>
          {isActive && <ActiveBadge />}
          {danger ? (
            <DangerLabel danger={danger} />
          ) : (
            <AppText variant="small" color="onSurfaceVariant">
              {getScoreLabel(site.score)}
              {isBest && ` · best of ${area.sites.length} here`}
            </AppText>
          )}
        </Row>
      </Column>
      <ScoreRing large score={site.score} />
    </Row>
  );
}
