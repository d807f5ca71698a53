import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { Divider } from '@/components/ui/divider';
import { IconText } from '@/components/ui/icon-text';
import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import { useWindHint } from '@/lib/data/use-wind-hint';
import { formatAge } from '@/lib/date-text';
import { useNow } from '@/lib/hooks/use-now';
import type { Site } from '@/lib/site';
import { getNightHours, summarizeNight, type WindHour } from '@/lib/wind-hint';

import { WindHourList } from './wind-hour-list';

type Props = {
  site: Site;
  doorBearingDeg: number;
  selectedHour: WindHour | null;
  onSelectHour: (hour: WindHour | null) => void;
};

export function OvernightWind({ site, doorBearingDeg, selectedHour, onSelectHour }: Props) {
  const { status, hint, refresh } = useWindHint(site);
  const now = useNow();
  const nightHours = getNightHours(hint?.hours ?? [], now);

  return (
    <Column gap="sm">
      <Divider />
      <AppText role="heading" variant="overline">
        Overnight wind
      </AppText>
      {status === 'loading' && <IconText icon="timer-sand" text="Checking the forecast…" />}
      {status === 'noPosition' && (
        <Notice
          tone="neutral"
          icon="map-marker-off-outline"
          title="This site has no position"
          detail="The hint needs one. Edit the site and add its position while you stand there."
        />
      )}
      {(status === 'unavailable' || status === 'offline') && (
        <Notice
          tone="neutral"
          icon={status === 'offline' ? 'wifi-off' : 'cloud-off-outline'}
          title="Forecast unavailable"
          detail={
            status === 'offline'
              ? 'You are offline. The rest of the plan works as usual.'
              : 'The plan uses the wind you recorded.'
          }
        >
          <Chip icon="refresh" label="Try again" onPress={refresh} />
        </Notice>
      )}
      {hint && (
        <>
          <Column>
            <AppText variant="subheading">
              {nightHours.length > 0
                ? summarizeNight(nightHours, doorBearingDeg)
                : 'This forecast does not cover tonight'}
            </AppText>
            <AppText variant="small" color="onSurfaceVariant">
              {status === 'fresh' ? 'Updated' : 'Saved forecast from'}{' '}
              {formatAge(new Date(hint.fetchedAt), now)}
            </AppText>
          </Column>
          {nightHours.length > 0 && (
            <WindHourList
              hours={nightHours}
              doorBearingDeg={doorBearingDeg}
              selectedHour={selectedHour}
              onSelectHour={onSelectHour}
            />
          )}
        </>
      )}
    </Column>
  );
}
