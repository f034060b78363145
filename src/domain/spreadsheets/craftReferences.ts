import type { Craft, CraftSide, CraftType } from '../../types/entities';
import { normalizeName } from '../text/names';
import { findKeyword } from './cellParsers';
import { CRAFT_TYPE_KEYWORDS, getCraftNameKey, removeSideWords, SIDE_KEYWORDS } from './craftNames';
import type { ParsedRow } from './parseRows';

/** How a row names its craft. */
export interface CraftReference {
  name: string;
  vesselName: string;
  side: CraftSide | undefined;
  type: CraftType | undefined;
  isFromCraftList: boolean;
}

/** The export labels craft that share a name as "Lifeboat · Port" or "No. 1 · Aft · FRC". */
const LABEL_PATTERN = /^(.+) · (Port|Starboard|Aft|Other|Lifeboat|FRC)$/;

/** One of `craftNames` stays whole, even if it ends like a label. */
function parseLabel(
  label: string,
  craftNames: ReadonlySet<string>,
): Pick<CraftReference, 'name' | 'side' | 'type'> {
  const match = LABEL_PATTERN.exec(label);
  if (!match || craftNames.has(label)) {
    return { name: label, side: undefined, type: undefined };
  }
  const [, start, detail] = match;
  const { name, side, type } = parseLabel(start, craftNames);
  return {
    name,
    side: side ?? findKeyword(SIDE_KEYWORDS, detail),
    type: type ?? findKeyword(CRAFT_TYPE_KEYWORDS, detail),
  };
}

/** `craftNames` are the names in the file's lists of craft. */
export function getCraftReference(
  { kind, values }: ParsedRow,
  vesselName: string,
  craftNames: ReadonlySet<string>,
): CraftReference {
  const { name, side, type } = parseLabel(values.craft ?? '', craftNames);
  return {
    name,
    vesselName,
    side: values.side ?? side,
    type: values.type ?? type,
    isFromCraftList: kind === 'CRAFT',
  };
}

/** Is equal for one name on one vessel, as the craft form compares them. */
export function getExactNameKey({ name, vesselName }: Pick<Craft, 'name' | 'vesselName'>): string {
  return `${normalizeName(vesselName)}\n${normalizeName(name)}`;
}

/** Is equal for the spellings of one name on one vessel. */
export function getNamesakeKey({ name, vesselName }: Pick<Craft, 'name' | 'vesselName'>): string {
  return `${normalizeName(vesselName)}\n${getCraftNameKey(name)}`;
}

/** Is also equal for one name with and without a side, such as "LB1" and "LB1 (Port)". */
export function getSidelessKey({ name, vesselName }: Pick<Craft, 'name' | 'vesselName'>): string {
  return getNamesakeKey({ name: removeSideWords(name), vesselName });
}

export function fitsReference(craft: Craft, { side, type }: CraftReference): boolean {
  return (side ?? craft.side) === craft.side && (type ?? craft.type) === craft.type;
}

export function inferType({ name, type }: CraftReference): CraftType {
  return type ?? findKeyword(CRAFT_TYPE_KEYWORDS, name) ?? 'LIFEBOAT';
}

/** Returns the side that the reference states, in a column or in the name. */
export function findStatedSide({ name, side }: CraftReference): CraftSide | undefined {
  return side ?? findKeyword(SIDE_KEYWORDS, name);
}

/** Lifeboats are numbered on alternating sides. Returns undefined for any other craft. */
export function inferSideFromNumber(
  reference: CraftReference,
  oddNumberSide: CraftSide,
): CraftSide | undefined {
  const lastDigit = /\d(?=\D*$)/.exec(reference.name)?.[0];
  if (lastDigit === undefined || inferType(reference) !== 'LIFEBOAT') {
    return undefined;
  }
  const evenNumberSide = oddNumberSide === 'PORT' ? 'STBD' : 'PORT';
  return Number(lastDigit) % 2 === 1 ? oddNumberSide : evenNumberSide;
}
