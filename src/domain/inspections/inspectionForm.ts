import { z } from 'zod';
import { INSPECTION_KINDS, type CalendarDate, type InspectionRecord } from '../../types/entities';
import {
  attachMessage,
  buildPastDateSchema,
  buildTextSchema,
  craftIdsSchema,
} from '../text/validation';

export const MAX_INSPECTION_NOTES_LENGTH = 4000;

export const inspectorNameSchema = buildTextSchema(80);

export interface InspectionInput extends Pick<
  InspectionRecord,
  'inspectedAt' | 'inspectionKinds' | 'inspectorName' | 'isSkipped' | 'notes'
> {
  craftIds: string[];
}

export function buildInspectionFormSchema(
  today: CalendarDate,
): z.ZodType<InspectionInput, InspectionInput> {
  return z
    .object({
      craftIds: craftIdsSchema,
      inspectedAt: buildPastDateSchema(today),
      inspectionKinds: z
        .array(z.enum(INSPECTION_KINDS))
        // A fixed order makes equal selections compare as equal.
        .overwrite(kinds => INSPECTION_KINDS.filter(kind => kinds.includes(kind)))
        .refine(kinds => kinds.length > 0, attachMessage('inspections.form.kindRequired')),
      inspectorName: inspectorNameSchema,
      isSkipped: z.boolean(),
      notes: buildTextSchema(MAX_INSPECTION_NOTES_LENGTH),
    })
    .refine(input => !input.isSkipped || input.notes !== '', {
      path: ['notes'],
      ...attachMessage('inspections.form.reasonRequired'),
    });
}
