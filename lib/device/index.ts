import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/lib/services/types';

import { accelerometer } from './accelerometer';
import { haptics } from './haptics';
import { locale } from './locale';
import { location } from './location';
import { network } from './network';
import { photoFiles } from './photo-files';
import { photoPicker } from './photo-picker';
import { system } from './system';
import { windHintSource } from './wind-hint-source';

export function createDeviceServices(): Services {
  return {
    storage: AsyncStorage,
    photoPicker,
    photoFiles,
    location,
    accelerometer,
    network,
    windHintSource,
    haptics,
    system,
    locale,
    clock: { getNow: () => new Date() },
    createId: randomUUID,
  };
}
