import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { touchTarget } from '@/constants/theme';
import { getCompassPoint } from '@/lib/bearing';
import { useAnnouncement } from '@/lib/hooks/use-announcement';
import { getMarkerName, type MarkerId } from '@/lib/layout';

const DIRECTIONS: { bearingDeg: number; icon: IconName }[] = [
  { bearingDeg: 270, icon: 'arrow-left' },
  { bearingDeg: 0, icon: 'arrow-up' },
  { bearingDeg: 180, icon: 'arrow-down' },
  { bearingDeg: 90, icon: 'arrow-right' },
];

type Props = {
  markerId: MarkerId;
  onNudge: (bearingDeg: number) => void;
  onRemove: () => void;
  onDone: () => void;
};

/** Moves or removes the selected marker without a drag. */
export function MarkerControls({ markerId, onNudge, onRemove, onDone }: Props) {
  const name = getMarkerName(markerId);
  useAnnouncement(`${name} selected. Its buttons are at the bottom of the screen.`);

  return (
    <>
      <Row gap="xxs" style={styles.directions}>
        <AppText variant="subheading" style={styles.name}>
          {name}
        </AppText>
        {DIRECTIONS.map(({ bearingDeg, icon }) => (
          <IconButton
            key={icon}
            outlined
            icon={icon}
            label={`Move ${getCompassPoint(bearingDeg).name}`}
            onPress={() => onNudge(bearingDeg)}
          />
        ))}
      </Row>
      <Row>
        <Button
          fill
          variant="destructive"
          icon="trash-can-outline"
          label="Remove"
          onPress={onRemove}
        />
        <Button fill variant="primary" label="Done" onPress={onDone} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  directions: { minHeight: touchTarget.primary },
  name: { flex: 1 },
});
