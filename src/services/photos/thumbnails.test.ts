import { existsSync, rmSync, statSync } from 'node:fs';
import { writeTemporaryFile } from '../../../test/fakes/pickers';
import { buildCraftWithDefect } from '../../../test/scenarios';
import { createTestServices } from '../../../test/testServices';
import { getThumbnailDirectory } from '../storage/directories';
import { ensureThumbnail, ensureThumbnails } from './thumbnails';

async function createPhoto() {
  const records = buildCraftWithDefect({ photoCount: 1 });
  return { services: await createTestServices(records), fileName: records.photos[0].fileName };
}

it.each([
  ['STANDARD', 14_400],
  ['SMALLEST', 7_200],
])('keeps the first encoding that fits the %s limit', async (size, expectedBytes) => {
  const { services, fileName } = await createPhoto();
  services.imageResizer.resizeImage = async (_path, { maxEdgePx, quality }) => {
    const sizeBytes = (maxEdgePx * quality * 3) / 5;
    return {
      sizeBytes,
      path: writeTemporaryFile(services.temporaryDirectory, Buffer.alloc(sizeBytes)),
    };
  };

  const [{ value: path }] = await ensureThumbnails(services, [fileName], size);

  expect(statSync(path).size).toBe(expectedBytes);
});

it('encodes once for concurrent callers', async () => {
  const { services, fileName } = await createPhoto();
  const resizeImage = jest.spyOn(services.imageResizer, 'resizeImage');

  await Promise.all([ensureThumbnail(services, fileName), ensureThumbnail(services, fileName)]);

  expect(resizeImage).toHaveBeenCalledTimes(1);
});

it('rebuilds a thumbnail after the OS has emptied the cache', async () => {
  const { services, fileName } = await createPhoto();
  await ensureThumbnail(services, fileName);
  rmSync(getThumbnailDirectory(services.fileSystem), { recursive: true });

  expect(existsSync(await ensureThumbnail(services, fileName))).toBe(true);
});
