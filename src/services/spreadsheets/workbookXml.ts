import { strFromU8, strToU8, type Unzipped } from 'fflate';
import { parseColumnLetters, type CellRange } from '../../domain/spreadsheets/sheets';

// Reads the parts of a workbook that `read-excel-file` does not return.

export const WORKBOOK_PATH = 'xl/workbook.xml';
const RELATIONSHIPS_PATH = 'xl/_rels/workbook.xml.rels';

const MERGED_RANGE_PATTERN = /<mergeCell ref="([A-Z]+)(\d+):([A-Z]+)(\d+)"/g;

export interface Worksheet {
  /** The position among the workbook's sheets, which include charts. */
  sheetIndex: number;
  path: string;
  isHidden: boolean;
  xml: string;
}

/** Latin-1 maps each byte to one character, so UTF-8 text survives `encodeXml(decodeXml(bytes))`. */
export function decodeXml(bytes: Uint8Array | undefined): string {
  return bytes ? strFromU8(bytes, true) : '';
}

export function encodeXml(xml: string): Uint8Array<ArrayBuffer> {
  return strToU8(xml, true);
}

/** Returns the attributes of each `tagName` element. Names lose their namespace prefix. */
export function listAttributes(xml: string, tagName: string): Partial<Record<string, string>>[] {
  const tagPattern = new RegExp(`<(?:\\w+:)?${tagName}((?:\\s+[\\w:]+="[^"]*")*)\\s*/?>`, 'g');
  return Array.from(xml.matchAll(tagPattern), ([, attributes]) =>
    Object.fromEntries(
      Array.from(attributes.matchAll(/(\w+)="([^"]*)"/g), ([, name, value]) => [name, value]),
    ),
  );
}

/** Returns the content of the first `tagName` element, or ''. */
export function getElementContent(xml: string, tagName: string): string {
  const startTag = new RegExp(`<((?:\\w+:)?${tagName})\\b[^>]*>`).exec(xml);
  const endIndex = startTag ? xml.lastIndexOf(`</${startTag[1]}>`) : -1;
  return startTag && endIndex >= 0 ? xml.slice(startTag.index + startTag[0].length, endIndex) : '';
}

export function listWorksheets(files: Unzipped): Worksheet[] {
  const targetsById = new Map(
    listAttributes(decodeXml(files[RELATIONSHIPS_PATH]), 'Relationship')
      .filter(({ Type }) => Type?.endsWith('/worksheet'))
      .map(({ Id, Target }) => [Id, Target]),
  );
  return listAttributes(decodeXml(files[WORKBOOK_PATH]), 'sheet').flatMap(
    ({ id, state = 'visible' }, sheetIndex) => {
      const target = targetsById.get(id);
      if (target === undefined) {
        return [];
      }
      const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
      if (!(path in files)) {
        throw new Error(`Worksheet not found: path=${path}`);
      }
      return [{ sheetIndex, path, isHidden: state !== 'visible', xml: decodeXml(files[path]) }];
    },
  );
}

export function listMergedRanges(worksheetXml: string): CellRange[] {
  const rangesXml = worksheetXml.slice(worksheetXml.lastIndexOf('</sheetData>'));
  return Array.from(rangesXml.matchAll(MERGED_RANGE_PATTERN), ([, left, top, right, bottom]) => ({
    firstRowIndex: Number(top) - 1,
    lastRowIndex: Number(bottom) - 1,
    firstColumnIndex: parseColumnLetters(left),
    lastColumnIndex: parseColumnLetters(right),
  }));
}
