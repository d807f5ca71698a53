import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/constants/theme';
import type { DoorStatus } from '@/lib/door-hint';

export const DOOR_STATUS_STYLES: Record<DoorStatus, { tone: Tone; icon: IconName; label: string }> =
  {
    good: { tone: 'success', icon: 'check-circle-outline', label: 'Good' },
    crosswind: { tone: 'warning', icon: 'swap-horizontal', label: 'Across' },
    warning: { tone: 'error', icon: 'alert-outline', label: 'Into door' },
    noWind: { tone: 'neutral', icon: 'weather-windy', label: 'Calm' },
  };
