import { createDeviceServices } from '@/lib/device';
import type { Services } from '@/lib/services/types';

import { createBrowserPhotoFiles } from './browser-photo-files';
import { createBrowserStorage } from './browser-storage';
import { SCENARIOS } from './scenarios';
import { createSensorSimulator, type SensorSimulator } from '../fakes/sensor-simulator';
import { createFakeWindHintSource } from '../fakes/wind-hint-sources';

export type BrowserEnvironment = {
  services: Services;
  simulator: SensorSimulator;
  scenarioName: string;
};

/** Builds the services of the scenario that the page's URL names. */
export async function createBrowserEnvironment(): Promise<BrowserEnvironment> {
  const query = new URLSearchParams(window.location.search);
  const scenarioName = query.get('scenario') ?? 'empty';
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${scenarioName}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }

  // These device services have a browser implementation of their own.
  const { photoPicker, locale, clock, createId } = createDeviceServices();
  const simulator = createSensorSimulator(clock, scenario.sensors);
  const namespace = [scenarioName, query.get('sites'), query.get('seed')].filter(Boolean).join('-');

  const services: Services = {
    storage: createBrowserStorage(
      namespace,
      () => scenario.createEntries?.(clock.getNow(), query) ?? {},
    ),
    photoPicker: { ...photoPicker, getPendingPhoto: async () => null },
    photoFiles: await createBrowserPhotoFiles(),
    location: simulator.location,
    accelerometer: simulator.accelerometer,
    network: { isOnline: async () => navigator.onLine },
    windHintSource: createFakeWindHintSource(clock),
    haptics: { playTick() {}, playSuccess() {} },
    system: {
      openSettings: () => simulator.updateState({ permission: 'granted' }),
      keepScreenAwake: () => () => {},
      setColorScheme(colorScheme) {
        document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
      },
    },
    locale,
    clock,
    createId,
  };
  return {
    services: { ...services, ...scenario.overrideServices?.(services) },
    simulator,
    scenarioName,
  };
}
