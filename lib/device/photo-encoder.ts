import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const PHOTO_LONG_SIDE_PX = 1600;
const THUMBNAIL_LONG_SIDE_PX = 360;
const JPEG_QUALITY = 0.8;

/**
 * Writes a photo and a thumbnail to temporary JPEG files. Re-encoding converts HEIC and drops the
 * EXIF data, GPS tags included.
 */
export async function encodePhoto(sourceUri: string) {
  const context = ImageManipulator.manipulate(sourceUri);
  const source = await context.renderAsync().finally(() => context.release());
  try {
    return {
      photoFileUri: await encodeJpeg(source, PHOTO_LONG_SIDE_PX),
      thumbnailFileUri: await encodeJpeg(source, THUMBNAIL_LONG_SIDE_PX),
    };
  } finally {
    source.release();
  }
}

async function encodeJpeg(source: ImageRef, maxLongSidePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(source);
  // resize() distorts when given both sides, and enlarges a smaller image.
  if (Math.max(source.width, source.height) > maxLongSidePx) {
    context.resize(
      source.width >= source.height ? { width: maxLongSidePx } : { height: maxLongSidePx },
    );
  }
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return uri;
}
