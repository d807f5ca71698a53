import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { radii, spacing, touchTarget } from '@/constants/theme';
import { useIsCompact } from '@/lib/hooks/use-is-compact';
import { useServices } from '@/lib/services/context';

import { AppText } from './app-text';
import { Column } from './stack';
import { createStyleHook, usePalette } from './theme';
import { Touchable } from './touchable';

export type ChoiceOption<Value> = {
  value: Value;
  label: string;
  accessibleName?: string;
  /** SVG path data, stroked in a 40×28 box. */
  pictogram?: string;
};

type Props<Value> = {
  label: string;
  options: ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  columnCount?: number;
  compactColumnCount?: number;
};

/** A grid of large tiles of which exactly one is selected. */
export function ChoiceGroup<Value>({ label, options, value, onChange, ...grid }: Props<Value>) {
  const styles = useThemedStyles();
  const { haptics } = useServices();
  const regularColumnCount = grid.columnCount ?? options.length;
  const columnCount = useIsCompact()
    ? (grid.compactColumnCount ?? regularColumnCount)
    : regularColumnCount;
  const rows = Array.from({ length: Math.ceil(options.length / columnCount) }, (_, rowIndex) =>
    Array.from(
      { length: columnCount },
      (_, columnIndex) => options[rowIndex * columnCount + columnIndex],
    ),
  );

  const selectValue = (nextValue: Value) => {
    haptics.playTick();
    onChange(nextValue);
  };

  return (
    <Column role="radiogroup" aria-label={label} gap="xs">
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((option, columnIndex) => (
            <Column key={columnIndex} fill>
              {option && (
                <ChoiceTile
                  option={option}
                  isSelected={option.value === value}
                  onPress={() => selectValue(option.value)}
                />
              )}
            </Column>
          ))}
        </View>
      ))}
    </Column>
  );
}

type TileProps = { option: ChoiceOption<unknown>; isSelected: boolean; onPress: () => void };

function ChoiceTile({ option, isSelected, onPress }: TileProps) {
  const styles = useThemedStyles();
  const palette = usePalette();
  const color = isSelected ? 'onPrimary' : 'onSurface';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={option.accessibleName ?? option.label}
      onPress={onPress}
      style={[
        styles.tile,
        option.pictogram !== undefined && styles.pictogramTile,
        isSelected && styles.selected,
      ]}
    >
      {option.pictogram && (
        <Svg width={40} height={28} viewBox="0 0 40 28">
          <Path
            d={option.pictogram}
            fill="none"
            stroke={palette[color]}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
      <AppText variant="chip" color={color} centered maxFontSizeMultiplier={1.3}>
        {option.label}
      </AppText>
    </Touchable>
  );
}

const useThemedStyles = createStyleHook((palette) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs },
    tile: {
      flexGrow: 1,
      minHeight: touchTarget.primary,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingVertical: spacing.xs,
      paddingHorizontal: 2,
      borderRadius: radii.control,
      borderWidth: 1,
      borderColor: palette.outline,
      backgroundColor: palette.surface,
    },
    pictogramTile: { justifyContent: 'flex-start' },
    selected: { backgroundColor: palette.primary, borderColor: palette.primary },
  }),
);
