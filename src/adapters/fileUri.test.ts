import { toFilePath, toFileUri } from './fileUri';

describe.each([
  ['/cache/report.pdf', 'file:///cache/report.pdf'],
  ['/cache/M V Ø.pdf', 'file:///cache/M%20V%20%C3%98.pdf'],
  ['/cache/#1?100%.pdf', 'file:///cache/%231%3F100%25.pdf'],
])('%s', (path, uri) => {
  it('is encoded as a URI', () => {
    expect(toFileUri(path)).toBe(uri);
  });

  it('is decoded from its URI', () => {
    expect(toFilePath(uri)).toBe(path);
  });
});
