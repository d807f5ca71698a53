import Svg, { Circle, Rect } from 'react-native-svg';

import { usePalette } from '@/components/ui/theme';

/** Drawn here because the system switch keeps a white thumb in the red theme. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const palette = usePalette();

  return (
    <Svg width={52} height={32}>
      <Rect
        x={1}
        y={1}
        width={50}
        height={30}
        rx={15}
        fill={isOn ? palette.primary : palette.surfaceVariant}
        stroke={isOn ? palette.primary : palette.outline}
        strokeWidth={1.5}
      />
      <Circle
        cx={isOn ? 36 : 16}
        cy={16}
        r={isOn ? 12 : 9}
        fill={isOn ? palette.onPrimary : palette.outline}
      />
    </Svg>
  );
}
