import type { SensorProblem } from '@/lib/hooks/use-sensor';

type SensorMessage = { title: string; detail: string };
export type SensorMessages = Record<SensorProblem, SensorMessage>;

export const POSITION_MESSAGES: SensorMessages = {
  denied: {
    title: 'Location is not allowed',
    detail: 'Allow it in the phone’s settings to use a position.',
  },
  disabled: {
    title: 'Location is switched off',
    detail: 'Switch it on in the phone’s settings, then try again.',
  },
  unavailable: { title: 'Position unavailable', detail: 'This phone could not start its GPS.' },
  timeout: {
    title: 'No position after 30 seconds',
    detail: 'Step out under open sky and try again.',
  },
};

const NO_COMPASS = { title: 'No compass', detail: 'This phone does not report a direction.' };

export const COMPASS_MESSAGES: SensorMessages = {
  denied: {
    title: 'The compass needs location access',
    detail: 'Allow it in the phone’s settings.',
  },
  disabled: NO_COMPASS,
  unavailable: NO_COMPASS,
  timeout: {
    title: 'No compass reading',
    detail: 'Turn the phone a little. If nothing comes, it may have no compass.',
  },
};

const NO_TILT_SENSOR = { title: 'No tilt sensor', detail: 'This phone cannot measure slope.' };

export const TILT_MESSAGES: SensorMessages = {
  denied: NO_TILT_SENSOR,
  disabled: NO_TILT_SENSOR,
  unavailable: NO_TILT_SENSOR,
  timeout: { title: 'No tilt reading', detail: 'The phone’s sensor is not answering.' },
};
