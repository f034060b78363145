import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { MAX_PHOTO_COUNT, type FormPhoto } from '../../domain/photos/formPhotos';
import type { DefectForm } from '../../hooks/useDefectDraft';
import { useStores } from '../../hooks/useStores';

interface FormPhotos {
  photos: FormPhoto[];
  openViewer(photoId: string): void;
  /** Reinserts the last removed photo. Null if there is none, or the photo limit is reached. */
  undoRemoval: (() => void) | null;
}

interface Removal {
  photo: FormPhoto;
  index: number;
  maxCount: number;
}

export function useFormPhotos(form: DefectForm): FormPhotos {
  const navigation = useNavigation();
  const { photoViewer } = useStores();
  const photos = useWatch({ control: form.control, name: 'photos' });
  const [removal, setRemoval] = useState<Removal | null>(null);

  function setPhotos(nextPhotos: FormPhoto[]): void {
    form.setValue('photos', nextPhotos, { shouldDirty: true });
  }

  function removePhoto(index: number): void {
    const currentPhotos = form.getValues('photos');
    // A merge can give a defect more than MAX_PHOTO_COUNT photos.
    const maxCount = Math.max(MAX_PHOTO_COUNT, currentPhotos.length);
    setRemoval({ photo: currentPhotos[index], index, maxCount });
    setPhotos(currentPhotos.filter((_photo, photoIndex) => photoIndex !== index));
  }

  function openViewer(photoId: string): void {
    photoViewer.setState({ editor: { control: form.control, setPhotos, removePhoto } });
    navigation.navigate('PhotoViewer', { photoId });
  }

  function insertPhoto({ photo, index }: Removal): void {
    setPhotos([...photos.slice(0, index), photo, ...photos.slice(index)]);
    setRemoval(null);
  }

  const canUndo = removal !== null && photos.length < removal.maxCount;
  return { photos, openViewer, undoRemoval: canUndo ? () => insertPhoto(removal) : null };
}
