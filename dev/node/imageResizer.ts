import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import type { ImageResizer } from '../../src/types/platform';

export function createNodeImageResizer(outputDirectory: string): ImageResizer {
  return {
    async resizeImage(sourcePath, { maxEdgePx, quality }) {
      const path = `${outputDirectory}/${randomUUID()}.jpg`;
      const { width, height, size } = await sharp(await readFile(sourcePath))
        .autoOrient()
        .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality })
        .toFile(path);
      return { path, width, height, sizeBytes: size };
    },
  };
}
