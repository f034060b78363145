import { getNextPosition } from '../../domain/craft/craftCopies';
import {
  DEFAULT_INSPECTION_INTERVAL_DAYS,
  type CraftFormValues,
} from '../../domain/craft/craftForm';
import { getVesselKey, listVesselCraftNames } from '../../domain/craft/vessels';
import { DEFAULT_INTERVAL_MONTHS } from '../../domain/inspections/dueInspections';
import type { CraftFormData } from '../../hooks/useCraft';
import { SCHEDULE_KINDS } from '../../types/entities';

export function getInitialCraftValues(
  data: CraftFormData,
  shownVesselKey?: string,
): CraftFormValues {
  const { craft, schedules } = data;
  const shownVesselName = data.allCraft.find(
    other => getVesselKey(other) === shownVesselKey,
  )?.vesselName;
  const type = craft?.type ?? 'LIFEBOAT';
  return {
    name: craft?.name ?? '',
    type,
    side: craft?.side ?? 'PORT',
    vesselName: craft?.vesselName ?? (shownVesselName || data.defaultVessel),
    personCapacity: String(craft?.personCapacity ?? ''),
    inspectionIntervalDays: String(
      craft?.inspectionIntervalDays ?? DEFAULT_INSPECTION_INTERVAL_DAYS,
    ),
    copyCount: '1',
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

/** Returns the values of the original craft under the next free name and its side. */
export function getCopiedCraftValues(data: CraftFormData): CraftFormValues {
  const values = getInitialCraftValues(data);
  return {
    ...values,
    ...getNextPosition(values, listVesselCraftNames(data.allCraft, values.vesselName)),
  };
}
