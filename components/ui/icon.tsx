import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorToken } from '@/constants/theme';

import { usePalette } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorToken };

export function Icon({ name, size = 20, color = 'onSurface' }: Props) {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
