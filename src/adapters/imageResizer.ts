import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import type { ImageResizer } from '../types/platform';
import { toFileUri } from './fileUri';

const ROTATION_DEGREES = 0;
/** Selects the cache directory. iOS would put any other directory under Documents. */
const OUTPUT_DIRECTORY = null;
const KEEP_METADATA = false;

export const imageResizer: ImageResizer = {
  async resizeImage(sourcePath, { maxEdgePx, quality }) {
    const { path, width, height, size } = await NativeImageResizer.createResizedImage(
      // Android reads the EXIF orientation only from a URI.
      toFileUri(sourcePath),
      maxEdgePx,
      maxEdgePx,
      'JPEG',
      quality,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { path, width, height, sizeBytes: size };
  },
};
