import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { MAX_PHOTO_COUNT, type FormPhoto } from '../../domain/formPhotos';
import type { DefectForm } from '../../hooks/useDefectDraft';
import { useStores } from '../../hooks/useStores';
import { listIds } from '../../utils/collections';

interface FormPhotos {
  photos: FormPhoto[];
  openViewer(photoId: string): void;
  /** Reinserts the last removed photo. Null if there is none, or the photo limit is reached. */
  undoRemoval: (() => void) | null;
}

/** Connects the photos of `form` to the photo viewer. */
export function useFormPhotos(form: DefectForm): FormPhotos {
  const navigation = useNavigation();
  const { photoViewer } = useStores();
  const photos = useWatch({ control: form.control, name: 'photos' });
  const [removal, setRemoval] = useState<{
    photo: FormPhoto;
    index: number;
    maxCount: number;
  } | null>(null);

  useEffect(
    () =>
      photoViewer.subscribe(viewer => {
        const previousPhotos = form.getValues('photos');
        const index = previousPhotos.findIndex(({ id }) => !listIds(viewer.photos).includes(id));
        if (index !== -1) {
          // A merge can give a defect more than MAX_PHOTO_COUNT photos.
          setRemoval({
            photo: previousPhotos[index],
            index,
            maxCount: Math.max(MAX_PHOTO_COUNT, previousPhotos.length),
          });
        }
        form.setValue('photos', viewer.photos, { shouldDirty: true });
      }),
    [photoViewer, form],
  );

  function openViewer(photoId: string): void {
    photoViewer.setState({ photos });
    navigation.navigate('PhotoViewer', { photoId });
  }

  function insertPhoto(photo: FormPhoto, index: number): void {
    form.setValue('photos', [...photos.slice(0, index), photo, ...photos.slice(index)], {
      shouldDirty: true,
    });
    setRemoval(null);
  }

  const canUndo = removal !== null && photos.length < removal.maxCount;
  return {
    photos,
    openViewer,
    undoRemoval: canUndo ? () => insertPhoto(removal.photo, removal.index) : null,
  };
}
