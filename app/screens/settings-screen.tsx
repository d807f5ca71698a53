import Constants from 'expo-constants';

import { AppearanceOptions } from '@/components/settings/appearance-options';
import { DeleteAllButton } from '@/components/settings/delete-all-button';
import { SettingsGroup, SettingsRow } from '@/components/settings/settings-group';
import { SwitchIndicator } from '@/components/settings/switch-indicator';
import { AppText } from '@/components/ui/app-text';
import { ChoiceGroup, type ChoiceOption } from '@/components/ui/choice-group';
import { Icon } from '@/components/ui/icon';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { useUpdateAppState } from '@/lib/data/mutations';
import { useSetting, useUnits } from '@/lib/data/queries';
import { getBiasAngle } from '@/lib/slope';
import type { Units } from '@/lib/units';

import type { TabScreenProps } from '../routes';

const UNIT_OPTIONS: ChoiceOption<Units>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>) {
  const units = useUnits();
  const isWindHintEnabled = useSetting('windHintEnabled');
  const levelBias = useSetting('levelBias');
  const updateAppState = useUpdateAppState();

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenBody>
        <SettingsGroup title="Units">
          <ChoiceGroup
            label="Units"
            options={UNIT_OPTIONS}
            value={units}
            onChange={(value) => updateAppState({ units: value })}
          />
        </SettingsGroup>
        <SettingsGroup title="Appearance">
          <AppearanceOptions />
        </SettingsGroup>
        <SettingsGroup title="In the field">
          <Column>
            <SettingsRow
              role="switch"
              aria-checked={isWindHintEnabled}
              title="Overnight wind hint"
              detail="Shows the night’s wind on the layout. This version has no forecast service, so it reads as unavailable."
              trailing={<SwitchIndicator isOn={isWindHintEnabled} />}
              onPress={() => updateAppState({ windHintEnabled: !isWindHintEnabled })}
            />
            <SettingsRow
              title="Calibrate the level"
              detail={
                levelBias
                  ? `Correcting by ${getBiasAngle(levelBias).toFixed(1)}°`
                  : 'Removes the tilt of a camera bump'
              }
              trailing={<Icon name="chevron-right" size={24} color="onSurfaceMuted" />}
              onPress={() => navigation.navigate('LevelCalibration')}
            />
            {levelBias && (
              <SettingsRow
                title="Clear the calibration"
                onPress={() => updateAppState({ levelBias: null })}
              />
            )}
          </Column>
        </SettingsGroup>
        <SettingsGroup title="Privacy">
          <AppText color="onSurfaceVariant">
            Leeside has no account, collects nothing and sends nothing. Your sites are left out of
            cloud backups, so they go if you remove the app or lose the phone. An iPhone’s own
            backup may include the site photos, with their location tags removed.
          </AppText>
        </SettingsGroup>
        <DeleteAllButton />
        <AppText variant="small" color="onSurfaceMuted" centered>
          Leeside {Constants.expoConfig?.version}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}
