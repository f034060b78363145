import { deburr, uniqBy } from 'es-toolkit';
import type { Craft } from '../../types/entities';
import { getVesselKey } from '../craft/vessels';
import { stampFields } from '../records/stamps';
import { sortByName } from '../text/names';
import type { RowMatch } from './matchRows';
import type { MergeInput } from './mergeAnswers';

/** Matches "mv", "m/v" and "m.v.", and the same forms of the other common ship prefixes. */
const SHIP_PREFIX_PATTERN = /^(m[./]?[stvy]|s[./]?s|r[./]?v)\b/;
const SEPARATOR_PATTERN = /[\s./'’"_-]/g;

export interface Vessel {
  key: string;
  /** '' for craft without a vessel name. */
  name: string;
}

/** A vessel of the file that this device does not know by that name. */
export interface UnknownVessel extends Vessel {
  /** The local vessels that it could be. */
  candidates: Vessel[];
  /** True if a name is blank, the names are alike or one replaced the other: the user must answer. */
  isAmbiguous: boolean;
}

function listVessels(craftList: readonly Craft[]): Vessel[] {
  const vessels = craftList.map(craft => ({ key: getVesselKey(craft), name: craft.vesselName }));
  return sortByName(uniqBy(vessels, vessel => vessel.key));
}

/** Also true if a name is blank, because every text includes ''. */
function isSimilarVessel(vessel: Vessel, otherVessel: Vessel): boolean {
  const [stem, otherStem] = [vessel, otherVessel].map(({ key }) =>
    deburr(key).replace(SHIP_PREFIX_PATTERN, '').replace(SEPARATOR_PATTERN, ''),
  );
  return stem.includes(otherStem) || otherStem.includes(stem);
}

/** `idMatches` have renames applied, so a vessel that the other device renamed whole is known. */
export function listUnknownVessels(
  idMatches: readonly RowMatch<Craft>[],
  localCraft: readonly Craft[],
): UnknownVessel[] {
  const localKeys = new Set(localCraft.map(getVesselKey));
  const isKnown = ({ row }: RowMatch<Craft>): boolean => localKeys.has(getVesselKey(row));
  const localVessels = listVessels(idMatches.filter(isKnown).map(({ row }) => row));
  // A file that holds two vessels says that they are two.
  const incomingKeys = new Set(idMatches.flatMap(match => match.incomingRows).map(getVesselKey));
  const absentVessels = localVessels.filter(({ key }) => !incomingKeys.has(key));

  if (localVessels.length === 0) {
    return [];
  }
  const unknownCraft = idMatches.filter(match => !isKnown(match)).map(({ row }) => row);
  return listVessels(unknownCraft).map(vessel => {
    const previousKeys = idMatches
      .filter(({ row }) => getVesselKey(row) === vessel.key)
      .flatMap(match => match.localRows.map(getVesselKey));
    const similarVessels = absentVessels.filter(
      other => previousKeys.includes(other.key) || isSimilarVessel(vessel, other),
    );
    const isAmbiguous = similarVessels.length > 0;
    // A misspelt name is not similar by this rule, so a device with one vessel always offers it.
    const candidates = localVessels.length === 1 ? absentVessels : similarVessels;
    return { ...vessel, candidates, isAmbiguous };
  });
}

/**
 * Gives one name to the vessels that the user says are the same ship, so that their craft can join.
 * The local name stays, unless it is blank or the other device has renamed the vessel.
 */
export function joinVessels(
  idMatches: RowMatch<Craft>[],
  { sameVesselKeys, now }: MergeInput,
): RowMatch<Craft>[] {
  let matches = idMatches;
  for (const [incomingKey, localKey] of sameVesselKeys) {
    const incomingMatches = matches.filter(({ row }) => getVesselKey(row) === incomingKey);
    const localMatches = matches.filter(({ row }) => getVesselKey(row) === localKey);
    if (incomingMatches.length === 0 || localMatches.length === 0) {
      continue;
    }
    const isRenamed = incomingMatches.some(match => match.localRows.length > 0);
    const keepsIncomingName = localKey === '' || (isRenamed && incomingKey !== '');
    const { vesselName } = (keepsIncomingName ? incomingMatches : localMatches)[0].row;
    // The craft that keep their name are stamped too. If both devices answer, each for its own
    // spelling, the later answer then names the whole ship.
    const shipMatches = new Set([...incomingMatches, ...localMatches]);
    matches = matches.map(match => {
      const stamps = stampFields('craft', match.row, ['vesselName'], now);
      return shipMatches.has(match)
        ? { ...match, row: { ...match.row, vesselName, ...stamps } }
        : match;
    });
  }
  return matches;
}
