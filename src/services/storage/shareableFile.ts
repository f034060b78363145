import type { PlatformServices } from '../../types/platform';
import { createTemporaryDirectory } from './directories';
import { runWithFreeStorage } from './freeStorage';

/**
 * Writes `content` under `fileName`, which the recipient sees, and returns the path. Each file gets
 * its own directory, because the PDF viewer reloads only when the path changes.
 */
export function writeShareableFile(
  { deviceInfo, fileSystem }: PlatformServices,
  fileName: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<string> {
  return runWithFreeStorage(deviceInfo, content.length, async () => {
    const path = `${await createTemporaryDirectory(fileSystem)}/${fileName}`;
    await fileSystem.writeFile(path, content, encoding);
    return path;
  });
}
