import { toFileNameSegment } from './fileNames';

it.each([
  ['M/V Aurora', 'M-V-Aurora'],
  ['Nordlys Ærø #2?', 'Nordlys-AEro-2'],
  ['../São Tomé', 'Sao-Tome'],
  ['海洋 1', '海洋-1'],
  ['Алтай', 'Алтай'],
  ['?', 'vessel'],
  ['', 'vessel'],
])('"%s" becomes "%s"', (vesselName, expectedSegment) => {
  expect(toFileNameSegment(vesselName)).toBe(expectedSegment);
});
