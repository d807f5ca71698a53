import { getLocales } from 'expo-localization';

import type { Services } from '@/lib/services/types';

export const locale: Services['locale'] = {
  getUnits: () => (getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric'),
};
