import { useState } from 'react';
import { Keyboard } from 'react-native';
import { MAX_PHOTO_COUNT, type FormPhoto } from '../../domain/photos/formPhotos';
import { useAction } from '../../hooks/useAction';
import type { DefectForm } from '../../hooks/useDefectDraft';
import type { FormScreen } from '../../hooks/useFormScreen';
import { useServices } from '../../hooks/useServices';
import { importPhotos, type SkippedPhotoCounts } from '../../services/photos/photoImport';

type PhotoSource = 'camera' | 'library';

const NOTHING_SKIPPED = { unreadableCount: 0, excessCount: 0 };

export interface AddPhotosOptions {
  form: DefectForm;
  formScreen: FormScreen;
  writeDraft(): Promise<void>;
}

interface AddPhotosState {
  addPhotos(source: PhotoSource): void;
  isPending: boolean;
  error: unknown;
  skippedCounts: SkippedPhotoCounts;
}

/** Adds picked photos to `form`. It runs as a task of the form, so Save is disabled meanwhile. */
export function useAddPhotos({ form, formScreen, writeDraft }: AddPhotosOptions): AddPhotosState {
  const services = useServices();
  const [error, setError] = useState<unknown>(null);
  const [skippedCounts, setSkippedCounts] = useState(NOTHING_SKIPPED);
  const { runTask, isPending } = useAction(setError);

  async function appendPhoto(photo: FormPhoto): Promise<void> {
    form.setValue('photos', [...form.getValues('photos'), photo], { shouldDirty: true });
    await writeDraft();
  }

  async function pickAndImport(source: PhotoSource): Promise<void> {
    setError(null);
    setSkippedCounts(NOTHING_SKIPPED);
    Keyboard.dismiss();
    // Android can kill the app while the picker is open.
    await writeDraft();
    const { photoPicker } = services;
    const remainingPhotoCount = MAX_PHOTO_COUNT - form.getValues('photos').length;
    const paths = await (source === 'camera'
      ? photoPicker.capturePhoto()
      : photoPicker.pickPhotos(remainingPhotoCount));
    setSkippedCounts(await importPhotos(services, paths, remainingPhotoCount, appendPhoto));
  }

  function addPhotos(source: PhotoSource): void {
    void formScreen.runTask(() => runTask(() => pickAndImport(source)));
  }

  return { addPhotos, isPending, error, skippedCounts };
}
