import { deburr } from 'es-toolkit';
import { foldText } from '../text/names';

/** The text of a defect that a search looks in. */
export interface SearchableDefect {
  title: string;
  notes: string;
  workOrderNo: string | null;
  departmentName: string | null;
  craftName: string;
  /** The defect's updates and photo captions, joined by line breaks. */
  attachedText: string | null;
}

const NON_ASCII_PATTERN = /[\u0080-\uffff]+/g;
/** Punctuation inside a word or a number, and the space in "LB 3". */
const SEPARATOR_PATTERN = /[-_./#\u2010-\u2015]| (?=\d)/g;

/** Removes case, accents and separators. `deburr` is slow, so it gets no ASCII text. */
function toSearchKey(text: string): string {
  return text
    .replace(NON_ASCII_PATTERN, characters => deburr(foldText(characters)))
    .toLowerCase()
    .replace(SEPARATOR_PATTERN, '');
}

/** A number in `term` must be complete, so that "LB1" does not find LB10. */
function matchesCraftName(craftKey: string, term: string): boolean {
  const [, remainder] = craftKey.split(term);
  return remainder !== undefined && !(/\d$/.test(term) && /^\d/.test(remainder));
}

/** Each word of `searchText` must occur somewhere in the defect. */
export function createSearchPredicate(searchText: string): (defect: SearchableDefect) => boolean {
  const terms = searchText.split(/\s+/).map(toSearchKey).filter(Boolean);
  if (terms.length === 0) {
    return () => true;
  }
  return ({ title, notes, workOrderNo, departmentName, craftName, attachedText }) => {
    const textKey = toSearchKey(
      [title, notes, workOrderNo, departmentName, attachedText].join('\n'),
    );
    return terms.every(
      term => textKey.includes(term) || matchesCraftName(toSearchKey(craftName), term),
    );
  };
}
