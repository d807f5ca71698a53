import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '@/lib/services/types';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'] };

function getAssetUri(result: ImagePicker.ImagePickerResult): string | null {
  return result.assets?.[0]?.uri ?? null;
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    // iOS does not prompt on launch, so the permission is requested first.
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) throw new Error(`Camera permission status is ${permission.status}`);
    return getAssetUri(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  // The system photo picker needs no permission on either platform.
  async choosePhoto() {
    return getAssetUri(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  },

  async getPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? getAssetUri(result) : null;
  },
};
