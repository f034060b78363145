import { decodeBase64, encodeBase64 } from './base64';

// Every byte value, over several chunks, with a length that needs padding.
const bytes = Uint8Array.from({ length: 20_000 }, (_, index) => index % 256);
const base64 = Buffer.from(bytes).toString('base64');

it('encodes as Node does', () => {
  expect(encodeBase64(bytes)).toBe(base64);
});

it('decodes as Node does', () => {
  expect(decodeBase64(base64)).toEqual(bytes);
});
