import { z } from 'zod';
import type { CalendarDate } from '../../types/entities';
import type { DefectFilter } from '../defects/defectFilter';
import { inspectorNameSchema } from '../inspections/inspectionForm';
import { attachMessage, craftIdsSchema } from '../text/validation';
import type { ReportRequest } from './reportModel';
import { getPresetPeriod, type Period, type ReportOptions } from './reportOptions';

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
    defectFilter: z.custom<DefectFilter>(),
  }),
});

export type ReportFormValues = z.infer<typeof reportFormSchema>;

export function toReportRequest(
  { inspectorName, content }: ReportFormValues,
  today: CalendarDate,
): ReportRequest {
  const { craftIds, customPeriod, defectFilter } = content;
  const { periodPreset, ...switches } = content.options;
  return {
    ...switches,
    craftIds,
    inspectorName,
    defectFilter,
    period: customPeriod ?? getPresetPeriod(periodPreset, today),
  };
}
