/** The number of drawn landscapes in dev/public/sample-photos. */
const SAMPLE_PHOTO_COUNT = 4;

/** Returns the stored URI of a sample site's photo. */
export function createSamplePhotoUri(siteIndex: number): string {
  return `photos/sample-${siteIndex}.jpg`;
}

/** Returns the served URL of a sample photo or thumbnail, or null for any other `fileUri`. */
export function getSamplePhotoUrl(fileUri: string): string | null {
  const [, siteIndex, suffix] = /^photos\/sample-(\d+)(.*)$/.exec(fileUri) ?? [];
  return siteIndex ? `/sample-photos/${Number(siteIndex) % SAMPLE_PHOTO_COUNT}${suffix}` : null;
}
