import type { Craft } from '../../types/entities';
import { countWhere, groupBy } from '../../utils/collections';
import { getCraftNaturalKey } from '../craft/craftTable';
import { EPOCH, getFieldStamp, stampFields } from '../records/stamps';
import { compareStrings } from '../text/names';
import type { RowMatch } from './matchRows';

/** Different craft that edits have given one natural key. */
export interface NameCollision {
  /** The id of the craft that keeps the name. */
  id: string;
  name: string;
  /** The other craft, under the names that keep them apart. */
  renamedCraft: Craft[];
}

function isRenamed(craft: Craft): boolean {
  return getFieldStamp('craft', craft, 'name') > getFieldStamp('craft', craft, 'createdAt');
}

/** One rename alone is no sign of two craft: it is how a user makes a name match the other device's. */
function holdsDistinctCraft(
  matches: readonly RowMatch<Craft>[],
  isDeleted: (craft: Craft) => boolean,
): boolean {
  return (
    countWhere(matches, match => match.localRows.length > 0) > 1 ||
    countWhere(matches, match => match.incomingRows.length > 0) > 1 ||
    countWhere(matches, ({ row }) => isRenamed(row) && !isDeleted(row)) > 1
  );
}

/** Orders the craft that was named last first. Both devices get the same order. */
function compareNamingOrder(first: Craft, second: Craft): number {
  const [firstStamp, secondStamp] = [first, second].map(row => getFieldStamp('craft', row, 'name'));
  return compareStrings(secondStamp, firstStamp) || compareStrings(first.id, second.id);
}

/** Appends the first free number to the name, and adds the new key to `usedKeys`. */
function assignFreeName(craft: Craft, usedKeys: Set<string>): Craft {
  let renamedCraft = craft;
  for (let number = 2; usedKeys.has(getCraftNaturalKey(renamedCraft)); number++) {
    renamedCraft = { ...craft, name: `${craft.name} (${number})` };
  }
  usedKeys.add(getCraftNaturalKey(renamedCraft));
  // A stamp 1 ms after the previous one is the same on every device, and loses to a user's rename.
  return { ...renamedCraft, ...stampFields('craft', craft, ['name'], EPOCH) };
}

/** A craft that `isDeleted` on this device joins its successor, which raises a question of its own. */
export function listNameCollisions(
  idMatches: readonly RowMatch<Craft>[],
  isDeleted: (craft: Craft) => boolean,
): NameCollision[] {
  const matchesByKey = groupBy(idMatches, ({ row }) => getCraftNaturalKey(row));
  const usedKeys = new Set(matchesByKey.keys());
  const collidingGroups = [...matchesByKey.values()].filter(matches =>
    holdsDistinctCraft(matches, isDeleted),
  );
  return collidingGroups.map(matches => {
    const [{ id, name }, ...otherCraft] = matches.map(({ row }) => row).sort(compareNamingOrder);
    return { id, name, renamedCraft: otherCraft.map(craft => assignFreeName(craft, usedKeys)) };
  });
}

/** Renames the craft of each collision, except those that the user says are one craft. */
export function separateCollidingCraft(
  idMatches: readonly RowMatch<Craft>[],
  collisions: readonly NameCollision[],
  joinedCollisionIds: readonly string[],
): RowMatch<Craft>[] {
  const renamedCraft = collisions
    .filter(({ id }) => !joinedCollisionIds.includes(id))
    .flatMap(collision => collision.renamedCraft);
  return idMatches.map(match => ({
    ...match,
    row: renamedCraft.find(({ id }) => id === match.row.id) ?? match.row,
  }));
}
