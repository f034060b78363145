import { buildPhoto } from '../../../test/builders';
import { listIds } from '../../utils/collections';
import { selectReportPhotos, toggleReportPhoto } from './formPhotos';

const photos = ['a', 'b', 'c'].map(id => buildPhoto({ id }));

it('prints the first two photos by default', () => {
  expect(listIds(selectReportPhotos(photos))).toEqual(['a', 'b']);
});

it('replaces the later printed photo with a chosen one', () => {
  expect(listIds(selectReportPhotos(toggleReportPhoto(photos, 'c')))).toEqual(['a', 'c']);
});

it('deselects a printed photo', () => {
  expect(listIds(selectReportPhotos(toggleReportPhoto(photos, 'a')))).toEqual(['b']);
});

it('prints the first two photos when a merge has left three chosen', () => {
  const chosenPhotos = photos.map(photo => ({ ...photo, isInReport: true }));

  expect(listIds(selectReportPhotos(chosenPhotos))).toEqual(['a', 'b']);
});
