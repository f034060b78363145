import { useWatch } from 'react-hook-form';
import type { FormPhoto, PhotoEdits } from '../../domain/photos/formPhotos';
import { useStores } from '../../hooks/useStores';
import type { PhotoEditor } from '../../store/photoViewerStore';

interface EditablePhotos extends PhotoEditor {
  photos: FormPhoto[];
  editPhoto(photoId: string, edits: Partial<PhotoEdits>): void;
}

/** Returns the photos of the defect form that opened the viewer. The form owns them. */
export function usePhotoEditor(): EditablePhotos {
  const { editor } = useStores().photoViewer.getState();
  if (!editor) {
    throw new Error('Photo screen was not opened from a form: photoViewer.editor=null');
  }
  const photos = useWatch({ control: editor.control, name: 'photos' });
  return {
    ...editor,
    photos,
    editPhoto: (photoId, edits) =>
      editor.setPhotos(
        photos.map(photo => (photo.id === photoId ? { ...photo, ...edits } : photo)),
      ),
  };
}
