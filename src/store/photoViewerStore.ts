import type { Control } from 'react-hook-form';
import { createStore, type StoreApi } from 'zustand';
import type { DefectFormValues } from '../domain/defects/defectForm';
import type { FormPhoto } from '../domain/photos/formPhotos';

/** The defect form's own functions, which a route parameter cannot carry to the viewer. */
export interface PhotoEditor {
  control: Control<DefectFormValues>;
  setPhotos(photos: FormPhoto[]): void;
  removePhoto(index: number): void;
}

export type PhotoViewerStore = StoreApi<{ editor: PhotoEditor | null }>;

export function createPhotoViewerStore(): PhotoViewerStore {
  return createStore<{ editor: PhotoEditor | null }>(() => ({ editor: null }));
}
