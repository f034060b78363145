import { partition } from 'es-toolkit';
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
import { getVesselKey } from './vessels';

export const DEFAULT_INSPECTION_INTERVAL_DAYS = 7;
export const MAX_INSPECTION_INTERVAL_DAYS = 366;
export const MAX_SCHEDULE_INTERVAL_MONTHS = 120;
export const MAX_PERSON_CAPACITY = 999;
export const MAX_CRAFT_NAME_LENGTH = 60;

export const vesselNameSchema =
  buildTextSchema(MAX_CRAFT_NAME_LENGTH).overwrite(collapseWhitespace);
export const intervalMonthsSchema = buildIntegerSchema(1, MAX_SCHEDULE_INTERVAL_MONTHS);
export const copyCountSchema = buildIntegerSchema(1, 99);

const craftFormSchema = z.object({
  name: buildRequiredTextSchema(MAX_CRAFT_NAME_LENGTH),
  type: z.enum(CRAFT_TYPES),
  side: z.enum(CRAFT_SIDES),
  vesselName: vesselNameSchema,
  personCapacity: buildOptionalIntegerSchema(1, MAX_PERSON_CAPACITY),
  inspectionIntervalDays: buildIntegerSchema(1, MAX_INSPECTION_INTERVAL_DAYS),
  copyCount: copyCountSchema,
  schedules: z.array(
    z.object({
      kind: z.enum(SCHEDULE_KINDS),
      isEnabled: z.boolean(),
      intervalMonths: intervalMonthsSchema,
    }),
  ),
});

export type CraftFormValues = z.input<typeof craftFormSchema>;
export type CraftFormOutput = z.output<typeof craftFormSchema>;
export type CraftInput = Omit<CraftFormOutput, 'copyCount'>;

/** Refuses a craft that has the natural key of one of `otherCraft`. */
export function buildCraftFormSchema(
  otherCraft: readonly Craft[],
): z.ZodType<CraftFormOutput, CraftFormValues> {
  return craftFormSchema.refine(
    input => !otherCraft.map(getCraftNaturalKey).includes(getCraftNaturalKey(input)),
    { path: ['name'], ...attachMessage('craft.form.duplicate') },
  );
}

/** Accepts the name of another vessel, which joins the two, unless they have a craft in common. */
export function buildVesselRenameSchema(
  allCraft: readonly Craft[],
  vesselKey: string,
): z.ZodType<string, string> {
  const [vesselCraft, otherCraft] = partition(allCraft, craft => getVesselKey(craft) === vesselKey);
  const otherKeys = otherCraft.map(getCraftNaturalKey);
  return buildRequiredTextSchema(MAX_CRAFT_NAME_LENGTH).refine(
    vesselName =>
      !vesselCraft.some(craft => otherKeys.includes(getCraftNaturalKey({ ...craft, vesselName }))),
    attachMessage('craft.renameVessel.duplicate'),
  );
}

/** Returns the sides that hold at least one craft, in the order of `CRAFT_SIDES`. */
export function listOccupiedSides(craftList: readonly Pick<Craft, 'side'>[]): CraftSide[] {
  return CRAFT_SIDES.filter(side => craftList.some(craft => craft.side === side));
}
