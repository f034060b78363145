import { normalizeName } from '../text/names';

const MIN_TYPED_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;

/** Returns the first of `earlierTitles` that contain every typed word, other than the typed title. */
export function suggestTitles(earlierTitles: readonly string[], typedTitle: string): string[] {
  const typedKey = normalizeName(typedTitle);
  if (typedKey.length < MIN_TYPED_LENGTH) {
    return [];
  }
  const typedWords = typedKey.split(' ');
  const titleByKey = new Map<string, string>();
  for (const title of earlierTitles) {
    const key = normalizeName(title);
    if (key !== typedKey && !titleByKey.has(key) && typedWords.every(word => key.includes(word))) {
      titleByKey.set(key, title);
    }
  }
  return Array.from(titleByKey.values()).slice(0, MAX_SUGGESTION_COUNT);
}
