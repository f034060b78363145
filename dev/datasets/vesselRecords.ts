import { BLANK_STOCK, listStockLots } from '../../src/domain/gear/lots';
import { getStarterQuantity, STARTER_ITEMS } from '../../src/domain/gear/starterGear';
import { planStockChange } from '../../src/domain/gear/stockChanges';
import { DEFAULT_INTERVAL_MONTHS } from '../../src/domain/inspections/dueInspections';
import { STARTER_CHECKS } from '../../src/domain/inspections/starterChecks';
import { addDays } from '../../src/domain/time/dates';
import {
  SCHEDULE_KINDS,
  type CalendarDate,
  type Craft,
  type Defect,
  type DefectUpdate,
  type GearEntry,
  type GearItem,
  type InspectionKind,
  type InspectionRecord,
  type InspectionSchedule,
  type Instant,
  type Photo,
  type RecordSet,
} from '../../src/types/entities';
import { createId } from '../../src/utils/ids';
import {
  buildDefect,
  buildDefectUpdate,
  buildGearEntry,
  buildGearItem,
  buildInspectionRecord,
  buildInspectionSchedule,
  buildPhoto,
  DEPARTMENT_IDS,
} from './builders';
import type { DefectSample } from './defectSamples';
import type { DrawingName } from './drawings';

export type VesselRecords = Omit<RecordSet, 'departments' | 'checkItems' | 'checklistDocs'>;

const INSPECTION_NOTES: Record<InspectionKind, string> = {
  ROUTINE: '',
  MONTHLY: 'Turned out. Equipment counted.',
  LAUNCH: 'Launched and manoeuvred for 20 minutes with the assigned crew.',
  ANNUAL: 'Thorough examination by the maker’s service engineer.',
  FIVE_YEARLY: 'Release gear overhauled, falls renewed, load test passed.',
};

/** A sample photo's file name starts with the name of its drawing. */
export function getDrawingName(photo: Photo): DrawingName {
  return photo.fileName.split('-')[0] as DrawingName;
}

/** A defect with a work order has a spare on order, and a completed one has a close-out. */
function buildSampleUpdates({
  id: defectId,
  reportedAt,
  completedAt,
  workOrderNo,
  isCritical,
}: Defect): DefectUpdate[] {
  const buildUpdate = (writtenAt: CalendarDate, fields: Partial<DefectUpdate>): DefectUpdate =>
    buildDefectUpdate({ defectId, writtenAt, createdAt: `${writtenAt}T11:00:00.000Z`, ...fields });
  return [
    isCritical &&
      buildUpdate(reportedAt, {
        kind: 'TEMPORARY_REPAIR',
        text: 'Cleaned, greased and tested. Master informed.',
        authorName: 'Bosun',
      }),
    workOrderNo &&
      buildUpdate(reportedAt, {
        kind: 'SPARE_ORDERED',
        text: 'Requisition sent, for delivery in Rotterdam.',
        authorName: 'Chief Officer',
        createdAt: `${reportedAt}T11:30:00.000Z`,
      }),
    completedAt &&
      buildUpdate(completedAt.slice(0, 10), {
        kind: 'COMPLETED',
        text: 'Repaired and function tested.',
        authorName: 'Second Engineer',
        createdAt: completedAt,
      }),
  ].filter((update): update is DefectUpdate => Boolean(update));
}

export function buildSampleDefect(
  sample: DefectSample,
  fields: Partial<Defect> & Pick<Defect, 'reportedAt'>,
): { defect: Defect; photos: Photo[]; updates: DefectUpdate[] } {
  const { title, notes, isCritical = false } = sample;
  const createdAt = `${fields.reportedAt}T09:00:00.000Z`;
  const defect = buildDefect({
    title,
    notes,
    isCritical,
    departmentId: DEPARTMENT_IDS[sample.department],
    createdAt,
    ...fields,
  });
  const photos = sample.drawings.map((drawing, index) =>
    buildPhoto({
      defectId: defect.id,
      fileName: `${drawing}-${createId()}.jpg`,
      createdAt: `${fields.reportedAt}T09:00:0${index}.000Z`,
      ...(index === 0 && sample.firstPhoto),
    }),
  );
  return { defect, photos, updates: buildSampleUpdates(defect) };
}

/** Gives every craft its full starter list. `getEntryFields` then sets dates and shortages. */
export function buildFullGear(
  craftList: Craft[],
  countedAt: Instant,
  getEntryFields: (craft: Craft, item: GearItem, requiredQty: number) => Partial<GearEntry>,
): Pick<RecordSet, 'gearItems' | 'gearEntries'> {
  const gearItems: GearItem[] = [];
  const gearEntries: GearEntry[] = [];
  for (const starterItem of STARTER_ITEMS) {
    const { name, unit, hasExpiry = false } = starterItem;
    const lines = craftList
      .map(craft => ({ craft, quantity: getStarterQuantity(starterItem, craft) ?? 0 }))
      .filter(({ quantity }) => quantity > 0);
    const item = buildGearItem({
      name,
      unit,
      hasExpiry,
      requiredQty: lines[0].quantity,
      createdAt: craftList[0].createdAt,
    });
    gearItems.push(item);
    for (const { craft, quantity } of lines) {
      const entry = buildGearEntry({
        gearItemId: item.id,
        craftId: craft.id,
        quantity,
        requiredQty: quantity,
        countedAt,
        ...getEntryFields(craft, item, quantity),
      });
      gearEntries.push({ ...entry, ...planStockChange(BLANK_STOCK, listStockLots(entry)) });
    }
  }
  return { gearItems, gearEntries };
}

export function buildAllSchedules(craft: Craft): InspectionSchedule[] {
  return SCHEDULE_KINDS.map(kind =>
    buildInspectionSchedule({
      craftId: craft.id,
      kind,
      intervalMonths: DEFAULT_INTERVAL_MONTHS[craft.type][kind],
    }),
  );
}

export function buildSampleInspection(
  craft: Craft,
  inspectedAt: CalendarDate,
  inspectionKinds: InspectionKind[],
): InspectionRecord {
  const mainKind = inspectionKinds[inspectionKinds.length - 1];
  const inspectorName = mainKind === 'ROUTINE' ? 'Third Officer' : 'Chief Officer';
  return buildInspectionRecord({
    craftId: craft.id,
    inspectedAt,
    inspectionKinds,
    inspectorName,
    notes: INSPECTION_NOTES[mainKind],
    checkResults: STARTER_CHECKS.filter(
      check =>
        inspectionKinds.includes(check.inspectionKind) && check.craftTypes.includes(craft.type),
    ).map(({ id, name }) => ({ checkItemId: id, name, result: 'OK' })),
    engineRunMinutes: inspectionKinds.includes('ROUTINE') ? 5 : null,
  });
}

/** Counts back from `lastDate`. Some visits are also a monthly inspection or a launch. */
export function buildWeeklyInspections(
  craft: Craft,
  lastDate: CalendarDate,
  weekCount: number,
): InspectionRecord[] {
  const launchIntervalWeeks = craft.type === 'FRC' ? 4 : 12;
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const kinds: InspectionKind[] = ['ROUTINE'];
    if (weekIndex % 4 === 2) {
      kinds.push('MONTHLY');
    }
    if ((weekIndex + 6) % launchIntervalWeeks === 0) {
      kinds.push('LAUNCH');
    }
    return buildSampleInspection(craft, addDays(lastDate, -7 * weekIndex), kinds);
  });
}
