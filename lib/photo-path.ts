export const PHOTO_DIRECTORY = 'photos';

/** Returns the path of a new photo, relative to the document directory. */
export function createPhotoUri(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

export function getThumbnailUri(photoUri: string): string {
  return photoUri.replace(/\.jpg$/, '-thumbnail.jpg');
}
