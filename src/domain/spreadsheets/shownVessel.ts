import { getVesselKey } from '../craft/vessels';
import type { DeviceData } from '../records/recordSets';
import { sortByName } from '../text/names';

/** Returns the name of the vessel that Home shows, or the default vessel of a device without craft. */
export function getShownVesselName(
  { records, settings }: DeviceData,
  shownVesselKey: string | null,
): string {
  const vessels = sortByName(
    records.craft.map(craft => ({ name: craft.vesselName, key: getVesselKey(craft) })),
  );
  const vessel = vessels.find(({ key }) => key === shownVesselKey) ?? vessels.at(0);
  return vessel?.name ?? settings.defaultVessel;
}
