import { z } from 'zod';
import { DEFECT_STATUSES, type CalendarDate, type Defect, type Photo } from '../../types/entities';
import type { FormPhoto } from '../photos/formPhotos';
import {
  attachMessage,
  buildPastDateSchema,
  buildRequiredTextSchema,
  buildTextSchema,
} from '../text/validation';

export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 4000;
export const MAX_WORK_ORDER_LENGTH = 60;

export interface DefectFields extends Pick<
  Defect,
  'title' | 'notes' | 'departmentId' | 'isCritical' | 'status' | 'reportedAt' | 'dueAt'
> {
  workOrderNo: string;
  isOnOtherCraft: boolean;
  /** Further craft that each get their own copy of a new defect, without its photos. */
  otherCraftIds: string[];
}

export interface DefectFormValues extends DefectFields {
  photos: FormPhoto[];
}

/** `latestReportedAt` is today for a new defect, and the stored date for an existing one. */
export function buildDefectFormSchema(
  latestReportedAt: CalendarDate,
): z.ZodType<DefectFormValues, DefectFormValues> {
  return z
    .object({
      title: buildRequiredTextSchema(MAX_TITLE_LENGTH, 'defects.form.titleRequired'),
      notes: buildTextSchema(MAX_NOTES_LENGTH),
      departmentId: z.string().nullable(),
      workOrderNo: buildTextSchema(MAX_WORK_ORDER_LENGTH),
      isCritical: z.boolean(),
      status: z.enum(DEFECT_STATUSES),
      reportedAt: buildPastDateSchema(latestReportedAt),
      dueAt: z.string().nullable(),
      isOnOtherCraft: z.boolean(),
      otherCraftIds: z.array(z.string()),
      photos: z.custom<FormPhoto[]>(),
    })
    .refine(values => !values.isOnOtherCraft || values.otherCraftIds.length > 0, {
      path: ['otherCraftIds'],
      ...attachMessage('validation.craftRequired'),
    });
}

export function getBlankDefectValues(reportedAt: CalendarDate): DefectFormValues {
  return {
    title: '',
    notes: '',
    departmentId: null,
    workOrderNo: '',
    isCritical: false,
    status: 'ACTIVE',
    reportedAt,
    dueAt: null,
    isOnOtherCraft: false,
    otherCraftIds: [],
    photos: [],
  };
}

export function toFormPhoto({
  id,
  fileName,
  width,
  height,
  caption,
  markup,
  isInReport,
}: Photo): FormPhoto {
  return { id, fileName, width, height, caption, markup, isInReport };
}

export function getStoredDefectValues(defect: Defect, photos: readonly Photo[]): DefectFormValues {
  const { title, notes, departmentId, isCritical, status, reportedAt, dueAt } = defect;
  return {
    title,
    notes,
    departmentId,
    workOrderNo: defect.workOrderNo ?? '',
    isCritical,
    status,
    reportedAt,
    dueAt,
    isOnOtherCraft: false,
    otherCraftIds: [],
    photos: photos.map(toFormPhoto),
  };
}
