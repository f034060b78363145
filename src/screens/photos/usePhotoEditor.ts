import { useWatch, type Control } from 'react-hook-form';
import type { DefectFormValues } from '../../domain/defects/defectForm';
import { selectReportPhotos, type FormPhoto } from '../../domain/photos/formPhotos';
import { useStores } from '../../hooks/useStores';
import type { PhotoEditor } from '../../store/photoViewerStore';

export interface WatchedPhotos {
  photos: FormPhoto[];
  /** The photos that a report prints. */
  reportPhotos: FormPhoto[];
}

export function useWatchedPhotos(control: Control<DefectFormValues>): WatchedPhotos {
  const [photos, status] = useWatch({ control, name: ['photos', 'status'] });
  return { photos, reportPhotos: selectReportPhotos(photos, status) };
}

/** Returns the photos of the defect form that opened the viewer. The form owns them. */
export function usePhotoEditor(): PhotoEditor & WatchedPhotos {
  const { editor } = useStores().photoViewer.getState();
  if (!editor) {
    throw new Error('Photo screen was not opened from a form: photoViewer.editor=null');
  }
  return { ...editor, ...useWatchedPhotos(editor.control) };
}
