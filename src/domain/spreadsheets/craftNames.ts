import type { CraftSide, CraftType } from '../../types/entities';
import { collapseWhitespace, normalizeName } from '../text/names';
import type { Keywords } from './cellParsers';
import type { Cell } from './sheets';

export const CRAFT_TYPE_KEYWORDS: Keywords<CraftType> = [
  [/^(frc|frb|mob|rb)(\b|\d)|^(fast )?rescue/, 'FRC'],
  [/life ?boat|tender|^(te|pe|ff)?l\/?b(\b|\d)|free.?fall/, 'LIFEBOAT'],
];

export const SIDE_KEYWORDS: Keywords<CraftSide> = [
  [/\b(port(side)?|p\/?s)\b|^p$/, 'PORT'],
  [/\b(starboard|stbd|stb|sb)\b|^s$/, 'STBD'],
  [/\b(aft|stern)\b/, 'AFT'],
  [/^other$/, 'OTHER'],
];

const SIDE_WORD_PATTERN = /\b(port|starboard|stbd|stb|ps|sb)( ?side)?\b/g;
const LIST_WORD_PATTERN =
  /\b(lsa|inventory|equipment|gear|stores|defects?|jobs|items|inspections?|(check)?list)\b( (of|for)\b)?/gi;

const CRAFT_WORD = '(l/?b|(life ?)?boat|tender|frc|frb|rb|mob)';
const CRAFT_NUMBER = '[ .#-]*(no\\.? ?)?\\d{1,3}';
const CRAFT_QUALIFIER = '(port|stbd|starboard|side|aft|fwd|fast|rescue|mob|free.?fall)';
const NUMBERED_CRAFT_PATTERN = new RegExp(`\\b${CRAFT_WORD}${CRAFT_NUMBER}\\b`);
const WHOLE_CRAFT_NAME_PATTERN = new RegExp(
  `^(${CRAFT_QUALIFIER}[ -]?)*${CRAFT_WORD}(${CRAFT_NUMBER})?([ ,(-]+${CRAFT_QUALIFIER}\\)?)*$`,
);
const SIDE_NAME_PATTERN = /^(port|stbd|starboard)$/;
const SEVERAL_CRAFT_PATTERN = new RegExp(
  `^(all|both)( ${CRAFT_WORD}s?| craft)?$|\\d ?(&|\\+|,|and|to) ?${CRAFT_WORD}?${CRAFT_NUMBER}$`,
);

/** "Lifeboat" alone is the title of a list, not the name of a craft. */
function isWholeCraftName(name: string): boolean {
  return WHOLE_CRAFT_NAME_PATTERN.test(name) && !/^(l\/?b|(life ?)?boat)$/.test(name);
}

/** Recognises the usual names only, such as "LB1", "Lifeboat no. 2", "FRC" and "Port lifeboat". */
export function isTypicalCraftName(text: string): boolean {
  const name = normalizeName(text);
  return (
    NUMBERED_CRAFT_PATTERN.test(name) || SIDE_NAME_PATTERN.test(name) || isWholeCraftName(name)
  );
}

/** Recognises texts such as "All boats" and "LB1 & 2". */
export function namesSeveralCraft(text: string): boolean {
  return SEVERAL_CRAFT_PATTERN.test(normalizeName(text));
}

/** Reduces a title such as "LB1 inventory" or "Closed defects" to what the list is about. */
export function removeListWords(title: string): string {
  return collapseWhitespace(title.replace(LIST_WORD_PATTERN, '')).replace(/^[-–: ]+|[-–: ]+$/g, '');
}

/** Returns the name of the craft if that is all that the row holds. */
export function findCraftHeading(cells: readonly Cell[]): string | undefined {
  const filledCells = cells.filter(cell => cell !== '');
  if (filledCells.length !== 1) {
    return undefined;
  }
  const name = removeListWords(String(filledCells[0]));
  return isWholeCraftName(normalizeName(name)) ? name : undefined;
}

/** Returns, for each row, the craft of the nearest heading at or above it, or ''. */
export function listCraftHeadings(rows: readonly Cell[][]): string[] {
  let heading = '';
  return rows.map(cells => (heading = findCraftHeading(cells) ?? heading));
}

/** Gives one key for "LB2", "lb 2", "LB-02", "Lifeboat No. 2", "Boat 2" and "2". */
export function getCraftNameKey(name: string): string {
  return normalizeName(name)
    .replace(/life ?boat/, 'lb')
    .replace(/\bno\.? ?(?=\d)/, '')
    .replace(/\d+/g, digits => `<${Number(digits)}>`)
    .replace(/[ .,/#_()-]/g, '')
    .replace(/^(boat)?(?=<\d+>$)/, 'lb');
}

/** Reduces "LB1 (Port)" to a text that has the key of "LB1". */
export function removeSideWords(name: string): string {
  return normalizeName(name).replace(SIDE_WORD_PATTERN, '');
}
