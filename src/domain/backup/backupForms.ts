import { z } from 'zod';
import { isSameName } from '../text/names';
import { attachMessage, buildRequiredTextSchema } from '../text/validation';

const MAX_DEVICE_NAME_LENGTH = 60;

export const deviceNameSchema = buildRequiredTextSchema(MAX_DEVICE_NAME_LENGTH);

/** Whether today's date on this device is right. */
export const DATE_ANSWERS = ['RIGHT', 'WRONG'] as const;
export type DateAnswer = (typeof DATE_ANSWERS)[number];

interface RestoreForm {
  confirmation: string;
  dateAnswer: DateAnswer | null;
}

export function buildRestoreFormSchema(requires: {
  confirmation: boolean;
  dateAnswer: boolean;
}): z.ZodType<RestoreForm, RestoreForm> {
  return z.object({
    dateAnswer: z
      .enum(DATE_ANSWERS)
      .nullable()
      .refine(
        answer => !requires.dateAnswer || answer !== null,
        attachMessage('backup.restore.dateAnswerRequired'),
      ),
    confirmation: z
      .string()
      .refine(
        text => !requires.confirmation || isSameName(text, 'RESTORE'),
        attachMessage('backup.restore.wordRequired'),
      ),
  });
}
