import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { CenteredSvg } from '@/components/ui/centered-svg';
import { HorizontalList } from '@/components/ui/horizontal-list';
import { usePalette } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing, tones } from '@/constants/theme';
import { getCompassPoint } from '@/lib/bearing';
import { useUnits } from '@/lib/data/queries';
import { formatHour } from '@/lib/date-text';
import { formatSpeed } from '@/lib/units';
import { getHourDoorStatus, type WindHour } from '@/lib/wind-hint';

import { DOOR_STATUS_STYLES } from './door-status-style';

type Props = {
  hours: WindHour[];
  doorBearingDeg: number;
  selectedHour: WindHour | null;
  onSelectHour: (hour: WindHour | null) => void;
};

export function WindHourList({ hours, doorBearingDeg, selectedHour, onSelectHour }: Props) {
  const palette = usePalette();
  const units = useUnits();

  return (
    <HorizontalList>
      {hours.map((hour) => {
        const isSelected = hour.time === selectedHour?.time;
        const { tone, label } = DOOR_STATUS_STYLES[getHourDoorStatus(hour, doorBearingDeg)];
        const point = getCompassPoint(hour.windFromDeg);
        const time = formatHour(new Date(hour.time));
        const speed = formatSpeed(hour.speedMs, units);
        const color = isSelected ? 'onPrimary' : 'onSurface';

        return (
          <Touchable
            key={hour.time}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`Preview ${time}: from the ${point.name}, ${speed}, ${label}`}
            onPress={() => onSelectHour(isSelected ? null : hour)}
            style={[
              styles.hour,
              { backgroundColor: palette[isSelected ? 'primary' : tones[tone].container] },
            ]}
          >
            <AppText variant="chip" color={color}>
              {time}
            </AppText>
            <CenteredSvg size={26}>
              <Path
                d="M0 -10V10M-5 4L0 10L5 4"
                transform={`rotate(${hour.windFromDeg})`}
                fill="none"
                stroke={palette[isSelected ? 'onPrimary' : 'windStroke']}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </CenteredSvg>
            <AppText variant="caption" color={color}>
              {point.abbreviation} {speed}
            </AppText>
            <AppText variant="caption" color={isSelected ? 'onPrimary' : tones[tone].foreground}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  hour: {
    minWidth: 84,
    alignItems: 'center',
    gap: 2,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
});
