import { useState } from 'react';

import { LevelGauge } from '@/components/sensors/level-gauge';
import { TiltSensorProblem } from '@/components/sensors/tilt-sensor-problem';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { getAngleBetween } from '@/lib/bearing';
import { useUpdateAppState } from '@/lib/data/mutations';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useHeading } from '@/lib/hooks/use-heading';
import { useKeepAwakeOnFocus } from '@/lib/hooks/use-keep-awake-on-focus';
import { useStillGravity } from '@/lib/hooks/use-still-gravity';
import { useServices } from '@/lib/services/context';
import { calculateCalibration, type Calibration, type Gravity } from '@/lib/slope';

import type { StackScreenProps } from '../routes';

const MIN_TURN_DEG = 150;

type Reading = { gravity: Gravity; headingDeg: number | undefined };

type Step =
  | { name: 'firstReading' | 'rejected' }
  | { name: 'turn' | 'secondReading'; first: Reading }
  | { name: 'done'; calibration: Calibration };

/** Without the half turn, the slope of the surface would be stored as the phone's bias. */
function isTurnTooSmall(first: Reading, second: Reading): boolean {
  if (first.headingDeg === undefined || second.headingDeg === undefined) return false;
  return getAngleBetween(first.headingDeg, second.headingDeg) < MIN_TURN_DEG;
}

function describeStep(step: Step): { title: string; detail: string } {
  switch (step.name) {
    case 'firstReading':
      return {
        title: 'Lay the phone down',
        detail: 'Face up on anything firm and flat. It need not be level.',
      };
    case 'turn':
      return {
        title: 'Turn it half way round',
        detail: 'Keep it on the same spot, with its top where its bottom was.',
      };
    case 'secondReading':
      return { title: 'Let it lie still', detail: 'It buzzes when it has the second reading.' };
    case 'rejected':
      return {
        title: 'Those readings do not match',
        detail: 'Nothing was changed. Use a firmer spot, and turn the phone half way round.',
      };
    case 'done':
      return {
        title: 'Level calibrated',
        detail: `The surface slopes ${step.calibration.slopeDeg.toFixed(1)}°. The phone’s own tilt of ${step.calibration.biasDeg.toFixed(1)}° now comes off every reading.`,
      };
  }
}

export function LevelCalibrationScreen({ navigation }: StackScreenProps<'LevelCalibration'>) {
  const { haptics } = useServices();
  const updateAppState = useUpdateAppState();
  const [step, setStep] = useState<Step>({ name: 'firstReading' });
  const isReading = step.name === 'firstReading' || step.name === 'secondReading';
  const { title, detail } = describeStep(step);
  const compass = useHeading(step.name !== 'done');
  useKeepAwakeOnFocus();
  useAnnouncement(`${title}. ${detail}`);

  const tilt = useStillGravity(isReading, (gravity) => {
    haptics.playSuccess();
    const reading = { gravity, headingDeg: compass.reading?.headingDeg };
    if (step.name !== 'secondReading') return setStep({ name: 'turn', first: reading });
    const calibration = calculateCalibration(step.first.gravity, gravity);
    if (!calibration || isTurnTooSmall(step.first, reading)) return setStep({ name: 'rejected' });
    updateAppState({ levelBias: calibration.bias });
    setStep({ name: 'done', calibration });
  });
  const liveTilt = tilt.status === 'measuring' ? tilt : null;

  return (
    <Screen>
      <ScreenHeader title="Calibrate" onBack={navigation.goBack} />
      {tilt.status === 'failed' ? (
        <TiltSensorProblem problem={tilt.problem} exitLabel="Go back" onExit={navigation.goBack} />
      ) : (
        <ScreenBody>
          <AppText color="onSurfaceVariant" centered>
            A camera bump tilts the phone. Two readings, half a turn apart, cancel it out.
          </AppText>
          <LevelGauge
            gravity={liveTilt?.gravity ?? null}
            progress={step.name === 'turn' || step.name === 'done' ? 1 : (liveTilt?.progress ?? 0)}
          />
          <Column gap="xxs">
            <AppText role="heading" variant="heading" centered>
              {title}
            </AppText>
            <AppText color="onSurfaceVariant" centered>
              {detail}
            </AppText>
          </Column>
        </ScreenBody>
      )}
      {!isReading && (
        <ScreenFooter>
          {step.name === 'turn' && (
            <Button
              variant="primary"
              label="I have turned it"
              onPress={() => setStep({ name: 'secondReading', first: step.first })}
            />
          )}
          {step.name === 'rejected' && (
            <Button
              variant="primary"
              label="Start again"
              onPress={() => setStep({ name: 'firstReading' })}
            />
          )}
          {step.name === 'done' && (
            <Button variant="primary" label="Done" onPress={navigation.goBack} />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}
