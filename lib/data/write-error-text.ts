import { StorageError } from './collection-storage';

/** Tells the user why a write failed and what to do about it. */
export function describeWriteError(error: Error): string {
  return error instanceof StorageError && error.reason === 'tooLarge'
    ? 'The notebook is full. Delete some old sites or shorten their notes, then try again.'
    : 'The phone may be out of space. Free some, then try again.';
}
