import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Column, Row } from '@/components/ui/stack';
import { createStyleHook } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing, touchTarget } from '@/constants/theme';
import { flipDoor, MAX_TREE_COUNT, setMarker, type Layout, type MarkerId } from '@/lib/layout';
import { getMarkerRadius, type PlanSignals } from '@/lib/plan-geometry';
import { findFreeMarker } from '@/lib/plan-placement';

type Props = {
  signals: PlanSignals;
  layout: Layout;
  onUpdate: (update: (layout: Layout) => Layout) => void;
  onSelectMarker: (markerId: MarkerId) => void;
  onEditWind: () => void;
};

export function LayoutToolbar({ signals, layout, onUpdate, onSelectMarker, onEditWind }: Props) {
  const [wasTreeRefused, setWasTreeRefused] = useState(false);
  const isAtTreeLimit = layout.trees.length >= MAX_TREE_COUNT;

  const addMarker = (markerId: MarkerId) =>
    onUpdate((current) =>
      setMarker(current, markerId, findFreeMarker(current, signals, getMarkerRadius(markerId))),
    );
  const addTree = () => {
    setWasTreeRefused(isAtTreeLimit);
    if (!isAtTreeLimit) addMarker(layout.trees.length);
  };

  return (
    <Column gap="xs">
      <Row>
        <ToolButton icon="pine-tree" label="Add tree" onPress={addTree} />
        <ToolButton
          icon="waves"
          label="Water"
          onPress={() => (layout.water ? onSelectMarker('water') : addMarker('water'))}
        />
        <ToolButton icon="swap-vertical" label="Flip door" onPress={() => onUpdate(flipDoor)} />
        <ToolButton icon="weather-windy" label="Set wind" onPress={onEditWind} />
      </Row>
      {wasTreeRefused && isAtTreeLimit && (
        <Notice
          tone="neutral"
          icon="pine-tree"
          title={`The plan holds ${MAX_TREE_COUNT} trees`}
          detail="Tap one to move or remove it."
        />
      )}
    </Column>
  );
}

function ToolButton({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  const styles = useThemedStyles();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.tool}>
      <Icon name={icon} />
      <AppText variant="caption" centered maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    tool: {
      flex: 1,
      alignSelf: 'stretch',
      minHeight: touchTarget.primary,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingVertical: spacing.xxs,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.surface,
    },
  }),
);
