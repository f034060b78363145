import { createStore, type StoreApi } from 'zustand';
import { toggleReportPhoto, type FormPhoto, type PhotoEdits } from '../domain/formPhotos';

/** The defect form sets `photos` before it opens the viewer, and subscribes to every change. */
export interface PhotoViewerState {
  photos: FormPhoto[];
  editPhoto(photoId: string, edits: Partial<PhotoEdits>): void;
  removePhoto(photoId: string): void;
  toggleInReport(photoId: string): void;
}

export function createPhotoViewerStore(): StoreApi<PhotoViewerState> {
  return createStore<PhotoViewerState>(set => ({
    photos: [],
    editPhoto: (photoId, edits) =>
      set(({ photos }) => ({
        photos: photos.map(photo => (photo.id === photoId ? { ...photo, ...edits } : photo)),
      })),
    removePhoto: photoId =>
      set(({ photos }) => ({ photos: photos.filter(photo => photo.id !== photoId) })),
    toggleInReport: photoId =>
      set(({ photos }) => ({ photos: toggleReportPhoto(photos, photoId) })),
  }));
}
