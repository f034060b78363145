import type { Control } from 'react-hook-form';
import { createStore, type StoreApi } from 'zustand';
import type { DefectFormValues } from '../domain/defects/defectForm';
import type { PhotoEdits } from '../domain/photos/formPhotos';

/** The defect form's own functions, which a route parameter cannot carry to the viewer. */
export interface PhotoEditor {
  control: Control<DefectFormValues>;
  editPhoto(photoId: string, edits: Partial<PhotoEdits>): void;
  toggleInReport(photoId: string): void;
  removePhoto(photoId: string): void;
}

export type PhotoViewerStore = StoreApi<{ editor: PhotoEditor | null }>;

export function createPhotoViewerStore(): PhotoViewerStore {
  return createStore<{ editor: PhotoEditor | null }>(() => ({ editor: null }));
}
