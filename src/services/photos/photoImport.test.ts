import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { writeTemporaryFile } from '../../../test/fakes/pickers';
import { createJpeg } from '../../../test/files';
import { createTestServices } from '../../../test/testServices';
import { getPhotoPath } from '../storage/directories';
import { importPhotos } from './photoImport';

/** Returns the metadata of the stored file. */
async function importJpeg(services, jpegOptions) {
  const sourcePath = writeTemporaryFile(services.temporaryDirectory, await createJpeg(jpegOptions));
  const referencePhoto = jest.fn();
  await importPhotos(services, [sourcePath], 1, referencePhoto);
  return sharp(
    getPhotoPath(services.fileSystem, referencePhoto.mock.calls[0][0].fileName),
  ).metadata();
}

it.each([
  [
    'scales a large photo to a long edge of 1600 px',
    { width: 4000, height: 3000 },
    { width: 1600, height: 1200 },
  ],
  ['does not enlarge a small photo', { width: 640, height: 480 }, { width: 640, height: 480 }],
  [
    'stores a rotated photo upright',
    { width: 640, height: 480, orientation: 6 },
    { width: 480, height: 640 },
  ],
])('%s', async (_description, jpegOptions, expectedSize) => {
  expect(await importJpeg(await createTestServices(), jpegOptions)).toMatchObject(expectedSize);
});

it('stores no EXIF data', async () => {
  const metadata = await importJpeg(await createTestServices(), { orientation: 6 });

  expect(metadata.exif).toBeUndefined();
});

it('deletes the picked file, which may hold a location', async () => {
  const services = await createTestServices();

  await importJpeg(services);

  expect(readdirSync(services.temporaryDirectory)).toEqual([]);
});

it('rejects with STORAGE_FULL on a full disk', async () => {
  const services = await createTestServices();
  services.deviceInfo.getFreeStorageBytes.mockResolvedValue(1000);

  await expect(importJpeg(services)).rejects.toMatchObject({ code: 'STORAGE_FULL' });
});
