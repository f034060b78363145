import { PDFDocument } from 'pdf-lib';
import { serializeDocument } from './serializeDocument';

it('writes the same bytes as pdf-lib', async () => {
  const source = await PDFDocument.create();
  source.addPage().drawText('Lifeboat');
  const document = await PDFDocument.load(await source.save());
  const expectedBytes = await document.save();

  expect(await serializeDocument(document)).toEqual(expectedBytes);
});
