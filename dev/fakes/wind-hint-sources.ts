import type { Services, WindHintSource } from '@/lib/services/types';

const HOUR_MS = 3_600_000;

/** Returns 24 hours in which a westerly wind veers to the east during the night. */
export function createFakeWindHintSource(clock: Services['clock']): WindHintSource {
  return {
    async fetchHours() {
      const startMs = Math.floor(clock.getNow().getTime() / HOUR_MS) * HOUR_MS;
      return Array.from({ length: 24 }, (_, index) => {
        const time = new Date(startMs + index * HOUR_MS);
        const hoursSinceEvening = Math.max(0, ((time.getHours() + 12) % 24) - 8);
        return {
          time: time.toISOString(),
          windFromDeg: (250 + Math.min(hoursSinceEvening, 8) * 30) % 360,
          speedMs: 4.2 + (time.getHours() % 4) * 0.7,
        };
      });
    },
  };
}

/** Never settles, and ignores its signal. */
export const hangingWindHintSource: WindHintSource = { fetchHours: () => new Promise(() => {}) };

export const throwingWindHintSource: WindHintSource = {
  fetchHours() {
    throw new Error('Simulated fetchHours failure');
  },
};
