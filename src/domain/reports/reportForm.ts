import { z } from 'zod';
import type { CalendarDate } from '../../types/entities';
import { inspectorNameSchema } from '../inspections/inspectionForm';
import { attachMessage, craftIdsSchema } from '../text/validation';
import type { ReportRequest } from './reportModel';
import { getPresetPeriod, type Period, type ReportOptions, type WorkList } from './reportOptions';
import type { Signatures } from './signatures';

function isPeriodInOrder(period: Period | null): boolean {
  return !period?.startDate || period.startDate <= period.endDate;
}

export const reportFormSchema = z.object({
  inspectorName: inspectorNameSchema,
  content: z.object({
    craftIds: craftIdsSchema,
    options: z.custom<ReportOptions>(),
    /** Replaces the preset's period once the user picks a date. */
    customPeriod: z
      .custom<Period | null>()
      .refine(isPeriodInOrder, attachMessage('reports.periodReversed')),
    isRecordsOnly: z.boolean(),
    workList: z.custom<WorkList | null>(),
  }),
});

export type ReportFormValues = z.infer<typeof reportFormSchema>;

export function toReportRequest(
  { inspectorName, content }: ReportFormValues,
  today: CalendarDate,
  signatures: Signatures = {},
): ReportRequest {
  const { craftIds, customPeriod, isRecordsOnly, workList } = content;
  const { periodPreset, ...switches } = content.options;
  return {
    ...switches,
    craftIds,
    inspectorName,
    isRecordsOnly,
    workList,
    signatures,
    period: customPeriod ?? getPresetPeriod(periodPreset, today),
  };
}
