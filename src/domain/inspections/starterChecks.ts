import {
  CRAFT_TYPES,
  type CheckItem,
  type CraftType,
  type InspectionKind,
} from '../../types/entities';
import { EPOCH } from '../records/stamps';

// Editable starting points after SOLAS III/20.6 and 20.7 and common practice. The upgrade to format 2
// adds them, and an id comes from the index, so this list must never be reordered or reworded.
const CHECKS: [InspectionKind, string, CraftType?][] = [
  ['ROUTINE', 'Hull, canopy and hatches'],
  ['ROUTINE', 'Hooks and release gear reset'],
  ['ROUTINE', 'Davit, falls and gripes'],
  ['ROUTINE', 'Engine starts and runs'],
  ['ROUTINE', 'Gearbox ahead and astern'],
  ['ROUTINE', 'Moved from stowed position', 'LIFEBOAT'],
  ['ROUTINE', 'Tubes inflated', 'FRC'],
  ['MONTHLY', 'Turned out from stowed position', 'LIFEBOAT'],
  ['MONTHLY', 'Equipment complete and in order'],
  ['MONTHLY', 'Batteries and charger'],
  ['MONTHLY', 'Fuel, oil and coolant'],
  ['MONTHLY', 'Steering'],
  ['MONTHLY', 'Lights'],
  ['MONTHLY', 'Winch brake and limit switches'],
  ['MONTHLY', 'Markings and reflective tape'],
  ['LAUNCH', 'Lowered with the brake holding'],
  ['LAUNCH', 'Released and manoeuvred'],
  ['LAUNCH', 'No leaks, bilge pump works'],
  ['LAUNCH', 'Recovered, hooks reset and secured'],
];

/** The ids are the same on every device, so a merge matches these rows even after a rewording. */
export const STARTER_CHECKS: readonly CheckItem[] = CHECKS.map(
  ([inspectionKind, name, craftType], index) => ({
    id: `00000000-0000-4000-8000-000000000${101 + index}`,
    updatedAt: EPOCH,
    fieldUpdatedAt: {},
    aliasIds: [],
    name,
    inspectionKind,
    craftTypes: craftType ? [craftType] : [...CRAFT_TYPES],
    sortOrder: index,
    isEnabled: true,
  }),
);
