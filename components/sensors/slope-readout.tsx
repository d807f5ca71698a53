import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/stack';
import { getCompassPoint } from '@/lib/bearing';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import type { SlopeMeasurement } from '@/lib/slope-measurement';

type Props = { measurement: SlopeMeasurement | null; instruction: string };

function describeDirection(measurement: SlopeMeasurement | null): string {
  if (!measurement) return 'Waiting';
  const { slopeDeg, slopeHeadingDeg } = measurement;
  if (slopeDeg === 0) return 'Level';
  if (slopeHeadingDeg === null) return 'Falls toward the ball';
  return `Falls to the ${getCompassPoint(slopeHeadingDeg).name}, ${slopeHeadingDeg}°`;
}

export function SlopeReadout({ measurement, instruction }: Props) {
  useAnnouncement(instruction);

  return (
    <Column>
      <AppText variant="display" centered>
        {measurement ? `${measurement.slopeDeg}°` : '–'}
      </AppText>
      <AppText variant="subheading" centered>
        {describeDirection(measurement)}
      </AppText>
      <AppText variant="small" color="onSurfaceVariant" centered>
        {instruction}
      </AppText>
    </Column>
  );
}
