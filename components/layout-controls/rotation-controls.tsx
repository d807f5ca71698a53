import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { formatBearing } from '@/lib/bearing';
import { ROTATION_STEP_DEG } from '@/lib/layout';

type Props = {
  doorBearingDeg: number;
  onRotate: (deltaDeg: number) => void;
  onSuggest: () => void;
  onAlign: () => void;
};

export function RotationControls({ doorBearingDeg, onRotate, onSuggest, onAlign }: Props) {
  const stepLabel = `${ROTATION_STEP_DEG}°`;

  return (
    <>
      <Row gap="xxs">
        <Button
          icon="rotate-left"
          label={stepLabel}
          accessibleName={`Turn ${stepLabel} left`}
          onPress={() => onRotate(-ROTATION_STEP_DEG)}
          style={styles.stepButton}
        />
        <Column fill accessible>
          <AppText variant="heading" centered>
            {formatBearing(doorBearingDeg)}
          </AppText>
          <AppText variant="overline" centered>
            Door faces
          </AppText>
        </Column>
        <Button
          icon="rotate-right"
          label={stepLabel}
          accessibleName={`Turn ${stepLabel} right`}
          onPress={() => onRotate(ROTATION_STEP_DEG)}
          style={styles.stepButton}
        />
      </Row>
      <Row>
        <Button fill icon="auto-fix" label="Best door" onPress={onSuggest} />
        <Button
          fill
          variant="primary"
          icon="compass-outline"
          label="Line it up"
          onPress={onAlign}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ stepButton: { minWidth: '26%' } });
