import { ensureThumbnail } from '../services/photos/thumbnails';
import { getPhotoPath } from '../services/storage/directories';
import { useRecordQuery } from './useRecords';
import { useServices } from './useServices';

export function usePhotoUri(fileName: string): string {
  const { fileSystem } = useServices();
  return fileSystem.getFileUri(getPhotoPath(fileSystem, fileName));
}

/**
 * Returns undefined while the thumbnail is being encoded. If there is none, as on a full disk, the
 * result is the URI of the photo itself.
 */
export function useThumbnailUri(fileName: string): string | undefined {
  const services = useServices();
  const photoUri = usePhotoUri(fileName);
  const query = useRecordQuery(['thumbnail', fileName], () => ensureThumbnail(services, fileName));
  // In a recycled list row, the placeholder data belongs to the previous photo.
  if (query.isPending || query.isPlaceholderData) {
    return undefined;
  }
  return query.data ? services.fileSystem.getFileUri(query.data) : photoUri;
}

export function useIsPhotoMissing(fileName: string): boolean {
  const { fileSystem } = useServices();
  const query = useRecordQuery(['photoExists', fileName], () =>
    fileSystem.exists(getPhotoPath(fileSystem, fileName)),
  );
  return query.data === false;
}
