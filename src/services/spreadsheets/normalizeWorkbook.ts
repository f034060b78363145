import type { Unzipped } from 'fflate';
import { STRIKE_PATTERN } from './cellStyles';
import { decodeXml, encodeXml, WORKBOOK_PATH } from './workbookXml';

// Rewrites the parts of a workbook that `read-excel-file` would misread.

const SHARED_STRINGS_PATH = 'xl/sharedStrings.xml';

const ERROR_CELL_PATTERN = /(<c [^>]*?) t="e"/g;
/** Matches a numeric formula whose result is missing or 0, and captures the address and that 0. */
const BLANK_FORMULA_PATTERN =
  /<c r="(\w+)"(?: s="\d+"| t="n")*><f\b[^<]*(?:<\/f>)?(?:<v ?\/>|<v>(0)?<\/v>)?<\/c>/g;
/** Captures what follows the style of a cell that holds a shared string, and the string's index. */
const STRING_CELL_STYLE_PATTERN = / s="\d+"( t="s"><v>(\d+)<)/g;
const TEXT_RUN_PATTERN = /<r>[^]*?<\/r>/g;

/** A "4" that is struck through before its correction "6" would be read as 46. */
function removeStruckText(xml: string): string {
  return xml.includes('<strike')
    ? xml.replace(TEXT_RUN_PATTERN, run => (STRIKE_PATTERN.test(run) ? '' : run))
    : xml;
}

/**
 * A cell gets the font of its first characters, so a struck "4" before its correction "6" makes the
 * whole cell seem struck. Returns a function that removes the style of such cells from a worksheet.
 */
export function createCorrectionStyleRemover(files: Unzipped): (worksheetXml: string) => string {
  const isCorrection = (stringXml = ''): boolean =>
    STRIKE_PATTERN.test(stringXml) && removeStruckText(stringXml).includes('<r>');
  const stringXmls = decodeXml(files[SHARED_STRINGS_PATH]).split(/<si\b/).slice(1);
  const hasCorrections = stringXmls.some(isCorrection);
  return worksheetXml =>
    hasCorrections
      ? worksheetXml.replace(STRING_CELL_STYLE_PATTERN, (cellXml, rest: string, index: string) =>
          isCorrection(stringXmls[Number(index)]) ? rest : cellXml,
        )
      : worksheetXml;
}

/** LibreOffice writes "true" where the parser expects "1". Each date would be four years early. */
function normalizeDateSystem(workbookXml: string): string {
  return workbookXml.replace('date1904="true"', 'date1904="1"');
}

/** Returns `files` with the workbook and the shared strings rewritten. */
export function normalizeSharedFiles(files: Unzipped): Unzipped {
  const sharedStrings = files[SHARED_STRINGS_PATH];
  return {
    ...files,
    [WORKBOOK_PATH]: encodeXml(normalizeDateSystem(decodeXml(files[WORKBOOK_PATH]))),
    ...(sharedStrings && {
      [SHARED_STRINGS_PATH]: encodeXml(removeStruckText(decodeXml(sharedStrings))),
    }),
  };
}

/** A program that cannot calculate stores no result, or stores 0 and asks the next one to calculate. */
function markUncalculatedFormulas(worksheetXml: string, files: Unzipped): string {
  const needsCalculation = decodeXml(files[WORKBOOK_PATH]).includes('fullCalcOnLoad="1"');
  return worksheetXml.replace(BLANK_FORMULA_PATTERN, (cellXml, address: string, zero?: string) =>
    zero && !needsCalculation ? cellXml : `<c r="${address}" t="e"><v>#N/A</v></c>`,
  );
}

/** The parser reads an error such as #REF! as a blank cell. As text, it gets reported. */
function convertErrorsToText(worksheetXml: string): string {
  return worksheetXml.includes(' t="e"')
    ? worksheetXml.replace(ERROR_CELL_PATTERN, '$1 t="str"')
    : worksheetXml;
}

export function normalizeWorksheet(worksheetXml: string, files: Unzipped): string {
  const xml = worksheetXml.includes('<f')
    ? markUncalculatedFormulas(worksheetXml, files)
    : worksheetXml;
  return removeStruckText(convertErrorsToText(xml));
}
