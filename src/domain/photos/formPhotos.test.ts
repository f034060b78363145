import { buildPhoto } from '../../../test/builders';
import { listIds } from '../../utils/collections';
import { selectReportPhotos, toggleReportPhoto } from './formPhotos';

const photos = ['a', 'b', 'c'].map(id => buildPhoto({ id }));

it('prints the first two photos by default', () => {
  expect(listIds(selectReportPhotos(photos, 'ACTIVE'))).toEqual(['a', 'b']);
});

it('replaces the later printed photo with a chosen one', () => {
  expect(
    listIds(selectReportPhotos(toggleReportPhoto(photos, 'ACTIVE', 'c', null), 'ACTIVE')),
  ).toEqual(['a', 'c']);
});

it('deselects a printed photo', () => {
  expect(
    listIds(selectReportPhotos(toggleReportPhoto(photos, 'ACTIVE', 'a', null), 'ACTIVE')),
  ).toEqual(['b']);
});

it('prints the first two photos when a merge has left three chosen', () => {
  const chosenPhotos = photos.map(photo => ({ ...photo, isInReport: true }));

  expect(listIds(selectReportPhotos(chosenPhotos, 'ACTIVE'))).toEqual(['a', 'b']);
});

it.each([
  [3, ['a', 'c']],
  [1, ['a']],
])(
  'prints the first and the last of %i photos of a completed defect',
  (photoCount, expectedIds) => {
    expect(listIds(selectReportPhotos(photos.slice(0, photoCount), 'COMPLETED'))).toEqual(
      expectedIds,
    );
  },
);

it('keeps the photo that was chosen last when another is chosen', () => {
  const toggledPhotos = toggleReportPhoto(photos, 'ACTIVE', 'c', 'b');

  expect(listIds(selectReportPhotos(toggledPhotos, 'ACTIVE'))).toEqual(['b', 'c']);
});
