import { collections } from '@/lib/data/collections';
import type { Services } from '@/lib/services/types';

import type { SimulatorState } from '../fakes/sensor-simulator';
import { hangingWindHintSource, throwingWindHintSource } from '../fakes/wind-hint-sources';
import { generateNotebook } from '../sample-data/generated-notebook';
import { serializeNotebook } from '../sample-data/records';
import { createLongTextNotebook, createSampleNotebook } from '../sample-data/sample-notebook';

type Scenario = {
  /** The storage entries of the first visit. */
  createEntries?: (now: Date, query: URLSearchParams) => Record<string, string>;
  sensors?: Partial<SimulatorState>;
  overrideServices?: (services: Services) => Partial<Services>;
};

const createSampleEntries = (now: Date) => serializeNotebook(createSampleNotebook(now));

function createForecastEntries(now: Date) {
  const notebook = createSampleNotebook(now);
  const appState = notebook.appState.map((state) => ({ ...state, windHintEnabled: true }));
  return serializeNotebook({ ...notebook, appState });
}

function createFailure(message: string) {
  return () => Promise.reject(new Error(message));
}

function createSensorScenario(sensors: Partial<SimulatorState>): Scenario {
  return { createEntries: createSampleEntries, sensors };
}

export const SCENARIOS: Record<string, Scenario> = {
  empty: {},
  sample: { createEntries: createSampleEntries },
  'long-text': { createEntries: (now) => serializeNotebook(createLongTextNotebook(now)) },
  large: {
    createEntries: (now, query) =>
      serializeNotebook(
        generateNotebook(now, Number(query.get('sites') ?? 1000), Number(query.get('seed') ?? 1)),
      ),
  },
  'camera-denied': {
    overrideServices: ({ photoPicker }) => ({
      photoPicker: { ...photoPicker, takePhoto: createFailure('Simulated camera denial') },
    }),
  },
  'location-denied': createSensorScenario({ permission: 'denied' }),
  'location-off': createSensorScenario({ isLocationEnabled: false }),
  'no-sensors': createSensorScenario({ gps: 'missing', compass: 'missing', tiltSensor: 'missing' }),
  'silent-sensors': createSensorScenario({
    gps: 'silent',
    compass: 'silent',
    tiltSensor: 'silent',
  }),
  'poor-compass': createSensorScenario({ hasTrueNorth: false, hasLowCompassAccuracy: true }),
  forecast: { createEntries: createForecastEntries },
  'forecast-error': {
    createEntries: createForecastEntries,
    overrideServices: () => ({ windHintSource: throwingWindHintSource }),
  },
  'forecast-timeout': {
    createEntries: createForecastEntries,
    overrideServices: () => ({ windHintSource: hangingWindHintSource }),
  },
  offline: {
    createEntries: createForecastEntries,
    overrideServices: () => ({ network: { isOnline: async () => false } }),
  },
  'disk-full': {
    createEntries: createSampleEntries,
    overrideServices: ({ storage, photoFiles }) => ({
      storage: { ...storage, setItem: createFailure('Simulated full disk in setItem') },
      photoFiles: { ...photoFiles, savePhoto: createFailure('Simulated full disk in savePhoto') },
    }),
  },
  'storage-error': {
    overrideServices: ({ storage }) => ({
      storage: { ...storage, getItem: createFailure('Simulated getItem failure') },
    }),
  },
  corrupt: { createEntries: () => ({ [collections.sites.key]: '{"version":1,"data":[{"id":"' }) },
  'bad-record': {
    createEntries: (now) => ({
      ...createSampleEntries(now),
      [collections.windHints.key]: '{"version":1,"data":[{"siteId":7}]}',
    }),
  },
  'newer-version': {
    createEntries: () => ({ [collections.sites.key]: '{"version":2,"data":[]}' }),
  },
  'render-error': {
    overrideServices: () => ({
      locale: {
        getUnits() {
          throw new Error('Simulated getUnits failure');
        },
      },
    }),
  },
};
