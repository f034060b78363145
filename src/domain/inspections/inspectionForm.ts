import { z } from 'zod';
import { INSPECTION_KINDS, type CalendarDate, type InspectionRecord } from '../../types/entities';
import {
  attachMessage,
  buildPastDateSchema,
  buildTextSchema,
  craftIdsSchema,
} from '../text/validation';
import { getLatestValidDate } from './dueInspections';

export const MAX_INSPECTION_NOTES_LENGTH = 4000;
export const MAX_INSPECTOR_NAME_LENGTH = 80;
export const MAX_ENGINE_RUN_MINUTES = 999;

export const inspectorNameSchema = buildTextSchema(MAX_INSPECTOR_NAME_LENGTH);

/** The fields that a round and a quick record share. */
export interface InspectionSetup extends Pick<
  InspectionRecord,
  'inspectedAt' | 'inspectionKinds' | 'inspectorName'
> {
  craftIds: string[];
}

export type InspectionInput = InspectionSetup & Pick<InspectionRecord, 'isSkipped' | 'notes'>;

/** A record from across the date line may keep its date, which is tomorrow on this device. */
export function getMaximumDate(recordDate: CalendarDate, today: CalendarDate): CalendarDate {
  return recordDate === getLatestValidDate(today) ? recordDate : today;
}

const setupSchema = z.object({
  craftIds: craftIdsSchema,
  inspectionKinds: z
    .array(z.enum(INSPECTION_KINDS))
    // A fixed order makes equal selections compare as equal.
    .overwrite(kinds => INSPECTION_KINDS.filter(kind => kinds.includes(kind)))
    .refine(kinds => kinds.length > 0, attachMessage('inspections.form.kindRequired')),
  inspectorName: inspectorNameSchema,
});

export function buildInspectionFormSchema(
  maximumDate: CalendarDate,
): z.ZodType<InspectionInput, InspectionInput> {
  return setupSchema
    .extend({
      inspectedAt: buildPastDateSchema(maximumDate),
      isSkipped: z.boolean(),
      notes: buildTextSchema(MAX_INSPECTION_NOTES_LENGTH),
    })
    .refine(input => !input.isSkipped || input.notes !== '', {
      path: ['notes'],
      ...attachMessage('inspections.form.reasonRequired'),
    });
}

export function buildRoundSetupSchema(
  today: CalendarDate,
): z.ZodType<InspectionSetup, InspectionSetup> {
  return setupSchema.extend({ inspectedAt: buildPastDateSchema(today) });
}
