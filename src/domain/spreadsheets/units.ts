import { normalizeName } from '../text/names';

const UNIT_SYNONYMS: [RegExp, string][] = [
  [/^(pc|pce|piece|ea|each|no|nr|unit)$/, 'pc'],
  [/^(l|lt|ltr|liter|litre)$/, 'l'],
];

/** Gives one key for the spellings of a unit, such as "pcs", "Pc." and "each". */
export function getUnitKey(unit: string): string {
  const singular = normalizeName(unit).replace(/s?\.?$/, '');
  return UNIT_SYNONYMS.find(([pattern]) => pattern.test(singular))?.[1] ?? singular;
}
