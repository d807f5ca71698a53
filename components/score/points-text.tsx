import { AppText } from '@/components/ui/app-text';
import type { ColorToken } from '@/constants/theme';
import { formatPoints } from '@/lib/signal-text';

export function getPointsColor(points: number): ColorToken {
  if (points === 0) return 'onSurfaceMuted';
  return points > 0 ? 'success' : 'error';
}

export function PointsText({ points }: { points: number }) {
  return (
    <AppText variant="subheading" color={getPointsColor(points)}>
      {formatPoints(points)}
    </AppText>
  );
}
