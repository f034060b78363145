import type { Craft, Defect } from '../../types/entities';
import type { InspectionLogEntry } from './dueInspections';

export type ReportedDefect = Pick<Defect, 'id' | 'title' | 'reportedAt'>;

export interface InspectionHistoryData {
  craft: Craft;
  /** The latest first. */
  records: InspectionLogEntry[];
  defects: ReportedDefect[];
}

export interface InspectionRecordData {
  craft: Craft;
  record: InspectionLogEntry;
  /** True if a due date would change without the record. */
  isSettingDueDate: boolean;
}
