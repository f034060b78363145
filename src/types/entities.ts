/** A day without a time zone, as `YYYY-MM-DD`. String comparison gives chronological order. */
export type CalendarDate = string;

/** A point in time as `Date.toISOString()` prints it. String comparison gives chronological order. */
export type Instant = string;

export const CRAFT_TYPES = ['LIFEBOAT', 'FRC'] as const;
export const CRAFT_SIDES = ['PORT', 'STBD', 'AFT', 'OTHER'] as const;
export const DEFECT_STATUSES = ['ACTIVE', 'COMPLETED'] as const;
export const SCHEDULE_KINDS = ['MONTHLY', 'LAUNCH', 'ANNUAL', 'FIVE_YEARLY'] as const;
export const INSPECTION_KINDS = ['ROUTINE', ...SCHEDULE_KINDS] as const;
export const DEFECT_UPDATE_KINDS = [
  'NOTE',
  'SPARE_ORDERED',
  'TEMPORARY_REPAIR',
  'COMPLETED',
  'REOPENED',
  'MOVED',
  'REPLACED_NOTES',
] as const;
export const CHECK_OUTCOMES = ['OK', 'FAULT', 'NOT_APPLICABLE'] as const;
export const MARKUP_KINDS = ['ARROW', 'CIRCLE', 'FREEHAND'] as const;
export const MARKUP_COLORS = ['YELLOW', 'WHITE', 'CYAN', 'GREEN'] as const;

export type CraftType = (typeof CRAFT_TYPES)[number];
export type CraftSide = (typeof CRAFT_SIDES)[number];
export type DefectStatus = (typeof DEFECT_STATUSES)[number];
export type ScheduleKind = (typeof SCHEDULE_KINDS)[number];
export type InspectionKind = (typeof INSPECTION_KINDS)[number];
export type DefectUpdateKind = (typeof DEFECT_UPDATE_KINDS)[number];
export type CheckOutcome = (typeof CHECK_OUTCOMES)[number];
export type MarkupKind = (typeof MARKUP_KINDS)[number];
export type MarkupColor = (typeof MARKUP_COLORS)[number];

/** A row that backups carry and merge field by field. */
export interface StampedRecord {
  id: string;
  updatedAt: Instant;
  /** When a user last set each field. A missing key stands for the epoch: no user set the value. */
  fieldUpdatedAt: Partial<Record<string, Instant>>;
}

/** A row with a natural key, which two devices can create independently. */
export interface AliasedRecord extends StampedRecord {
  /** Ids of the rows that a merge joined into this row. */
  aliasIds: string[];
}

export interface Craft extends AliasedRecord {
  name: string;
  type: CraftType;
  side: CraftSide;
  vesselName: string;
  inspectionIntervalDays: number;
  personCapacity: number | null;
  createdAt: Instant;
}

export interface Defect extends StampedRecord {
  craftId: string;
  title: string;
  notes: string;
  departmentId: string | null;
  workOrderNo: string | null;
  isCritical: boolean;
  status: DefectStatus;
  reportedAt: CalendarDate;
  completedAt: Instant | null;
  /** The "Fix by" date. */
  dueAt: CalendarDate | null;
  /** The check that found the defect. */
  checkItemId: string | null;
  /** The stamps of the earlier texts that `notes` descends from. */
  notesAncestorStamps: Instant[];
  createdAt: Instant;
}

/** One line of a defect's timeline. It is removed by setting `isVoided`, and never edited. */
export interface DefectUpdate extends StampedRecord {
  defectId: string;
  kind: DefectUpdateKind;
  text: string;
  authorName: string;
  writtenAt: CalendarDate;
  /** One of the defect's photos. */
  photoId: string | null;
  isVoided: boolean;
  createdAt: Instant;
}

/** `x` and `y` are fractions, from 0 to 1, of the image's width and height. */
export interface MarkupPoint {
  x: number;
  y: number;
}

export interface MarkupShape {
  kind: MarkupKind;
  color: MarkupColor;
  /** ARROW: tail and tip. CIRCLE: both ends of a diameter. FREEHAND: every point of the stroke. */
  points: MarkupPoint[];
}

export interface Photo extends StampedRecord {
  defectId: string;
  fileName: string;
  caption: string | null;
  width: number;
  height: number;
  markup: MarkupShape[];
  /** True when the user chose this photo for the report. See `selectReportPhotos`. */
  isInReport: boolean;
  /** The photos of a defect are ordered by `createdAt`, then by `id`. */
  createdAt: Instant;
}

