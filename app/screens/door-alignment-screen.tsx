import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AlignmentCompass } from '@/components/sensors/alignment-compass';
import { HeadingQuality } from '@/components/sensors/heading-quality';
import { SensorProblemNotice } from '@/components/sensors/sensor-problem-notice';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { COMPASS_MESSAGES } from '@/constants/sensor-messages';
import { spacing } from '@/constants/theme';
import { formatAlignment, getAlignment, getSpokenAlignment } from '@/lib/alignment';
import { formatBearing } from '@/lib/bearing';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { useHeading } from '@/lib/hooks/use-heading';
import { useKeepAwakeOnFocus } from '@/lib/hooks/use-keep-awake-on-focus';
import { useSingleLineFontSize } from '@/lib/hooks/use-single-line-font-size';
import { useServices } from '@/lib/services/context';

import type { StackScreenProps } from '../routes';

const LONGEST_INSTRUCTION_EM = 7.6;

export function DoorAlignmentScreen({ navigation, route }: StackScreenProps<'DoorAlignment'>) {
  const { doorBearingDeg } = route.params;
  const { haptics } = useServices();
  const fontSize = useSingleLineFontSize('display', LONGEST_INSTRUCTION_EM, spacing.gutter * 2);
  const { reading, problem } = useHeading();
  const [isAligned, setIsAligned] = useState(false);
  const alignment = reading && getAlignment(reading.headingDeg, doorBearingDeg, isAligned);
  if (alignment && alignment.isAligned !== isAligned) setIsAligned(alignment.isAligned);

  useKeepAwakeOnFocus();
  useAnnouncement(alignment && getSpokenAlignment(alignment));
  useEffect(() => {
    if (isAligned) haptics.playSuccess();
  }, [isAligned, haptics]);

  return (
    <Screen>
      <ScreenHeader title="Line it up" onBack={navigation.goBack} />
      <ScreenBody>
        {problem ? (
          <>
            <SensorProblemNotice
              problem={problem}
              messages={COMPASS_MESSAGES}
              alternative="A hand compass or the plan will do."
            />
            <Column fill style={styles.manualBearing}>
              <AppText variant="overline" centered>
                Point the door to
              </AppText>
              <AppText variant="display" centered>
                {formatBearing(doorBearingDeg)}
              </AppText>
            </Column>
          </>
        ) : (
          <>
            <AppText color="onSurfaceVariant" centered>
              Hold the phone flat, its top pointing out of the door. Keep it clear of poles and
              stakes.
            </AppText>
            <AlignmentCompass alignment={alignment} />
            <Column>
              <AppText
                variant="display"
                color={alignment?.isAligned ? 'success' : 'onSurface'}
                centered
                maxFontSizeMultiplier={1}
                style={{ fontSize }}
              >
                {alignment ? formatAlignment(alignment) : 'Finding north…'}
              </AppText>
              <AppText color="onSurfaceVariant" centered>
                The door should face {formatBearing(doorBearingDeg)}
              </AppText>
            </Column>
            {reading && <HeadingQuality reading={reading} />}
          </>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant={isAligned || problem ? 'primary' : 'secondary'}
          label={problem ? 'Back to the plan' : 'Done'}
          onPress={navigation.goBack}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ manualBearing: { justifyContent: 'center' } });
