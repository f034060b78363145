import { omit } from 'es-toolkit';
import type {
  CalendarDate,
  Craft,
  GearEntry,
  GearItem,
  InspectionRecord,
  Instant,
  RecordSet,
} from '../../types/entities';
import { groupByCraftId, indexById } from '../../utils/collections';
import { findStarterKey } from '../gear/starterGear';
import { STARTER_CHECKS } from '../inspections/starterChecks';
import { EPOCH } from '../records/stamps';
import { MAX_ID_LENGTH } from '../records/valueSchemas';

type Format1Craft = Craft & { lastInspectionAt: CalendarDate | null };
type Format1GearEntry = Omit<GearEntry, 'requiredQty' | 'countedAt'> & {
  requiredQtyOverride: number | null;
};

/** The tables that the upgrade changes. A field that format 2 adds holds its default value. */
export interface Format1Tables {
  craft: Format1Craft[];
  gearItems: GearItem[];
  gearEntries: Format1GearEntry[];
  inspectionRecords: InspectionRecord[];
}

function getLatest(instants: (Instant | undefined)[]): Instant | undefined {
  return instants.filter(Boolean).sort().at(-1);
}

/** `item` is undefined in a file that the integrity check is about to refuse. */
function upgradeGearEntry(
  { requiredQtyOverride, ...entry }: Format1GearEntry,
  item: GearItem | undefined,
): GearEntry {
  const { requiredQtyOverride: overrideStamp, ...stamps } = entry.fieldUpdatedAt;
  const requiredQtyStamp =
    requiredQtyOverride === null
      ? getLatest([overrideStamp, item?.fieldUpdatedAt.requiredQty])
      : overrideStamp;
  const unstampedCountAt =
    entry.quantity > 0 ? getLatest([entry.updatedAt, item?.createdAt]) : null;
  return {
    ...entry,
    requiredQty: requiredQtyOverride ?? item?.requiredQty ?? 0,
    countedAt: stamps.quantity ?? unstampedCountAt ?? null,
    fieldUpdatedAt: requiredQtyStamp ? { ...stamps, requiredQty: requiredQtyStamp } : stamps,
  };
}

/** Returns a record for a `lastInspectionAt` that none of the craft's `records` accounts for. */
function listMissingRecords(
  { id: craftId, lastInspectionAt }: Format1Craft,
  records: readonly InspectionRecord[],
): InspectionRecord[] {
  if (lastInspectionAt === null) {
    return [];
  }
  const id = `${lastInspectionAt}.${craftId}`.slice(0, MAX_ID_LENGTH);
  const isRecorded = records
    .filter(record => !record.isSkipped && record.inspectionKinds.includes('ROUTINE'))
    .some(({ inspectedAt, isVoided }) =>
      isVoided ? inspectedAt === lastInspectionAt : inspectedAt >= lastInspectionAt,
    );
  const record: InspectionRecord = {
    id,
    updatedAt: EPOCH,
    fieldUpdatedAt: {},
    craftId,
    inspectedAt: lastInspectionAt,
    notes: '',
    inspectionKinds: ['ROUTINE'],
    inspectorName: '',
    checkResults: [],
    engineRunMinutes: null,
    isSkipped: false,
    isVoided: false,
  };
  return isRecorded ? [] : [record];
}

/**
 * Converts rows of format 1 for migration 002 and for an import alike. It reads no clock and creates
 * no random id, so that two devices that upgrade separately get equal rows.
 */
export function upgradeFormat1(
  tables: Format1Tables,
): Pick<RecordSet, keyof Format1Tables | 'checkItems'> {
  const { craft, gearItems, gearEntries, inspectionRecords } = tables;
  const itemsById = indexById(gearItems);
  const recordsByCraftId = groupByCraftId(inspectionRecords);
  return {
    craft: craft.map(row => omit(row, ['lastInspectionAt'])),
    checkItems: [...STARTER_CHECKS],
    gearItems: gearItems.map(item => ({ ...item, starterKey: findStarterKey(item) })),
    gearEntries: gearEntries.map(entry => upgradeGearEntry(entry, itemsById.get(entry.gearItemId))),
    inspectionRecords: [
      ...inspectionRecords,
      ...craft.flatMap(row => listMissingRecords(row, recordsByCraftId.get(row.id) ?? [])),
    ],
  };
}
