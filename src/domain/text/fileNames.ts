const MAX_SEGMENT_LENGTH = 40;

// Latin letters that Unicode does not decompose into an ASCII letter and an accent.
const ASCII_BY_LETTER: Partial<Record<string, string>> = {
  Æ: 'AE',
  æ: 'ae',
  Ø: 'O',
  ø: 'o',
  Œ: 'OE',
  œ: 'oe',
  Ł: 'L',
  ł: 'l',
  Đ: 'D',
  đ: 'd',
  ð: 'd',
  Þ: 'Th',
  þ: 'th',
  ß: 'ss',
  ı: 'i',
};

/**
 * Reduces `text` to letters, digits and hyphens. Latin letters become ASCII, which every mail gateway
 * accepts; other scripts have no such form and are kept. Text without letters becomes "vessel".
 */
export function toFileNameSegment(text: string, maxLength = MAX_SEGMENT_LENGTH): string {
  const words = text
    .normalize('NFKD')
    .replace(/([A-Za-z])[\u0300-\u036f]+/g, '$1')
    .normalize('NFC')
    .replace(/[^A-Za-z0-9]/g, character => ASCII_BY_LETTER[character] ?? character)
    .trim()
    .slice(0, maxLength)
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  return words?.join('-') ?? 'vessel';
}
