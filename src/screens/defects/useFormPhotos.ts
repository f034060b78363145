import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import {
  MAX_PHOTO_COUNT,
  restorePhoto,
  toggleReportPhoto,
  type FormPhoto,
  type PhotoEdits,
} from '../../domain/photos/formPhotos';
import type { DefectForm } from '../../hooks/useDefectDraft';
import { useStores } from '../../hooks/useStores';

interface Removal {
  photoId: string;
  /** The form's photos before the removal. */
  earlierPhotos: FormPhoto[];
}

export interface FormPhotoActions {
  appendPhoto(photo: FormPhoto): void;
  openViewer(photoId: string): void;
  removedCount: number;
  /** False if nothing was removed, or `photoCount` has reached the photo limit since. */
  canUndoRemoval(photoCount: number): boolean;
  /** Reinserts the last of the removed photos. */
  undoRemoval(): void;
}

export function useFormPhotos(form: DefectForm): FormPhotoActions {
  const navigation = useNavigation();
  const { photoViewer } = useStores();
  const [removals, setRemovals] = useState<Removal[]>([]);
  const lastToggledIdRef = useRef<string | null>(null);
  const lastRemoval = removals.at(-1);

  function changePhotos(getNextPhotos: (photos: FormPhoto[]) => FormPhoto[]): void {
    form.setValue('photos', getNextPhotos(form.getValues('photos')), { shouldDirty: true });
  }

  function editPhoto(photoId: string, edits: Partial<PhotoEdits>): void {
    changePhotos(photos =>
      photos.map(photo => (photo.id === photoId ? { ...photo, ...edits } : photo)),
    );
  }

  function toggleInReport(photoId: string): void {
    const status = form.getValues('status');
    changePhotos(photos => toggleReportPhoto(photos, status, photoId, lastToggledIdRef.current));
    lastToggledIdRef.current = photoId;
  }

  function removePhoto(photoId: string): void {
    const removal = { photoId, earlierPhotos: form.getValues('photos') };
    setRemovals(earlierRemovals => [...earlierRemovals, removal]);
    changePhotos(photos => photos.filter(({ id }) => id !== photoId));
  }

  function undoRemoval(): void {
    if (lastRemoval) {
      changePhotos(photos => restorePhoto(photos, lastRemoval.earlierPhotos, lastRemoval.photoId));
      setRemovals(removals.slice(0, -1));
    }
  }

  function canUndoRemoval(photoCount: number): boolean {
    // A merge can give a defect more than MAX_PHOTO_COUNT photos.
    return (
      lastRemoval !== undefined &&
      photoCount < Math.max(MAX_PHOTO_COUNT, lastRemoval.earlierPhotos.length)
    );
  }

  function openViewer(photoId: string): void {
    const editor = { control: form.control, editPhoto, toggleInReport, removePhoto };
    photoViewer.setState({ editor });
    navigation.navigate('PhotoViewer', { photoId });
  }

  return {
    appendPhoto: photo => changePhotos(photos => [...photos, photo]),
    openViewer,
    removedCount: removals.length,
    canUndoRemoval,
    undoRemoval,
  };
}
