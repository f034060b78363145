import type { Craft, Defect, Department } from '../../types/entities';
import type { FormPhoto, PhotoImage } from '../photos/formPhotos';
import type { DefectDraft } from './defectChanges';
import type { DefectRow } from './defectFilter';
import type { DefectFormValues } from './defectForm';
import type { UpdateLine, UpdateRow } from './defectUpdates';
import type { UpdateFormValues } from './updateForm';

// The data that the defect and department screens load.

export interface DefectFormParams {
  craftId: string;
  /** Absent for a new defect. */
  defectId?: string;
  /** The draft of a new defect to continue. An existing defect's draft has the defect's id. */
  draftId?: string;
  /** Prefills the title of a new defect. */
  title?: string;
  /** Links a new defect to the check that found it. */
  checkItemId?: string;
}

export interface DefectFormData {
  craft: Craft;
  /** The other craft of the same vessel. */
  otherCraft: Craft[];
  departments: Department[];
  defect: Defect | null;
  /** Oldest first. */
  updates: UpdateRow[];
  /** The check that a new defect is linked to. */
  checkItemId: string | null;
  /** The values that changes are measured against: the stored defect, or a blank form. */
  baseValues: DefectFormValues;
  /** `baseValues` with the draft applied. */
  initialValues: DefectFormValues;
  restoredDraftId: string | undefined;
}

export interface UpdateFormData {
  craft: Craft;
  defect: Defect;
  /** Oldest first. */
  updates: UpdateRow[];
  photos: FormPhoto[];
  draftValues: UpdateFormValues | undefined;
}

export interface RecoverableDraft {
  draft: DefectDraft;
  /** Null if the draft's craft or defect has been deleted. */
  craft: Craft | null;
}

export interface DefectListItem extends DefectRow {
  firstPhoto: (PhotoImage & { photoCount: number }) | null;
  latestUpdate: UpdateLine | null;
}

export type DepartmentUsage = Department & { defectCount: number };
