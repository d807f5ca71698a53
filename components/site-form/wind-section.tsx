import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { HeadingQuality } from '@/components/sensors/heading-quality';
import { SensorProblemNotice } from '@/components/sensors/sensor-problem-notice';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { IconText } from '@/components/ui/icon-text';
import { Column, Row } from '@/components/ui/stack';
import { FieldError } from '@/components/ui/text-field';
import { COMPASS_MESSAGES } from '@/constants/sensor-messages';
import { WIND_STRENGTH_OPTIONS } from '@/constants/signal-options';
import { isSheltered } from '@/lib/score';
import { WIND_STRENGTH_LABELS } from '@/lib/signal-text';
import { SHELTER_LEVELS, WIND_STRENGTHS, type WindStrength } from '@/lib/site';
import { parseBearing } from '@/lib/site-form';

import { BearingDial } from './bearing-dial';
import { DialRow } from './dial-row';
import { FormSection } from './form-section';
import { SignalChoice } from './signal-choice';
import { useCompassCapture } from './use-compass-capture';
import type { SectionProps } from './use-site-form';

const SHELTER_OPTIONS = SHELTER_LEVELS.map((level) => ({
  value: level,
  label: String(level),
  accessibleName: `Shelter ${level} of ${SHELTER_LEVELS.length}`,
}));

export function WindSection({ form }: SectionProps) {
  const { field: direction, fieldState } = useController({
    control: form.control,
    name: 'windFromText',
  });
  const { field: strength } = useController({ control: form.control, name: 'windStrength' });

  const setDirection = (text: string) => {
    if (form.getValues('windStrength') === 'calm' && parseBearing(text) !== null)
      strength.onChange('light');
    direction.onChange(text);
  };
  const { capture, startCapture, cancelCapture } = useCompassCapture((bearingDeg) =>
    setDirection(String(bearingDeg)),
  );

  const setDirectionManually = (text: string) => {
    cancelCapture();
    setDirection(text);
  };
  const setStrength = (windStrength: WindStrength) => {
    strength.onChange(windStrength);
    if (windStrength === 'calm') setDirectionManually('');
  };

  return (
    <FormSection form={form} title="Wind" factors={['wind']}>
      <DialRow
        dial={
          <BearingDial kind="wind" text={direction.value} onChangeText={setDirectionManually} />
        }
      >
        <AppText variant="small" color="onSurfaceVariant">
          Tap the side the wind comes from, or face into it.
        </AppText>
        <Button
          label={capture.status === 'reading' ? 'Hold still…' : 'Use compass'}
          disabled={capture.status === 'reading'}
          onPress={startCapture}
        />
      </DialRow>
      <FieldError message={fieldState.error?.message} />
      {capture.status === 'captured' && <HeadingQuality reading={capture.reading} />}
      {capture.status === 'failed' && (
        <SensorProblemNotice
          problem={capture.problem}
          messages={COMPASS_MESSAGES}
          alternative="You can set the direction on the dial."
        />
      )}
      <SignalChoice
        label="Wind strength"
        values={WIND_STRENGTHS}
        labels={WIND_STRENGTH_LABELS}
        options={WIND_STRENGTH_OPTIONS}
        value={strength.value}
        onChange={setStrength}
      />
      <ShelterField form={form} />
    </FormSection>
  );
}

function ShelterField({ form }: SectionProps) {
  const { field } = useController({ control: form.control, name: 'shelterFeel' });
  const [windStrength, treeCover] = useWatch({
    control: form.control,
    name: ['windStrength', 'treeCover'],
  });
  const hasWind = windStrength !== 'calm';
  const hasShelter = isSheltered({ shelterFeel: field.value });

  return (
    <Column gap="xs">
      <AppText variant="overline">How sheltered it feels</AppText>
      <ChoiceGroup
        label="Shelter, from exposed to snug"
        options={SHELTER_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      <Row aria-hidden style={styles.scaleEnds}>
        <AppText variant="small" color="onSurfaceVariant">
          Exposed
        </AppText>
        <AppText variant="small" color="onSurfaceVariant">
          Snug
        </AppText>
      </Row>
      {hasWind && hasShelter && (
        <IconText
          icon="check-circle-outline"
          color="success"
          text="This much shelter cancels the wind penalty."
        />
      )}
      {hasWind && !hasShelter && treeCover === 'open' && (
        <IconText
          icon="weather-windy"
          color="warning"
          text="Open cover raises the wind penalty by a fifth."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ scaleEnds: { justifyContent: 'space-between' } });
