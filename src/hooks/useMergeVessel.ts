import { listCraft } from '../database/craft/craftRepository';
import { getVesselKey } from '../domain/craft/vessels';
import { listRowIds } from '../domain/records/recordSets';
import { sortByName } from '../domain/text/names';
import type { Craft } from '../types/entities';
import { useServices } from './useServices';
import { useStores } from './useStores';

/** Home falls back to the first vessel by name if no craft has `vesselKey`. */
function listShownCraft(craftList: readonly Craft[], vesselKey: string | null): Craft[] {
  const vesselKeys = sortByName(craftList.map(craft => ({ name: getVesselKey(craft) }))).map(
    ({ name }) => name,
  );
  const shownKey = vesselKeys.find(key => key === vesselKey) ?? vesselKeys[0];
  return craftList.filter(craft => getVesselKey(craft) === shownKey);
}

/**
 * Returns a function that runs an import and keeps Home on the vessel that it showed before, also
 * if the import renames that vessel or adds one that sorts earlier.
 */
export function useKeepShownVessel(): (runImport: () => Promise<void>) => Promise<void> {
  const { database } = useServices();
  const { preferences } = useStores();

  return async runImport => {
    const shownCraft = listShownCraft(await listCraft(database), preferences.getState().vesselKey);
    await runImport();
    const shownIds = new Set(shownCraft.map(({ id }) => id));
    const vesselKeys = (await listCraft(database))
      .filter(craft => listRowIds(craft).some(id => shownIds.has(id)))
      .map(getVesselKey);
    if (vesselKeys.length > 0) {
      const previousKey = getVesselKey(shownCraft[0]);
      preferences.setState({
        vesselKey: vesselKeys.includes(previousKey) ? previousKey : vesselKeys[0],
      });
    }
  };
}
