import { useEffect, useEffectEvent, useState } from 'react';

import { useImportPhoto } from '@/lib/data/mutations';
import { useServices } from '@/lib/services/context';

type PhotoCaptureStatus =
  'idle' | 'picking' | 'saving' | 'cameraUnavailable' | 'libraryUnavailable' | 'saveFailed';

type Options = {
  /** Also collects the result of a picker that was open when Android destroyed the app. */
  isRestored: boolean;
  saveDraft: () => Promise<void>;
  onPhoto: (photoUri: string) => void;
};

export type PhotoCapture = ReturnType<typeof usePhotoCapture>;

export function usePhotoCapture({ isRestored, saveDraft, onPhoto }: Options) {
  const { photoPicker } = useServices();
  const importPhoto = useImportPhoto();
  const [status, setStatus] = useState<PhotoCaptureStatus>('idle');

  const storePhoto = async (sourceUri: string | null) => {
    if (sourceUri === null) return setStatus('idle');
    setStatus('saving');
    try {
      onPhoto(await importPhoto(sourceUri));
    } catch {
      return setStatus('saveFailed');
    }
    setStatus('idle');
    await saveDraft();
  };

  const openPicker = async (
    pickPhoto: () => Promise<string | null>,
    failureStatus: PhotoCaptureStatus,
  ) => {
    setStatus('picking');
    // Android may kill the app while the picker is open.
    await saveDraft();
    await pickPhoto().then(storePhoto, () => setStatus(failureStatus));
  };

  const collectPendingPhoto = useEffectEvent(() =>
    photoPicker.getPendingPhoto().then(storePhoto, () => setStatus('saveFailed')),
  );
  useEffect(() => {
    if (isRestored) void collectPendingPhoto();
  }, [isRestored]);

  return {
    status,
    // iOS closes the picker before its photo has loaded, so the form is visible while picking.
    isBusy: status === 'picking' || status === 'saving',
    takePhoto: () => void openPicker(photoPicker.takePhoto, 'cameraUnavailable'),
    choosePhoto: () => void openPicker(photoPicker.choosePhoto, 'libraryUnavailable'),
  };
}
