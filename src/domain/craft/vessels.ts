import type { Craft } from '../../types/entities';
import { groupBy } from '../../utils/collections';
import { normalizeName, sortByName } from '../text/names';

// Vessels have no table: a vessel is the craft that share a normalised vessel name.

/** Identifies a vessel in routes and query keys. It is '' for craft without a vessel name. */
export function getVesselKey(craft: Pick<Craft, 'vesselName'>): string {
  return normalizeName(craft.vesselName);
}

/** Returns one spelling of each vessel name in use, in natural order. */
export function listVesselNames(craftList: readonly Craft[]): string[] {
  const vessels = Array.from(groupBy(craftList, getVesselKey).values(), ([craft]) => ({
    name: craft.vesselName,
  }));
  return sortByName(vessels)
    .map(({ name }) => name)
    .filter(name => name !== '');
}

export function listVesselCraftNames(allCraft: readonly Craft[], vesselName: string): string[] {
  const vesselKey = getVesselKey({ vesselName });
  return allCraft.filter(craft => getVesselKey(craft) === vesselKey).map(({ name }) => name);
}

/** Returns `vesselName` as the vessel's craft already spell it, if it has any. */
export function getVesselSpelling(allCraft: readonly Craft[], vesselName: string): string {
  const vesselKey = getVesselKey({ vesselName });
  return allCraft.find(craft => getVesselKey(craft) === vesselKey)?.vesselName ?? vesselName;
}
