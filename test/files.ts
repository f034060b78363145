import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

/** `orientation` is the EXIF orientation tag. */
export function createJpeg({ width = 64, height = 48, color = '#DD6529', orientation = 1 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: color } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

export async function createPdf({ pageCount = 1 } = {}) {
  const pdf = await PDFDocument.create();
  Array.from({ length: pageCount }, () => pdf.addPage());
  return Buffer.from(await pdf.save());
}
