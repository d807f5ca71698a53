import { G, Path } from 'react-native-svg';

import { usePalette } from '@/components/ui/theme';
import { getPolarPoint } from '@/lib/bearing';
import { TREE_RADIUS } from '@/lib/plan-geometry';
import type { WaterType } from '@/lib/site';

const CROWN_LOBE_COUNT = 10;

const CROWN_PATH = Array.from({ length: CROWN_LOBE_COUNT + 1 }, (_, index) => {
  const { x, y } = getPolarPoint((index * 360) / CROWN_LOBE_COUNT, TREE_RADIUS - 2.5);
  return `${index === 0 ? 'M' : 'A5.6 5.6 0 0 1 '}${x.toFixed(1)} ${y.toFixed(1)}`;
}).join('');
const BRANCHES_PATH = 'M0 0V-9M0 0L8 -5M0 0L8 4M0 0L2 9M0 0L-6 7M0 0L-9 0M0 0L-6 -7';

/** `index` varies the rotation, so that neighbouring trees differ. */
export function TreeShape({ index }: { index: number }) {
  const palette = usePalette();

  return (
    <G
      transform={`rotate(${index * 47})`}
      stroke={palette.treeStroke}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={CROWN_PATH} fill={palette.treeFill} strokeWidth={1.1} />
      <Path d={BRANCHES_PATH} strokeWidth={0.9} />
    </G>
  );
}

const POND = {
  outline: 'M-19 0C-20 -11 -8 -16 2 -14S21 -9 20 2S8 16 -3 14S-18 9 -19 0Z',
  detail: 'M-10 2q3 -3 6 0t6 0M10 0v-9M14 1l2 -7',
};

const WATER_PATHS: Record<WaterType, { outline: string; detail: string }> = {
  stream: {
    outline:
      'M-27 -10C-18 -18 -9 -13 -1 -8S14 0 25 -7Q30 -1 27 6C16 14 5 10 -4 4S-18 -4 -25 3Q-30 -3 -27 -10Z',
    detail: 'M-21 -6q6 -4 13 0M1 0q8 5 17 3m-4 -3l4 3l-4 3',
  },
  lake: {
    outline:
      'M-28 2C-29 -10 -19 -20 -7 -19S8 -14 16 -15S29 -6 28 4S17 21 4 20S-8 15 -16 16S-27 10 -28 2Z',
    detail: 'M-17 -5q3 -3 6 0t6 0t6 0M-3 7q3 -3 6 0t6 0t6 0',
  },
  pond: POND,
  none: { outline: POND.outline, detail: 'M-9 1q3 -3 6 0t6 0t6 0' },
};

export function WaterShape({ waterType }: { waterType: WaterType }) {
  const palette = usePalette();
  const { outline, detail } = WATER_PATHS[waterType];

  return (
    <G stroke={palette.windStroke} strokeLinecap="round" strokeLinejoin="round">
      <Path d={outline} fill={palette.waterFill} strokeOpacity={0.7} />
      <Path d={detail} fill="none" strokeWidth={1.1} />
    </G>
  );
}
