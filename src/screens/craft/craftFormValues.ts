import {
  DEFAULT_INSPECTION_INTERVAL_DAYS,
  type CraftFormValues,
} from '../../domain/craft/craftForm';
import { getVesselKey } from '../../domain/craft/vessels';
import { DEFAULT_INTERVAL_MONTHS } from '../../domain/inspections/dueInspections';
import { suggestNextName } from '../../domain/text/names';
import type { CraftFormData } from '../../hooks/useCraft';
import { SCHEDULE_KINDS } from '../../types/entities';

/** Without a default vessel, a new craft joins the vessel that Home shows. */
function getInitialVesselName(
  { allCraft, defaultVessel }: CraftFormData,
  shownVesselKey: string | null,
): string {
  const shownCraft =
    allCraft.find(craft => getVesselKey(craft) === shownVesselKey) ?? allCraft.at(0);
  return defaultVessel || (shownCraft?.vesselName ?? '');
}

export function getInitialCraftValues(
  data: CraftFormData,
  shownVesselKey: string | null,
): CraftFormValues {
  const { craft, schedules } = data;
  const type = craft?.type ?? 'LIFEBOAT';
  return {
    name: craft?.name ?? '',
    type,
    side: craft?.side ?? 'PORT',
    vesselName: craft?.vesselName ?? getInitialVesselName(data, shownVesselKey),
    personCapacity: String(craft?.personCapacity ?? ''),
    inspectionIntervalDays: String(
      craft?.inspectionIntervalDays ?? DEFAULT_INSPECTION_INTERVAL_DAYS,
    ),
    schedules: SCHEDULE_KINDS.map(kind => {
      const schedule = schedules.find(candidate => candidate.kind === kind);
      return {
        kind,
        isEnabled: schedule?.isEnabled ?? false,
        intervalMonths: String(schedule?.intervalMonths ?? DEFAULT_INTERVAL_MONTHS[type][kind]),
      };
    }),
  };
}

/** Returns the values of the original craft under the next free name. */
export function getCopiedCraftValues(data: CraftFormData): CraftFormValues {
  const values = getInitialCraftValues(data, null);
  const vesselCraft = data.allCraft.filter(craft => getVesselKey(craft) === getVesselKey(values));
  return {
    ...values,
    name: suggestNextName(
      values.name,
      vesselCraft.map(({ name }) => name),
    ),
  };
}
