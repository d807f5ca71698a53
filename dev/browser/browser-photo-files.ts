import { encodePhoto } from '@/lib/device/photo-encoder';
import { getThumbnailUri } from '@/lib/photo-path';
import type { PhotoFiles } from '@/lib/services/types';
import { clear, del, entries, set } from 'idb-keyval';

import { getSamplePhotoUrl } from '../sample-data/sample-photos';

/** An empty image, which fails to load as a missing file does. */
const MISSING_FILE_URI = 'data:image/jpeg;base64,';

/** Encodes photos as the phone does, and keeps them in IndexedDB. */
export async function createBrowserPhotoFiles(): Promise<PhotoFiles> {
  const storedFiles = await entries<string, Blob>();
  const objectUrls = new Map(
    storedFiles.map(([fileUri, blob]) => [fileUri, URL.createObjectURL(blob)]),
  );

  const storeFile = async (temporaryUri: string, fileUri: string) => {
    const blob = await (await fetch(temporaryUri)).blob();
    await set(fileUri, blob);
    objectUrls.set(fileUri, URL.createObjectURL(blob));
  };

  return {
    async savePhoto(sourceUri, photoUri) {
      const { photoFileUri, thumbnailFileUri } = await encodePhoto(sourceUri);
      await storeFile(photoFileUri, photoUri);
      await storeFile(thumbnailFileUri, getThumbnailUri(photoUri));
    },
    async deletePhoto(photoUri) {
      for (const fileUri of [photoUri, getThumbnailUri(photoUri)]) {
        objectUrls.delete(fileUri);
        await del(fileUri);
      }
    },
    async deleteAllPhotos() {
      objectUrls.clear();
      await clear();
    },
    getAbsoluteUri: (fileUri) =>
      objectUrls.get(fileUri) ?? getSamplePhotoUrl(fileUri) ?? MISSING_FILE_URI,
  };
}
