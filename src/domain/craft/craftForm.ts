import { z } from 'zod';
import {
  CRAFT_SIDES,
  CRAFT_TYPES,
  SCHEDULE_KINDS,
  type Craft,
  type CraftSide,
} from '../../types/entities';
import { collapseWhitespace } from '../text/names';
import {
  attachMessage,
  buildIntegerSchema,
  buildOptionalIntegerSchema,
  buildRequiredTextSchema,
  buildTextSchema,
} from '../text/validation';
import { getCraftNaturalKey } from './craftTable';

export const DEFAULT_INSPECTION_INTERVAL_DAYS = 7;
export const MAX_PERSON_CAPACITY = 999;
const MAX_NAME_LENGTH = 60;

export const vesselNameSchema = buildTextSchema(MAX_NAME_LENGTH).overwrite(collapseWhitespace);
export const intervalMonthsSchema = buildIntegerSchema(1, 120);

const craftFormSchema = z.object({
  name: buildRequiredTextSchema(MAX_NAME_LENGTH),
  type: z.enum(CRAFT_TYPES),
  side: z.enum(CRAFT_SIDES),
  vesselName: vesselNameSchema,
  personCapacity: buildOptionalIntegerSchema(1, MAX_PERSON_CAPACITY),
  inspectionIntervalDays: buildIntegerSchema(1, 366),
  schedules: z.array(
    z.object({
      kind: z.enum(SCHEDULE_KINDS),
      isEnabled: z.boolean(),
      intervalMonths: intervalMonthsSchema,
    }),
  ),
});

export type CraftFormValues = z.input<typeof craftFormSchema>;
export type CraftInput = z.output<typeof craftFormSchema>;

/** Refuses a craft that has the natural key of one of `otherCraft`. */
export function buildCraftFormSchema(
  otherCraft: readonly Craft[],
): z.ZodType<CraftInput, CraftFormValues> {
  return craftFormSchema.refine(
    input => !otherCraft.map(getCraftNaturalKey).includes(getCraftNaturalKey(input)),
    { path: ['name'], ...attachMessage('craft.form.duplicate') },
  );
}

/** Returns the sides that hold at least one craft, in the order of `CRAFT_SIDES`. */
export function listOccupiedSides(craftList: readonly Pick<Craft, 'side'>[]): CraftSide[] {
  return CRAFT_SIDES.filter(side => craftList.some(craft => craft.side === side));
}
