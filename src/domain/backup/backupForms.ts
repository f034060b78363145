import { z } from 'zod';
import { isSameName } from '../text/names';
import { attachMessage, buildRequiredTextSchema } from '../text/validation';

const MAX_DEVICE_NAME_LENGTH = 60;

export const deviceNameSchema = buildRequiredTextSchema(MAX_DEVICE_NAME_LENGTH);

export const restoreFormSchema = z.object({
  confirmation: z
    .string()
    .refine(text => isSameName(text, 'RESTORE'), attachMessage('backup.restore.wordRequired')),
});
