import { Directory, File, Paths } from 'expo-file-system';

import { getThumbnailUri, PHOTO_DIRECTORY } from '@/lib/photo-path';
import type { PhotoFiles } from '@/lib/services/types';

import { encodePhoto } from './photo-encoder';

function getDocumentFile(relativeUri: string): File {
  return new File(Paths.document, relativeUri);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function deletePhoto(photoUri: string): Promise<void> {
  deleteIfExists(getDocumentFile(photoUri));
  deleteIfExists(getDocumentFile(getThumbnailUri(photoUri)));
}

export const photoFiles: PhotoFiles = {
  async savePhoto(sourceUri, photoUri) {
    try {
      const { photoFileUri, thumbnailFileUri } = await encodePhoto(sourceUri);
      new Directory(Paths.document, PHOTO_DIRECTORY).create({
        intermediates: true,
        idempotent: true,
      });
      await new File(photoFileUri).move(getDocumentFile(photoUri));
      await new File(thumbnailFileUri).move(getDocumentFile(getThumbnailUri(photoUri)));
    } catch (error) {
      await deletePhoto(photoUri);
      throw error;
    } finally {
      // The picker's copy in the cache can still hold GPS tags.
      if (sourceUri.startsWith(Paths.cache.uri)) deleteIfExists(new File(sourceUri));
    }
  },

  deletePhoto,

  async deleteAllPhotos() {
    deleteIfExists(new Directory(Paths.document, PHOTO_DIRECTORY));
  },

  getAbsoluteUri: (photoUri) => getDocumentFile(photoUri).uri,
};
