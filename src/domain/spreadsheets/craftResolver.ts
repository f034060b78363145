import { compact, uniq } from 'es-toolkit';
import type { Craft, CraftSide } from '../../types/entities';
import { groupBy, listIds } from '../../utils/collections';
import { DEFAULT_INSPECTION_INTERVAL_DAYS } from '../craft/craftForm';
import {
  findStatedSide,
  fitsReference,
  getExactNameKey,
  getNamesakeKey,
  getSidelessKey,
  inferSideFromNumber,
  inferType,
  type CraftReference,
} from './craftReferences';
import type { PlanContext } from './planContext';

/** A name in the file that identifies no stored craft, or more than one. */
export interface UnknownCraft {
  key: string;
  name: string;
  outcome: 'CREATED' | 'MATCHED' | 'AMBIGUOUS';
  /** Null for the outcome AMBIGUOUS. */
  craft: Craft | null;
  isSideFromNumber: boolean;
}

export interface CraftAnswers {
  /** The stored craft that the user chose, by `UnknownCraft.key`. */
  matchedCraftIds: Partial<Record<string, string>>;
  /** The side of the new lifeboats with an odd number, where the file states none. */
  oddNumberSide: CraftSide;
}

interface CraftResolver {
  /** Finds or creates the craft. Returns undefined if `reference` fits several. */
  resolveCraftId(reference: CraftReference): string | undefined;
  listUnknownCraft(): UnknownCraft[];
}

/** Returns the keys of the names that `references` use for more than one side or type. */
function listSharedNameKeys(references: readonly CraftReference[]): Set<string> {
  const sharedEntries = [...groupBy(references, getNamesakeKey)].filter(
    ([, namesakes]) =>
      uniq(compact(namesakes.map(({ side }) => side))).length > 1 ||
      uniq(compact(namesakes.map(({ type }) => type))).length > 1,
  );
  return new Set(sharedEntries.map(([key]) => key));
}

/** `similarCraft` share the `getSidelessKey` of `reference`. */
function listCandidates(
  similarCraft: Craft[],
  reference: CraftReference,
  isNameShared: boolean,
): Craft[] {
  const namesakes = similarCraft.filter(
    craft => getNamesakeKey(craft) === getNamesakeKey(reference),
  );
  // A list of craft names each one once, so a name that differs there is another craft.
  if (namesakes.length === 0 && !reference.isFromCraftList) {
    const side = findStatedSide(reference);
    return similarCraft.filter(craft => fitsReference(craft, { ...reference, side }));
  }
  // A list of craft can correct the side or the type of the only craft with that name.
  if (reference.isFromCraftList && namesakes.length === 1 && !isNameShared) {
    return namesakes;
  }
  const candidates = namesakes.filter(craft => fitsReference(craft, reference));
  const exactMatches = candidates.filter(craft => craft.name === reference.name);
  return exactMatches.length > 0 ? exactMatches : candidates;
}

/** A value that the file does not state gets no stamp, so a typed one replaces it in a merge. */
function createCraft(
  { draft, now }: PlanContext,
  reference: CraftReference,
  side: CraftSide,
): Craft {
  const { name, vesselName } = reference;
  const type = inferType(reference);
  const inspectionIntervalDays = DEFAULT_INSPECTION_INTERVAL_DAYS;
  return draft.createRow(
    'craft',
    { name, vesselName, type, side, inspectionIntervalDays, personCapacity: null, createdAt: now },
    {
      inspectionIntervalDays,
      type: reference.type ? undefined : type,
      side: reference.side ? undefined : side,
    },
  );
}

/** `references` are all those of the file. */
export function createCraftResolver(
  context: PlanContext,
  references: readonly CraftReference[],
  { matchedCraftIds, oddNumberSide }: CraftAnswers,
): CraftResolver {
  const { draft } = context;
  const storedCraft = draft.listRows('craft');
  const sharedNameKeys = listSharedNameKeys(references);
  const listedNameKeys = new Set(
    references.filter(reference => reference.isFromCraftList).map(getExactNameKey),
  );
  const craftBySidelessKey = groupBy(storedCraft, getSidelessKey);
  const unknownCraftByKey = new Map<string, UnknownCraft>();

  function resolveUnknownCraft(
    reference: CraftReference,
    key: string,
    isAmbiguous: boolean,
  ): UnknownCraft {
    const fields = { key, name: reference.name, isSideFromNumber: false };
    const matchedCraft = storedCraft.find(({ id }) => id === matchedCraftIds[key]);
    if (matchedCraft) {
      return { ...fields, outcome: 'MATCHED', craft: matchedCraft };
    }
    if (isAmbiguous) {
      return { ...fields, outcome: 'AMBIGUOUS', craft: null };
    }
    const statedSide = findStatedSide(reference);
    const side = statedSide ?? inferSideFromNumber(reference, oddNumberSide);
    const craft = createCraft(context, reference, side ?? 'OTHER');
    const sidelessKey = getSidelessKey(craft);
    craftBySidelessKey.set(sidelessKey, [...(craftBySidelessKey.get(sidelessKey) ?? []), craft]);
    return { ...fields, outcome: 'CREATED', craft, isSideFromNumber: side !== statedSide };
  }

  /** A list of craft that has both "1" and "LB1" means two craft. */
  function isListedSeparately(craft: Craft, reference: CraftReference): boolean {
    const [craftKey, referenceKey] = [craft, reference].map(getExactNameKey);
    return (
      craftKey !== referenceKey && listedNameKeys.has(craftKey) && listedNameKeys.has(referenceKey)
    );
  }

  function resolveCraftId(reference: CraftReference): string | undefined {
    const namesakeKey = getNamesakeKey(reference);
    const isNameShared = sharedNameKeys.has(namesakeKey);
    // An earlier row can have changed the side or the type.
    const similarCraft = listIds(craftBySidelessKey.get(getSidelessKey(reference)) ?? [])
      .map(id => draft.getRow('craft', id))
      .filter(craft => !isListedSeparately(craft, reference));
    const candidates = listCandidates(similarCraft, reference, isNameShared);
    if (candidates.length === 1) {
      return candidates[0].id;
    }
    const nameKey = listedNameKeys.has(getExactNameKey(reference))
      ? getExactNameKey(reference)
      : namesakeKey;
    const key = isNameShared ? `${nameKey}\n${reference.side}\n${reference.type}` : nameKey;
    const unknownCraft =
      unknownCraftByKey.get(key) ?? resolveUnknownCraft(reference, key, candidates.length > 1);
    unknownCraftByKey.set(key, unknownCraft);
    return unknownCraft.craft?.id;
  }

  return { resolveCraftId, listUnknownCraft: () => [...unknownCraftByKey.values()] };
}
