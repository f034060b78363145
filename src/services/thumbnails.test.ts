import { existsSync, rmSync, statSync } from 'node:fs';
import { writeTemporaryFile } from '../../test/fakes/pickers';
import { buildCraftWithDefect } from '../../test/scenarios';
import { createTestServices } from '../../test/testServices';
import { getThumbnailDirectory } from './directories';
import { ensureThumbnail } from './thumbnails';

async function createPhoto() {
  const records = buildCraftWithDefect({ photoCount: 1 });
  return { services: await createTestServices(records), fileName: records.photos[0].fileName };
}

it('keeps the first encoding that fits 16,000 bytes', async () => {
  const { services, fileName } = await createPhoto();
  services.imageResizer.resizeImage = async (_path, { quality }) => {
    const sizeBytes = quality * 300;
    return {
      sizeBytes,
      path: writeTemporaryFile(services.temporaryDirectory, Buffer.alloc(sizeBytes)),
    };
  };

  expect(statSync(await ensureThumbnail(services, fileName)).size).toBe(15_000);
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
