import { StackActions } from '@react-navigation/native';
import { useState } from 'react';

import { HeadingQuality } from '@/components/sensors/heading-quality';
import { LevelGauge } from '@/components/sensors/level-gauge';
import { SlopeReadout } from '@/components/sensors/slope-readout';
import { TiltSensorProblem } from '@/components/sensors/tilt-sensor-problem';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconText } from '@/components/ui/icon-text';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { COMPASS_MESSAGES } from '@/constants/sensor-messages';
import { useSetting } from '@/lib/data/queries';
import { useHeading } from '@/lib/hooks/use-heading';
import { useKeepAwakeOnFocus } from '@/lib/hooks/use-keep-awake-on-focus';
import { useStillGravity } from '@/lib/hooks/use-still-gravity';
import { useServices } from '@/lib/services/context';
import { MAX_SLOPE_DEG } from '@/lib/site';
import { removeBias, type Gravity } from '@/lib/slope';
import { createSlopeMeasurement, type SlopeMeasurement } from '@/lib/slope-measurement';

import type { StackScreenProps } from '../routes';

export function SlopeMeasurementScreen({
  navigation,
  route,
}: StackScreenProps<'SlopeMeasurement'>) {
  const { asksBeforeReplacing } = route.params;
  const { haptics } = useServices();
  const bias = useSetting('levelBias');
  const [locked, setLocked] = useState<{ gravity: Gravity; measurement: SlopeMeasurement } | null>(
    null,
  );
  const compass = useHeading(!locked);
  useKeepAwakeOnFocus();

  const returnMeasurement = (measurement: SlopeMeasurement) =>
    navigation.dispatch(StackActions.popTo('SiteForm', { measurement }, { merge: true }));

  const tilt = useStillGravity(!locked, (gravity) => {
    const measurement = createSlopeMeasurement(gravity, bias, compass.reading);
    const isCompassPending = !compass.reading && !compass.problem;
    if (measurement.slopeDeg > MAX_SLOPE_DEG || (isCompassPending && measurement.slopeDeg > 0))
      return;
    haptics.playSuccess();
    setLocked({ gravity, measurement });
    if (!asksBeforeReplacing) returnMeasurement(measurement);
  });

  const liveGravity = tilt.status === 'measuring' ? tilt.gravity : null;
  const gravity = locked?.gravity ?? liveGravity;
  const measurement =
    locked?.measurement ?? (gravity && createSlopeMeasurement(gravity, bias, compass.reading));
  const usableMeasurement =
    measurement && measurement.slopeDeg <= MAX_SLOPE_DEG ? measurement : null;
  const liveProgress = tilt.status === 'measuring' && usableMeasurement ? tilt.progress : 0;

  const getInstruction = () => {
    if (locked)
      return asksBeforeReplacing ? 'Got it. Replace the slope and direction you set?' : 'Got it.';
    if (tilt.status === 'notFaceUp') return 'Turn the phone face up and lay it down.';
    if (measurement && !usableMeasurement)
      return `Over ${MAX_SLOPE_DEG}° is too steep to record. Lay the phone flat.`;
    return 'Let go of it. It buzzes when it has the reading.';
  };

  return (
    <Screen>
      <ScreenHeader title="Measure slope" backLabel="Cancel" onBack={navigation.goBack} />
      {tilt.status === 'failed' ? (
        <TiltSensorProblem
          problem={tilt.problem}
          exitLabel="Set the slope by hand"
          onExit={navigation.goBack}
        />
      ) : (
        <>
          <ScreenBody>
            <AppText color="onSurfaceVariant" centered>
              Lay the phone face up where you will sleep. A pad under it evens out bumps.
            </AppText>
            <LevelGauge
              gravity={gravity && removeBias(gravity, bias)}
              progress={locked ? 1 : liveProgress}
            />
            <SlopeReadout measurement={measurement} instruction={getInstruction()} />
            {measurement?.heading && <HeadingQuality reading={measurement.heading} />}
            {compass.problem && (
              <IconText
                icon="compass-off-outline"
                color="warning"
                text={`${COMPASS_MESSAGES[compass.problem].title}: measuring the slope alone.`}
              />
            )}
            {!bias && !locked && (
              <Button
                variant="text"
                label="Calibrate for a camera bump"
                onPress={() => navigation.navigate('LevelCalibration')}
              />
            )}
          </ScreenBody>
          <ScreenFooter>
            <Button
              variant={locked ? 'primary' : 'secondary'}
              label="Use this reading"
              disabled={!usableMeasurement}
              onPress={() => usableMeasurement && returnMeasurement(usableMeasurement)}
            />
            {locked && asksBeforeReplacing && (
              <Button label="Keep mine" onPress={navigation.goBack} />
            )}
          </ScreenFooter>
        </>
      )}
    </Screen>
  );
}
