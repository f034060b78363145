import type { ChecklistDoc } from '../../types/entities';
import { collapseWhitespace, compareStrings, isNameInUse, sortByName } from '../text/names';

export const MAX_CHECKLIST_BYTES = 52_428_800;
export const MAX_CHECKLIST_NAME_LENGTH = 80;

/** `name` is `displayName`, made unique. A merge can add a duplicate `displayName`. */
export type NamedChecklist = ChecklistDoc & { name: string };

function truncateName(name: string, maxLength: number): string {
  // The pattern drops the first half of a surrogate pair that `slice` has split.
  return name
    .slice(0, maxLength)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd();
}

/** Truncates `baseName` and appends " (2)", " (3)" and so on until it differs from `usedNames`. */
export function getUniqueChecklistName(baseName: string, usedNames: readonly string[]): string {
  for (let suffixNumber = 1; ; suffixNumber += 1) {
    const suffix = suffixNumber === 1 ? '' : ` (${suffixNumber})`;
    const name = truncateName(baseName, MAX_CHECKLIST_NAME_LENGTH - suffix.length) + suffix;
    if (!isNameInUse(name, usedNames)) {
      return name;
    }
  }
}

/** NFC undoes the decomposed accents of file names from Apple devices. */
export function getChecklistBaseName(fileName: string): string {
  return collapseWhitespace(fileName.normalize('NFC').replace(/\.pdf\s*$/i, ''));
}

/** Returns the checklists in name order. Of two with one name, the greater id gets a number. */
export function assignUniqueNames(checklists: readonly ChecklistDoc[]): NamedChecklist[] {
  const namedChecklists: NamedChecklist[] = [];
  const sortedChecklists = [...checklists].sort((first, second) =>
    compareStrings(first.id, second.id),
  );
  for (const checklist of sortedChecklists) {
    const name = getUniqueChecklistName(
      checklist.displayName,
      namedChecklists.map(named => named.name),
    );
    namedChecklists.push({ ...checklist, name });
  }
  return sortByName(namedChecklists);
}
