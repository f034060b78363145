import sharp from 'sharp';
import { writeTemporaryFile } from '../../test/fakes/pickers';
import { createTestServices } from '../../test/testServices';

it('makes transparent pixels white', async () => {
  const { imageResizer, temporaryDirectory } = await createTestServices();
  const png = await sharp({
    create: { width: 8, height: 8, channels: 4, background: 'transparent' },
  })
    .png()
    .toBuffer();

  const { path } = await imageResizer.resizeImage(writeTemporaryFile(temporaryDirectory, png), {
    maxEdgePx: 1600,
    quality: 70,
  });

  expect(new Set(await sharp(path).raw().toBuffer())).toEqual(new Set([255]));
});
