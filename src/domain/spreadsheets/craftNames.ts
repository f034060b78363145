import type { CraftSide, CraftType } from '../../types/entities';
import { normalizeName } from '../text/names';
import type { Keywords } from './cellParsers';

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

const NUMBERED_CRAFT_PATTERN = /\b(l\/?b|(life ?)?boat|tender|frc|rb)[ .#-]*(no\.? ?)?\d{1,3}\b/;
const UNNUMBERED_CRAFT_PATTERN =
  /^(frc|mob( boat)?|rescue boat|(port|stbd|starboard)( lb| ?(life ?)?boat)?)$/;

/** Recognises the usual names only, such as "LB1", "Lifeboat no. 2", "FRC" and "Port lifeboat". */
export function isTypicalCraftName(text: string): boolean {
  const name = normalizeName(text);
  return NUMBERED_CRAFT_PATTERN.test(name) || UNNUMBERED_CRAFT_PATTERN.test(name);
}

/** Gives one key for "LB2", "lb 2", "LB-02" and "Lifeboat No. 2". */
export function getCraftNameKey(name: string): string {
  return normalizeName(name)
    .replace(/life ?boat/, 'lb')
    .replace(/\bno\.? ?(?=\d)/, '')
    .replace(/\d+/g, digits => `(${Number(digits)})`)
    .replace(/[ ./#_-]/g, '');
}
