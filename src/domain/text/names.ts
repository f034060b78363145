const SORT_KEY_DIGIT_COUNT = 12;

/** Pasted text can hold this invisible character, which `\s` does not match. */
const ZERO_WIDTH_SPACE = '\u200B';

/** Trims `text` and reduces each run of white space to one space. */
export function collapseWhitespace(text: string): string {
  return text.replaceAll(ZERO_WIDTH_SPACE, '').trim().replace(/\s+/g, ' ');
}

/** Removes the differences of case and Unicode form. SQLite folds ASCII case only. */
export function foldText(text: string): string {
  return text.replaceAll(ZERO_WIDTH_SPACE, '').normalize('NFKC').toLowerCase();
}

/** Returns the form in which names are compared. */
export function normalizeName(name: string): string {
  return collapseWhitespace(foldText(name));
}

export function isSameName(firstName: string, secondName: string): boolean {
  return normalizeName(firstName) === normalizeName(secondName);
}

export function isNameInUse(name: string, usedNames: readonly string[]): boolean {
  return usedNames.some(usedName => isSameName(usedName, name));
}

/** Compares by code unit, which also orders `CalendarDate` and `Instant` values. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

function getSortKey(name: string): string {
  return normalizeName(name).replace(/ ?(\d+)/g, (_match, digits: string) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}

/** Returns a copy in natural order: "LB2" comes before "LB 3" and "LB10". */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map(item => ({ item, sortKey: getSortKey(item.name) }))
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ item }) => item);
}

/** Returns the names that the item `itemId` must not take. */
export function listOtherNames(
  items: readonly { id: string; name: string }[],
  itemId: string | undefined,
): string[] {
  return items.filter(({ id }) => id !== itemId).map(({ name }) => name);
}
