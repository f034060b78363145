import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { FormPhoto } from '../../domain/photos/formPhotos';
import { useAction } from '../../hooks/useAction';
import type { DraftFormScreen } from '../../hooks/useDefectDraft';
import { useServices } from '../../hooks/useServices';
import { importPhotos, type SkippedPhotoCounts } from '../../services/photos/photoImport';

type PhotoSource = 'camera' | 'library';

const NOTHING_SKIPPED = { unreadableCount: 0, excessCount: 0 };

export interface AddPhotosOptions {
  formScreen: DraftFormScreen;
  /** How many more photos the form accepts. */
  remainingCount: number;
  onAdd(photo: FormPhoto): void;
}

interface AddPhotosState {
  addPhotos(source: PhotoSource): void;
  isPending: boolean;
  error: unknown;
  skippedCounts: SkippedPhotoCounts;
}

/** Passes picked photos to `onAdd`. It runs as a task of `formScreen`, so Save is disabled meanwhile. */
export function useAddPhotos({
  formScreen,
  remainingCount,
  onAdd,
}: AddPhotosOptions): AddPhotosState {
  const services = useServices();
  const [error, setError] = useState<unknown>(null);
  const [skippedCounts, setSkippedCounts] = useState(NOTHING_SKIPPED);
  const { runTask, isPending } = useAction(setError);

  async function appendPhoto(photo: FormPhoto): Promise<void> {
    onAdd(photo);
    await formScreen.writeDraft();
  }

  async function pickAndImport(source: PhotoSource): Promise<void> {
    setError(null);
    setSkippedCounts(NOTHING_SKIPPED);
    Keyboard.dismiss();
    // Android can kill the app while the picker is open.
    await formScreen.writeDraft();
    const { photoPicker } = services;
    const paths = await (source === 'camera'
      ? photoPicker.capturePhoto()
      : photoPicker.pickPhotos(remainingCount));
    setSkippedCounts(await importPhotos(services, paths, remainingCount, appendPhoto));
  }

  function addPhotos(source: PhotoSource): void {
    void formScreen.runTask(() => runTask(() => pickAndImport(source)));
  }

  return { addPhotos, isPending, error, skippedCounts };
}
