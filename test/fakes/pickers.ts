import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { createEventQueue } from '../../src/adapters/eventQueue';
import { AppError } from '../../src/domain/errors';

export function writeTemporaryFile(directory, content) {
  const path = `${directory}/${randomUUID()}`;
  writeFileSync(path, content);
  return path;
}

/** Throws the next result if it is an error. An empty queue gives undefined, which means cancel. */
function takeResult(queuedResults) {
  const result = queuedResults.shift();
  if (result instanceof Error) {
    throw result;
  }
  return result;
}

/** `queueResult` takes an array of file contents, or an error. */
export function createFakePhotoPicker(temporaryDirectory) {
  const queuedResults = [];
  const pickPhotos = async () =>
    (takeResult(queuedResults) ?? []).map(content =>
      writeTemporaryFile(temporaryDirectory, content),
    );
  return {
    queueResult: result => queuedResults.push(result),
    capturePhoto: pickPhotos,
    pickPhotos,
    openCameraSettings: jest.fn(async () => {}),
  };
}

/** `queueResult` takes `{ name, content }`, or an error. */
export function createFakeDocumentPicker(temporaryDirectory) {
  const queuedResults = [];
  return {
    queueResult: result => queuedResults.push(result),
    async pickDocument({ maxSizeBytes = Infinity }) {
      const file = takeResult(queuedResults);
      if (!file) {
        return null;
      }
      const sizeBytes = Buffer.byteLength(file.content);
      if (sizeBytes > maxSizeBytes) {
        throw new AppError('FILE_TOO_LARGE', `File is too large: sizeBytes=${sizeBytes}`);
      }
      return {
        path: writeTemporaryFile(temporaryDirectory, file.content),
        name: file.name,
        sizeBytes,
      };
    },
  };
}

export function createFakeIncomingFiles(temporaryDirectory) {
  const queue = createEventQueue();
  return {
    subscribe: queue.subscribe,
    openFile: ({ name = '', content }) =>
      queue.emit({
        copyToCache: async () => ({
          path: writeTemporaryFile(temporaryDirectory, content),
          name,
          sizeBytes: Buffer.byteLength(content),
        }),
      }),
  };
}
