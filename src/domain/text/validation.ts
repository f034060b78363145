import type { ParseKeys } from 'i18next';
import { z } from 'zod';
import type { CalendarDate } from '../../types/entities';
import { collapseWhitespace, isNameInUse } from './names';

/** The i18next key, and its placeholder values, that a form shows under an invalid field. */
export type ValidationMessage = {
  messageKey: ParseKeys;
  values?: Record<string, string | number>;
};

/** Returns the options for zod's `refine` that attach a user's message to the check. */
export function attachMessage(
  messageKey: ValidationMessage['messageKey'],
  values?: ValidationMessage['values'],
): { params: ValidationMessage } {
  return { params: { messageKey, values } };
}

/** Trimmed text that may be empty and may contain line breaks. */
export function buildTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(text => text.length <= maxLength, attachMessage('validation.tooLong', { maxLength }));
}

/** One non-empty line of text. */
export function buildRequiredTextSchema(
  maxLength: number,
  requiredMessageKey: ParseKeys = 'validation.nameRequired',
): z.ZodString {
  return buildTextSchema(maxLength)
    .overwrite(collapseWhitespace)
    .refine(text => text !== '', attachMessage(requiredMessageKey));
}

/** A name that differs from each of `usedNames` after normalisation. */
export function buildUniqueNameSchema(
  maxLength: number,
  usedNames: readonly string[],
): z.ZodString {
  return buildRequiredTextSchema(maxLength).refine(
    name => !isNameInUse(name, usedNames),
    attachMessage('validation.duplicateName'),
  );
}

export function buildPastDateSchema(today: CalendarDate): z.ZodString {
  return z.string().refine(date => date <= today, attachMessage('validation.futureDate'));
}

/** NFKC converts the full-width digits of East Asian keyboards. */
const numberTextSchema = z.string().normalize('NFKC').trim();

function isIntegerInRange(text: string, min: number, max: number): boolean {
  return /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
}

/** Parses the text of a number field. `min` and `max` are inclusive. */
export function buildIntegerSchema(min: number, max: number): z.ZodType<number, string> {
  return numberTextSchema
    .refine(
      text => isIntegerInRange(text, min, max),
      attachMessage('validation.integer', { min, max }),
    )
    .transform(Number);
}

/** Like `buildIntegerSchema`, but an empty field gives null. */
export function buildOptionalIntegerSchema(
  min: number,
  max: number,
): z.ZodType<number | null, string> {
  return numberTextSchema
    .refine(
      text => text === '' || isIntegerInRange(text, min, max),
      attachMessage('validation.integer', { min, max }),
    )
    .transform(text => (text === '' ? null : Number(text)));
}

export const craftIdsSchema = z
  .array(z.string())
  .refine(craftIds => craftIds.length > 0, attachMessage('validation.craftRequired'));
