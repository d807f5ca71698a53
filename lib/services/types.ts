import type { Position } from '@/lib/position';
import type { Gravity } from '@/lib/slope';
import type { Units } from '@/lib/units';
import type { WindHour } from '@/lib/wind-hint';

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
};

/** Each method resolves to a temporary file URI, or to null when there is no photo. */
export type PhotoPicker = {
  /** Rejects when the camera is denied or cannot start. */
  takePhoto(): Promise<string | null>;
  choosePhoto(): Promise<string | null>;
  /** Returns the photo of a picker that was open when Android destroyed the activity. */
  getPendingPhoto(): Promise<string | null>;
};

/** Every `photoUri` is relative to the document directory. */
export type PhotoFiles = {
  /** Stores `sourceUri` as a JPEG at `photoUri`, with a thumbnail. A failure leaves no file. */
  savePhoto(sourceUri: string, photoUri: string): Promise<void>;
  /** Deletes the photo and its thumbnail. A missing file is not an error. */
  deletePhoto(photoUri: string): Promise<void>;
  deleteAllPhotos(): Promise<void>;
  getAbsoluteUri(photoUri: string): string;
};

export type SensorFailure = 'denied' | 'disabled' | 'unavailable';

/** Starts a sensor and resolves to the function that stops it. Never prompts for permission. */
export type SensorWatcher<Reading> = (
  onReading: (reading: Reading) => void,
  onFailure: (failure: SensorFailure) => void,
) => Promise<() => void>;

export type PositionFix = Position & { accuracyM: number | null; timeMs: number };

export type HeadingReading = {
  headingDeg: number;
  reference: 'true' | 'magnetic';
  hasLowAccuracy: boolean;
};

export type LocationService = {
  hasPermission(): Promise<boolean>;
  /** Prompts when the system still allows it. The compass needs this permission too. */
  requestPermission(): Promise<void>;
  watchPosition: SensorWatcher<PositionFix>;
  watchHeading: SensorWatcher<HeadingReading>;
};

export type WindHintSource = {
  fetchHours(lat: number, lon: number, signal: AbortSignal): Promise<WindHour[]>;
};

export type Haptics = { playTick(): void; playSuccess(): void };

export type SystemService = {
  openSettings(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Sets the scheme of native UI such as the keyboard; null follows the system setting. */
  setColorScheme(colorScheme: 'light' | 'dark' | null): void;
};

export type Services = {
  storage: KeyValueStorage;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  location: LocationService;
  accelerometer: { watchGravity: SensorWatcher<Gravity> };
  network: { isOnline(): Promise<boolean> };
  windHintSource: WindHintSource;
  haptics: Haptics;
  system: SystemService;
  locale: { getUnits(): Units };
  clock: { getNow(): Date };
  createId(): string;
};
