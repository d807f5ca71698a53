import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { SensorProblemNotice } from '@/components/sensors/sensor-problem-notice';
import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { POSITION_MESSAGES } from '@/constants/sensor-messages';
import { getCompassPoint, roundBearing } from '@/lib/bearing';
import { useUnits } from '@/lib/data/queries';
import { usePositionRequest } from '@/lib/hooks/use-position-request';
import { calculateBearing, calculateDistance, formatPosition, type Position } from '@/lib/position';
import type { PositionFix } from '@/lib/services/types';
import { formatDistance, type Units } from '@/lib/units';

/** Closer than this, GPS error makes a direction meaningless. */
const ARRIVAL_RADIUS_M = 10;

type Props = { position: Position; accuracyM: number | null };

export function PositionDetails({ position, accuracyM }: Props) {
  const units = useUnits();
  const [fix, setFix] = useState<PositionFix | null>(null);
  const request = usePositionRequest(setFix, useIsFocused());

  const findRoute = () => {
    setFix(null);
    request.startRequest();
  };

  return (
    <Column gap="xs">
      <AppText selectable>
        {formatPosition(position)}
        {accuracyM !== null && ` · ±${formatDistance(accuracyM, units)}`}
      </AppText>
      {fix && (
        <Notice
          tone="neutral"
          icon="navigation-variant-outline"
          {...describeRoute(fix, position, units)}
        />
      )}
      {request.problem && (
        <SensorProblemNotice problem={request.problem} messages={POSITION_MESSAGES} />
      )}
      <Row>
        {request.isLocating ? (
          <Chip
            icon="crosshairs"
            trailingIcon="close"
            label="Finding you…"
            accessibleName="Finding you. Stop"
            onPress={request.cancelRequest}
          />
        ) : (
          <Chip
            icon="navigation-variant-outline"
            label={fix ? 'Check again' : 'Way back here'}
            onPress={findRoute}
          />
        )}
      </Row>
    </Column>
  );
}

function describeRoute(fix: PositionFix, position: Position, units: Units) {
  const distanceM = calculateDistance(fix, position);
  const accuracy =
    fix.accuracyM === null
      ? ''
      : ` Your position is good to ±${formatDistance(fix.accuracyM, units)}.`;
  if (distanceM < ARRIVAL_RADIUS_M)
    return { title: 'You are at this site', detail: accuracy.trim() };

  const bearingDeg = calculateBearing(fix, position);
  return {
    title: `${formatDistance(distanceM, units)} to the ${getCompassPoint(bearingDeg).name}`,
    detail: `A straight line at ${roundBearing(bearingDeg)}° from true north.${accuracy}`,
  };
}
