import { createEventQueue } from '../../src/adapters/eventQueue';
import { AppError } from '../../src/domain/errors';
import type {
  DocumentPicker,
  IncomingFile,
  PhotoPicker,
  PickedDocument,
} from '../../src/types/platform';
import { DEVICE_CONDITIONS } from './deviceConditions';
import { uploadFile } from './serverClient';

/** Resolves with no files on cancel. */
function chooseFiles(accept: string, isMultiple = false): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: isMultiple,
    hidden: true,
  });
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

export const photoPicker: PhotoPicker = {
  async capturePhoto() {
    if (DEVICE_CONDITIONS.isCameraDenied) {
      throw new AppError('CAMERA_DENIED', 'Camera permission is denied: camera=denied');
    }
    if (DEVICE_CONDITIONS.isCameraMissing) {
      throw new AppError('CAMERA_UNAVAILABLE', 'Device has no camera: camera=missing');
    }
    return Promise.all((await chooseFiles('image/*')).map(uploadFile));
  },
  pickPhotos: async () => Promise.all((await chooseFiles('image/*', true)).map(uploadFile)),
  openCameraSettings: async () => alert('On a phone, the system settings open here.'),
};

async function copyDocument(file: File): Promise<PickedDocument> {
  return { path: await uploadFile(file), name: file.name, sizeBytes: file.size };
}

export const documentPicker: DocumentPicker = {
  async pickDocument({ fileType, maxSizeBytes = Infinity }) {
    const [file] = await chooseFiles(fileType === 'spreadsheet' ? '' : `.${fileType}`);
    if (!file) {
      return null;
    }
    if (file.size > maxSizeBytes) {
      throw new AppError(
        'FILE_TOO_LARGE',
        `File is too large: sizeBytes=${file.size}, maxSizeBytes=${maxSizeBytes}`,
      );
    }
    return copyDocument(file);
  },
};

/** Dropping a file on the page stands in for opening it from another app. */
export const incomingFiles = createEventQueue<IncomingFile>();

addEventListener('dragover', event => event.preventDefault());
addEventListener('drop', event => {
  event.preventDefault();
  for (const file of Array.from(event.dataTransfer?.files ?? [])) {
    incomingFiles.emit({ copyToCache: () => copyDocument(file) });
  }
});