export interface Department extends AliasedRecord {
  name: string;
  sortOrder: number;
}

export interface GearItem extends AliasedRecord {
  name: string;
  unit: string;
  /** Only prefills forms. Each entry has its own. */
  requiredQty: number;
  hasExpiry: boolean;
  /** The name of the starter item whose capacity rule applies, whatever this item is renamed to. */
  starterKey: string | null;
  createdAt: Instant;
}

export interface GearLot {
  quantity: number;
  expiresAt: CalendarDate;
}

/** A part of an entry's stock. `expiresAt` is null for stock without a date. */
export interface StockLot {
  quantity: number;
  expiresAt: CalendarDate | null;
}

/** The lots that were added to an entry since its count, and its total with them. */
export interface GearAddedStock {
  lots: StockLot[];
  totalQty: number;
}

export interface GearEntry extends AliasedRecord {
  gearItemId: string;
  craftId: string;
  quantity: number;
  /** Null until a user counts the entry, and for an imported quantity without a date. */
  countedAt: Instant | null;
  /** What a count found of each date. It limits the lot of that date. */
  countedLots: StockLot[];
  addedStock: GearAddedStock | null;
  requiredQty: number;
  /** The earliest date of `lots`. Without lots, the date of all stock. */
  expiresAt: CalendarDate | null;
  /** In date order. Read the stock through `listStockLots`. */
  lots: GearLot[];
}

export interface CheckItem extends AliasedRecord {
  name: string;
  inspectionKind: InspectionKind;
  craftTypes: CraftType[];
  sortOrder: number;
  isEnabled: boolean;
}

export interface CheckResult {
  checkItemId: string;
  /** The wording of the check on the day of the inspection. */
  name: string;
  result: CheckOutcome;
}

export interface InspectionRecord extends StampedRecord {
  craftId: string;
  inspectedAt: CalendarDate;
  /** Holds the reason when `isSkipped` is true. */
  notes: string;
  inspectionKinds: InspectionKind[];
  inspectorName: string;
  checkResults: CheckResult[];
  engineRunMinutes: number | null;
  isSkipped: boolean;
  isVoided: boolean;
}

export interface InspectionSchedule extends AliasedRecord {
  craftId: string;
  kind: ScheduleKind;
  intervalMonths: number;
  isEnabled: boolean;
}

export interface ChecklistDoc extends AliasedRecord {
  displayName: string;
  fileName: string;
  sizeBytes: number;
  importedAt: Instant;
}

export interface ScheduledReminder {
  id: string;
  kind: 'INSPECTION' | 'GEAR_EXPIRY' | 'DEFECT_DUE';
  targetId: string;
  /** Tells the dates of one target apart, such as its lots or its kinds of inspection. */
  targetKey: string;
  fireAt: Instant;
  osNotificationId: string;
}

export interface Settings {
  reminderHour: number;
  reminderMinute: number;
  expiryWarnDays: number;
  defaultVessel: string;
  disclaimerAccepted: boolean;
  deviceId: string;
}

/** The record type of each mergeable table. The keys name both SQL tables and backup arrays. */
export interface RecordTables {
  craft: Craft;
  departments: Department;
  checkItems: CheckItem;
  defects: Defect;
  photos: Photo;
  defectUpdates: DefectUpdate;
  gearItems: GearItem;
  gearEntries: GearEntry;
  inspectionRecords: InspectionRecord;
  inspectionSchedules: InspectionSchedule;
  checklistDocs: ChecklistDoc;
}

export type RecordTableName = keyof RecordTables;

/** The rows of every mergeable table. */
export type RecordSet = { [Table in RecordTableName]: RecordTables[Table][] };

/** The id, or an alias, of a row that the user deleted on this device. */
export interface DeletedId {
  id: string;
  tableName: RecordTableName;
  /** Recognises the same record when another device has it under another id. */
  naturalKey: string | null;
}

/** A single row that describes this device. An import never replaces it. */
export interface BackupState {
  /** Null until the user replaces the device's own name. */
  deviceName: string | null;
  /** Null if no record has changed since the last full export. */
  lastChangeAt: Instant | null;
  lastFullExportAt: Instant | null;
}

export type ImportOperation = 'MERGE' | 'RESTORE' | 'SPREADSHEET';
