import { z } from 'zod';
import { groupBy } from '../../utils/collections';
import {
  attachMessage,
  buildIntegerSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  buildUniqueNameSchema,
  craftIdsSchema,
} from '../text/validation';
import { areUnitsDifferent, findItemByName, type GearItemSummary } from './gearPlans';
import type { GearEntryWithItem } from './gearStatus';

export const MAX_QUANTITY = 9999;
const MAX_NAME_LENGTH = 80;
const MAX_UNIT_LENGTH = 20;

export const quantitySchema = buildIntegerSchema(0, MAX_QUANTITY);

const gearItemSchema = z.object({
  name: buildRequiredTextSchema(MAX_NAME_LENGTH),
  unit: buildTextSchema(MAX_UNIT_LENGTH),
  requiredQty: quantitySchema,
  hasExpiry: z.boolean(),
  /** The craft that get a new entry. */
  craftIds: craftIdsSchema,
});

export type GearItemFormValues = z.input<typeof gearItemSchema>;
export type GearItemInput = z.output<typeof gearItemSchema>;

/** The name of one of `items` is accepted with that item's unit: the item is then reused. */
export function buildNewGearItemSchema(
  items: readonly GearItemSummary[],
): z.ZodType<GearItemInput, GearItemFormValues> {
  return gearItemSchema.superRefine(({ name, unit }, context) => {
    const item = findItemByName(items, name);
    if (item && areUnitsDifferent(item.unit, unit)) {
      context.addIssue({
        code: 'custom',
        path: ['name'],
        ...attachMessage('gear.itemForm.unitConflict', { name: item.name, unit: item.unit }),
      });
    }
  });
}

export function buildEditGearItemSchema(
  otherItemNames: readonly string[],
): z.ZodType<GearItemInput, GearItemFormValues> {
  return gearItemSchema.extend({
    name: buildUniqueNameSchema(MAX_NAME_LENGTH, otherItemNames),
    craftIds: z.array(z.string()),
  });
}

export const gearEntryFormSchema = z
  .object({
    quantity: quantitySchema,
    requiredQty: quantitySchema,
    expiresAt: z.string().nullable(),
    /** The entries of other craft that received the same delivery. */
    deliveryEntryIds: z.array(z.string()),
    isQuantityDelivered: z.boolean(),
  })
  .refine(
    input =>
      input.deliveryEntryIds.length === 0 || input.expiresAt !== null || input.isQuantityDelivered,
    {
      path: ['expiresAt'],
      ...attachMessage('gear.delivery.dateRequired'),
    },
  );

export type GearEntryFormValues = z.input<typeof gearEntryFormSchema>;
export type GearEntryInput = z.output<typeof gearEntryFormSchema>;

/** Returns the most frequent required quantity among `entries`, an item's entries on one vessel. */
export function getVesselRequiredQty(entries: readonly GearEntryWithItem[]): number {
  const groups = [...groupBy(entries, entry => entry.requiredQty).values()];
  return groups.sort((first, second) => second.length - first.length)[0][0].requiredQty;
}
