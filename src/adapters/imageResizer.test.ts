import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({
    path: '/cache/b.JPEG',
    uri: 'file:///cache/b.JPEG',
    width: 1600,
    height: 1200,
    size: 180_000,
  })),
}));

const OPTIONS = { maxEdgePx: 1600, quality: 70 };

it('passes a file URI, from which Android reads the orientation', async () => {
  await imageResizer.resizeImage('/cache/a 1.jpg', OPTIONS);

  const [uri] = NativeImageResizer.createResizedImage.mock.lastCall;
  expect(uri).toBe('file:///cache/a%201.jpg');
});

it('requests a JPEG without metadata that is never enlarged', async () => {
  await imageResizer.resizeImage('/cache/a.jpg', OPTIONS);

  const [, ...args] = NativeImageResizer.createResizedImage.mock.lastCall;
  const scaling = { mode: 'contain', onlyScaleDown: true };
  expect(args).toEqual([1600, 1600, 'JPEG', 70, 0, null, false, scaling]);
});

it('returns the path, dimensions and size of the output', async () => {
  const image = await imageResizer.resizeImage('/cache/a.jpg', OPTIONS);

  expect(image).toEqual({ path: '/cache/b.JPEG', width: 1600, height: 1200, sizeBytes: 180_000 });
});
