import { createSensorSimulator } from '@/dev/fakes/sensor-simulator';
import { createFakeWindHintSource } from '@/dev/fakes/wind-hint-sources';
import { serializeNotebook } from '@/dev/sample-data/records';
import { collections } from '@/lib/data/collections';

/**
 * A fake phone: its stored values, photo files and sensors outlive any app that runs on it.
 * `notebook` holds the records that are already stored.
 */
export function createFakeDevice({ notebook = {}, sensors = {} } = {}) {
  const values = new Map(Object.entries(serializeNotebook(notebook)));
  const photos = new Set((notebook.sites ?? []).map((site) => site.photoUri).filter(Boolean));
  const clock = { getNow: () => new Date() };
  const simulator = createSensorSimulator(clock, sensors);
  const wakeLocks = new Set();
  let idCount = 0;

  const services = {
    storage: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void values.set(key, value),
      removeItem: async (key) => void values.delete(key),
      getAllKeys: async () => [...values.keys()],
    },
    photoPicker: {
      takePhoto: async () => 'file:///cache/camera.heic',
      choosePhoto: async () => 'file:///cache/library.heic',
      getPendingPhoto: async () => null,
    },
    photoFiles: {
      savePhoto: async (_sourceUri, photoUri) => void photos.add(photoUri),
      deletePhoto: async (photoUri) => void photos.delete(photoUri),
      deleteAllPhotos: async () => photos.clear(),
      getAbsoluteUri: (photoUri) => `file:///documents/${photoUri}`,
    },
    location: simulator.location,
    accelerometer: simulator.accelerometer,
    network: { isOnline: async () => true },
    windHintSource: createFakeWindHintSource(clock),
    haptics: { playTick: jest.fn(), playSuccess: jest.fn() },
    system: {
      openSettings: jest.fn(),
      setColorScheme: jest.fn(),
      keepScreenAwake() {
        const lock = {};
        wakeLocks.add(lock);
        return () => wakeLocks.delete(lock);
      },
    },
    locale: { getUnits: () => 'metric' },
    clock,
    createId: () => `id-${(idCount += 1)}`,
  };

  return {
    services,
    values,
    photos,
    simulator,
    wakeLocks,
    getRecords: (name) => JSON.parse(values.get(collections[name].key) ?? '{"data":[]}').data,
    /** Makes every storage write fail until the returned function is called. */
    fillDisk() {
      const spy = jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
      return () => spy.mockRestore();
    },
  };
}
