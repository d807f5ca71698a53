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
  /** Starts locating on mount, provided that permission is already granted. */
  startsAutomatically: boolean;
};

export function PositionField({ form, startsAutomatically }: Props) {
  const units = useUnits();
  const { field } = useController({ control: form.control, name: 'position' });
  const request = usePositionRequest(({ lat, lon, accuracyM }) =>
    field.onChange({ lat, lon, accuracyM }),
  );

  const startIfPermitted = useEffectEvent(request.startIfPermitted);
  useEffect(() => {
    if (startsAutomatically) startIfPermitted();
  }, [startsAutomatically]);

  const removePosition = () => {
    request.cancel();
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
    return <Chip icon="crosshairs" label="Add position" onPress={request.start} />;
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
