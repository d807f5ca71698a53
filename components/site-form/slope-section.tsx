import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { HeadingQuality } from '@/components/sensors/heading-quality';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/stack';
import { FieldError } from '@/components/ui/text-field';
import { usePalette } from '@/components/ui/theme';
import { touchTarget } from '@/constants/theme';
import { PENALTY_FREE_SLOPE_DEG } from '@/lib/score';
import { useServices } from '@/lib/services/context';
import { MAX_SLOPE_DEG } from '@/lib/site';
import type { SlopeMeasurement } from '@/lib/slope-measurement';
import { hasNoticeableSlope } from '@/lib/tent-rotation';
import { DANGEROUS_SLOPE_DEG } from '@/lib/warnings';

import { BearingDial } from './bearing-dial';
import { DialRow } from './dial-row';
import { FormSection } from './form-section';
import { SlopeFigure } from './slope-figure';
import type { SectionProps } from './use-site-form';

type Props = SectionProps & { measurement: SlopeMeasurement | undefined; onMeasure: () => void };

function describeSlope(slopeDeg: number): string {
  if (slopeDeg >= DANGEROUS_SLOPE_DEG) return 'Too steep to sleep on.';
  if (slopeDeg > PENALTY_FREE_SLOPE_DEG) return 'You will feel it. Sleep head uphill.';
  return hasNoticeableSlope({ slopeDeg })
    ? 'A slight tilt. Fine for sleeping.'
    : 'Level enough to sleep any way.';
}

export function SlopeSection({ form, measurement, onMeasure }: Props) {
  const palette = usePalette();
  const { haptics } = useServices();
  const { field: slope } = useController({ control: form.control, name: 'slopeDeg' });
  const { field: heading, fieldState } = useController({
    control: form.control,
    name: 'slopeHeadingText',
  });

  const [wasHeadingEdited, setWasHeadingEdited] = useState(false);
  const hasDefaultHeading =
    heading.value === '0' && !wasHeadingEdited && measurement?.slopeHeadingDeg !== 0;

  const setHeading = (text: string) => {
    setWasHeadingEdited(true);
    heading.onChange(text);
  };
  const setSlope = (slopeDeg: number) => {
    haptics.playTick();
    slope.onChange(Math.round(slopeDeg));
  };

  return (
    <FormSection form={form} title="Slope" factors={['slope']}>
      <Button icon="spirit-level" label="Lay phone down to measure" onPress={onMeasure} />
      {measurement?.slopeDeg === slope.value && <MeasurementNote measurement={measurement} />}
      <DialRow
        dial={<BearingDial kind="downhill" text={heading.value} onChangeText={setHeading} />}
      >
        <Row wrap gap="xxs" style={styles.summary}>
          <SlopeFigure slopeDeg={slope.value} />
          <Column style={styles.summaryText}>
            <AppText variant="title">{slope.value}°</AppText>
            <AppText variant="small" color="onSurfaceVariant" style={styles.description}>
              {describeSlope(slope.value)}
            </AppText>
          </Column>
        </Row>
      </DialRow>
      <FieldError message={fieldState.error?.message} />
      <Row>
        <IconButton
          outlined
          icon="minus"
          label="Decrease slope"
          disabled={slope.value === 0}
          onPress={() => setSlope(slope.value - 1)}
        />
        <Slider
          // The native slider ignores aria-* props.
          accessibilityLabel="Slope"
          accessibilityValue={{ text: `${slope.value} degrees` }}
          aria-valuemin={0}
          aria-valuemax={MAX_SLOPE_DEG}
          aria-valuenow={slope.value}

          value={slope.value}
          onValueChange={setSlope}
          minimumValue={0}
          maximumValue={MAX_SLOPE_DEG}
          step={1}
          tapToSeek
          thumbSize={28}
          minimumTrackTintColor={palette.primary}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.primary}
          style={styles.slider}
        />
        <IconButton
          outlined
          icon="plus"
          label="Increase slope"
          disabled={slope.value === MAX_SLOPE_DEG}
          onPress={() => setSlope(slope.value + 1)}
        />
      </Row>
      {hasDefaultHeading && hasNoticeableSlope({ slopeDeg: slope.value }) && (
        <IconText
          icon="compass-outline"
          color="warning"
          text="Tap the downhill side on the dial, or the plan takes it as north."
        />
      )}
    </FormSection>
  );
}

function MeasurementNote({ measurement }: { measurement: SlopeMeasurement }) {
  const { slopeDeg, slopeHeadingDeg, heading } = measurement;

  if (slopeDeg > 0 && !heading) {
    return (
      <IconText icon="compass-off-outline" text={`Measured ${slopeDeg}° without a compass.`} />
    );
  }
  return (
    <>
      <IconText
        icon="check-circle-outline"
        color="success"
        text={`Measured ${slopeDeg}° with the phone.`}
      />
      {heading && slopeHeadingDeg !== null && <HeadingQuality reading={heading} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { columnGap: 16 },
  summaryText: { flexGrow: 1, flexBasis: 110 },
  // Two lines are reserved, so that the slider does not move under the thumb.
  description: { minHeight: 40 },
  slider: { flex: 1, height: touchTarget.minimum },
});
