import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';

import { SensorProblemNotice } from '@/components/sensors/sensor-problem-notice';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';
import { POSITION_MESSAGES } from '@/constants/sensor-messages';
import { useUnits } from '@/lib/data/queries';
import { usePositionRequest } from '@/lib/hooks/use-position-request';
import { formatDistance } from '@/lib/units';

import type { SectionProps } from './use-site-form';

type Props = SectionProps & {
  /** Starts locating without a tap, provided that permission is granted. */
  startsAutomatically: boolean;
};

export function PositionField({ form, startsAutomatically }: Props) {
  const units = useUnits();
  const { field } = useController({ control: form.control, name: 'position' });
  // Not paused on blur: the first fix often arrives while the slope is being measured.
  const request = usePositionRequest(({ lat, lon, accuracyM }) =>
    field.onChange({ lat, lon, accuracyM }),
  );

  // Measuring the slope can grant the permission, so this is tried again when the focus changes.
  const isFocused = useIsFocused();
  const startFirstRequest = useEffectEvent(request.startFirstRequest);
  useEffect(() => {
    if (startsAutomatically) void startFirstRequest();
  }, [startsAutomatically, isFocused]);

  const removePosition = () => {
    request.cancelRequest();
    field.onChange(null);
  };

  const renderChip = () => {
    if (field.value) {
      const { accuracyM } = field.value;
      const label =
        accuracyM === null ? 'Position set' : `Position ±${formatDistance(accuracyM, units)}`;
      return (
        <Chip
          icon="crosshairs-gps"
          trailingIcon="close"
          label={label}
          accessibleName={`${label}. Remove`}
          onPress={removePosition}
        />
      );
    }
    if (request.isLocating) {
      return (
        <Chip
          icon="crosshairs"
          trailingIcon="close"
          label="Finding position…"
          accessibleName="Finding position. Stop"
          onPress={removePosition}
        />
      );
    }
    return <Chip icon="crosshairs" label="Add position" onPress={request.startRequest} />;
  };

  return (
    <Column gap="xs">
      <Row>{renderChip()}</Row>
      {request.problem && (
        <SensorProblemNotice
          problem={request.problem}
          messages={POSITION_MESSAGES}
          alternative="The site saves without one."
        />
      )}
    </Column>
  );
}
