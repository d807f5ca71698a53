import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconText } from '@/components/ui/icon-text';
import { Touchable } from '@/components/ui/touchable';
import { getCompassPoint } from '@/lib/bearing';
import { GUIDE_TOPIC_TITLES } from '@/lib/guide-topic';
import type { PlanSignals } from '@/lib/plan-geometry';
import { getNightAirBearing, getSleepingAdvice } from '@/lib/tent-rotation';

type Props = {
  signals: PlanSignals;
  doorBearingDeg: number;
  hasMarkers: boolean;
  onOpenNightAirTopic: () => void;
};

export function PitchAdvice({ signals, doorBearingDeg, hasMarkers, onOpenNightAirTopic }: Props) {
  const sleepingAdvice = getSleepingAdvice(signals, doorBearingDeg);
  const nightAirDeg = getNightAirBearing(signals, doorBearingDeg);

  return (
    <>
      {sleepingAdvice && <IconText icon="bed-outline" text={sleepingAdvice} />}
      {nightAirDeg !== null && (
        <Touchable role="link" onPress={onOpenNightAirTopic} style={styles.link}>
          <IconText
            icon="weather-night"
            color="warning"
            text={`On a still, clear night, cold air may drain from the ${getCompassPoint(nightAirDeg).name} into the door. Read: ${GUIDE_TOPIC_TITLES.nightWindShifts}`}
          />
          <Icon name="chevron-right" color="warning" />
        </Touchable>
      )}
      <IconText
        icon="gesture-tap"
        color="onSurfaceMuted"
        text={
          hasMarkers
            ? 'Drag a marker, or tap it to move or remove it.'
            : 'Drag the door or the tent to turn it.'
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
