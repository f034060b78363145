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
 * Reduces `vesselName` to ASCII letters, digits and hyphens, which every share target and mail
 * gateway accepts in a file name. A name without such characters becomes "vessel".
 */
export function toFileNameSegment(vesselName: string): string {
  const asciiName = vesselName
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]/g, character => ASCII_BY_LETTER[character] ?? ' ');
  return asciiName.trim().slice(0, MAX_SEGMENT_LENGTH).trim().replace(/ +/g, '-') || 'vessel';
}
