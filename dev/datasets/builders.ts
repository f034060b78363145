import { findStarterKey } from '../../src/domain/gear/starterGear';
import { EPOCH } from '../../src/domain/records/stamps';
import type {
  AliasedRecord,
  CheckItem,
  ChecklistDoc,
  Craft,
  Defect,
  DefectUpdate,
  Department,
  GearEntry,
  GearItem,
  InspectionRecord,
  InspectionSchedule,
  Photo,
  StampedRecord,
} from '../../src/types/entities';
import { createId } from '../../src/utils/ids';

// Builders supply defaults, so that a dataset or a test states only the values that matter to it.

/** The departments that the first migration seeds. */
export const DEPARTMENT_IDS = {
  Deck: '00000000-0000-4000-8000-000000000001',
  Engine: '00000000-0000-4000-8000-000000000002',
  Safety: '00000000-0000-4000-8000-000000000003',
} as const;

const DEFAULT_DATE = '2027-03-10';
const DEFAULT_INSTANT = `${DEFAULT_DATE}T08:00:00.000Z`;

function buildStampedRecord(): StampedRecord {
  return { id: createId(), updatedAt: EPOCH, fieldUpdatedAt: {} };
}

function buildAliasedRecord(): AliasedRecord {
  return { ...buildStampedRecord(), aliasIds: [] };
}

export function buildCraft(fields: Partial<Craft> = {}): Craft {
  return {
    ...buildAliasedRecord(),
    name: 'LB1',
    type: 'LIFEBOAT',
    side: 'PORT',
    vesselName: 'MV Aurora',
    inspectionIntervalDays: 7,
    personCapacity: null,
    createdAt: DEFAULT_INSTANT,
    ...fields,
  };
}

export function buildDepartment(fields: Partial<Department> = {}): Department {
  return { ...buildAliasedRecord(), name: 'Electrical', sortOrder: 3, ...fields };
}

export function buildDefect(fields: Partial<Defect> = {}): Defect {
  return {
    ...buildStampedRecord(),
    craftId: createId(),
    title: 'Release cable stiff',
    notes: '',
    departmentId: null,
    workOrderNo: null,
    isCritical: false,
    status: fields.completedAt ? 'COMPLETED' : 'ACTIVE',
    reportedAt: DEFAULT_DATE,
    completedAt: null,
    dueAt: null,
    checkItemId: null,
    notesAncestorStamps: [],
    createdAt: DEFAULT_INSTANT,
    ...fields,
  };
}

export function buildDefectUpdate(fields: Partial<DefectUpdate> = {}): DefectUpdate {
  return {
    ...buildStampedRecord(),
    defectId: createId(),
    kind: 'NOTE',
    text: 'Cable greased',
    authorName: '',
    writtenAt: DEFAULT_DATE,
    photoId: null,
    isVoided: false,
    createdAt: DEFAULT_INSTANT,
    ...fields,
  };
}

export function buildCheckItem(fields: Partial<CheckItem> = {}): CheckItem {
  return {
    ...buildAliasedRecord(),
    name: 'Drain plugs in place',
    inspectionKind: 'ROUTINE',
    craftTypes: ['LIFEBOAT', 'FRC'],
    sortOrder: 100,
    isEnabled: true,
    ...fields,
  };
}

export function buildPhoto(fields: Partial<Photo> = {}): Photo {
  return {
    ...buildStampedRecord(),
    defectId: createId(),
    fileName: `${createId()}.jpg`,
    caption: null,
    width: 1600,
    height: 1200,
    markup: [],
    isInReport: false,
    createdAt: DEFAULT_INSTANT,
    ...fields,
  };
}

export function buildGearItem(fields: Partial<GearItem> = {}): GearItem {
  return {
    ...buildAliasedRecord(),
    name: 'Hand flares',
    unit: 'pcs',
    requiredQty: 6,
    hasExpiry: false,
    starterKey: findStarterKey({ name: 'Hand flares', unit: 'pcs', ...fields }),
    createdAt: DEFAULT_INSTANT,
    ...fields,
  };
}

export function buildGearEntry(fields: Partial<GearEntry> = {}): GearEntry {
  return {
    ...buildAliasedRecord(),
    gearItemId: createId(),
    craftId: createId(),
    quantity: 6,
    countedAt: '2027-03-01T08:00:00.000Z',
    countedLots: [],
    addedStock: null,
    requiredQty: 6,
    expiresAt: null,
    lots: [],
    ...fields,
  };
}

export function buildInspectionRecord(fields: Partial<InspectionRecord> = {}): InspectionRecord {
  return {
    ...buildStampedRecord(),
    craftId: createId(),
    inspectedAt: DEFAULT_DATE,
    notes: '',
    inspectionKinds: ['ROUTINE'],
    inspectorName: '',
    checkResults: [],
    engineRunMinutes: null,
    isSkipped: false,
    isVoided: false,
    ...fields,
  };
}

export function buildInspectionSchedule(
  fields: Partial<InspectionSchedule> = {},
): InspectionSchedule {
  return {
    ...buildAliasedRecord(),
    craftId: createId(),
    kind: 'LAUNCH',
    intervalMonths: 3,
    isEnabled: true,
    ...fields,
  };
}

export function buildChecklistDoc(fields: Partial<ChecklistDoc> = {}): ChecklistDoc {
  return {
    ...buildAliasedRecord(),
    displayName: 'Weekly checks',
    fileName: `${createId()}.pdf`,
    sizeBytes: 1024,
    importedAt: DEFAULT_INSTANT,
    ...fields,
  };
}
