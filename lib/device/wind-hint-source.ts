import type { WindHintSource } from '@/lib/services/types';

/** Leeside calls no weather provider, so every request ends in "Forecast unavailable". */
export const windHintSource: WindHintSource = {
  fetchHours: () => Promise.reject(new Error('Forecast unavailable')),
};
