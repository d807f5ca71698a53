import { Circle, Path } from 'react-native-svg';

import { CenteredSvg } from '@/components/ui/centered-svg';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { usePalette, useThemeName } from '@/components/ui/theme';
import { palettes, type Palette } from '@/constants/theme';
import type { AppState } from '@/lib/app-state';
import { useUpdateAppState } from '@/lib/data/mutations';
import { useAppearance, useSetting } from '@/lib/data/queries';

import { SettingsRow } from './settings-group';

type Option = { value: AppState['appearance'] | 'red'; title: string; detail?: string };

const OPTIONS: Option[] = [
  { value: 'system', title: 'System', detail: 'Follows the phone' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
  { value: 'red', title: 'Red light', detail: 'Keeps your night vision' },
];

export function AppearanceOptions() {
  const appearance = useSetting('appearance');
  const selectedValue = useAppearance();
  const updateAppState = useUpdateAppState();

  return (
    <Column role="radiogroup" aria-label="Appearance">
      {OPTIONS.map(({ value, title, detail }) => (
        <SettingsRow
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          title={title}
          detail={detail}
          leading={<Swatch value={value} />}
          trailing={value === selectedValue && <Icon name="check" size={24} color="primary" />}
          onPress={() =>
            updateAppState({
              appearance: value === 'red' ? appearance : value,
              redLightEnabled: value === 'red',
            })
          }
        />
      ))}
    </Column>
  );
}

function Swatch({ value }: { value: Option['value'] }) {
  const { outline } = usePalette();
  const isRedTheme = useThemeName() === 'red';
  // Under the red light, the other themes are shown in red too.
  const light: Pick<Palette, 'background' | 'tentFill'> = isRedTheme
    ? { background: palettes.red.tentFill, tentFill: palettes.red.background }
    : palettes.light;
  const dark = isRedTheme
    ? { background: palettes.red.divider, tentFill: palettes.red.tentFill }
    : palettes.dark;
  const [left, right] = (
    {
      system: [light, dark],
      light: [light, light],
      dark: [dark, dark],
      red: [palettes.red, palettes.red],
    } as const
  )[value];

  return (
    <CenteredSvg size={38}>
      <Circle r={18} fill={left.background} />
      <Path d="M0 -18A18 18 0 0 1 0 18Z" fill={right.background} />
      <Path d="M0 -9L-10 7H-3L0 0Z" fill={left.tentFill} />
      <Path d="M0 -9L10 7H3L0 0Z" fill={right.tentFill} />
      <Circle r={18} fill="none" stroke={outline} />
    </CenteredSvg>
  );
}
