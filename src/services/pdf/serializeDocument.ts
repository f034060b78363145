import { copyStringIntoBuffer, PDFRawStream, PDFStream, type PDFDocument } from 'pdf-lib';

/** pdf-lib yields to the event loop after this many objects. Each yield costs a timer. */
const OBJECTS_PER_TICK = 500;

/** Writes the same bytes as `PDFRawStream`, whose loop over each byte is slow in an interpreter. */
class BulkStream extends PDFStream {
  private readonly contents: Uint8Array;

  constructor({ dict, contents }: PDFRawStream) {
    super(dict);
    this.contents = contents;
  }

  override getContentsSize(): number {
    return this.contents.length;
  }

  override copyBytesInto(buffer: Uint8Array, startOffset: number): number {
    this.updateDict();
    let offset = startOffset + this.dict.copyBytesInto(buffer, startOffset);
    offset += copyStringIntoBuffer('\nstream\n', buffer, offset);
    buffer.set(this.contents, offset);
    offset += this.contents.length;
    offset += copyStringIntoBuffer('\nendstream', buffer, offset);
    return offset - startOffset;
  }
}

/** Returns the bytes of `document.save()`. Afterwards, `document` can only be saved again. */
export function serializeDocument(document: PDFDocument): Promise<Uint8Array> {
  for (const [reference, object] of document.context.enumerateIndirectObjects()) {
    if (object instanceof PDFRawStream) {
      document.context.assign(reference, new BulkStream(object));
    }
  }
  return document.save({ objectsPerTick: OBJECTS_PER_TICK });
}
