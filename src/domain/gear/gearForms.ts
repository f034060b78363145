import { z } from 'zod';
import {
  attachMessage,
  buildIntegerSchema,
  buildRequiredTextSchema,
  buildTextSchema,
  buildUniqueNameSchema,
  craftIdsSchema,
} from '../text/validation';
import { areUnitsDifferent, findItemByName } from './gearPlans';
import type { GearItemFormData } from './gearViews';
import { MAX_QUANTITY } from './lots';

export const MAX_ITEM_NAME_LENGTH = 80;
export const MAX_UNIT_LENGTH = 20;

export const quantitySchema = buildIntegerSchema(0, MAX_QUANTITY);

const gearItemSchema = z.object({
  name: buildRequiredTextSchema(MAX_ITEM_NAME_LENGTH),
  unit: buildTextSchema(MAX_UNIT_LENGTH),
  requiredQty: quantitySchema,
  hasExpiry: z.boolean(),
  /** The craft that get a new entry. */
  craftIds: craftIdsSchema,
});

export type GearItemFormValues = z.input<typeof gearItemSchema>;
export type GearItemInput = z.output<typeof gearItemSchema>;

/** The name of one of `items` is accepted with that item's unit: the item is then reused. */
export function buildGearItemSchema({
  items,
  entries,
  vesselItemIds,
}: GearItemFormData): z.ZodType<GearItemInput, GearItemFormValues> {
  const editedItemId = entries.at(0)?.gearItemId;
  const otherItems = items.filter(({ id }) => id !== editedItemId);
  const vesselItems = otherItems.filter(({ id }) => vesselItemIds.includes(id));
  const editSchema = gearItemSchema.extend({
    name: buildUniqueNameSchema(
      MAX_ITEM_NAME_LENGTH,
      vesselItems.map(({ name }) => name),
    ),
    craftIds: z.array(z.string()),
  });
  return (editedItemId ? editSchema : gearItemSchema).superRefine(({ name, unit }, context) => {
    const item = findItemByName(otherItems, name);
    if (item && areUnitsDifferent(item.unit, unit)) {
      context.addIssue({
        code: 'custom',
        path: ['name'],
        ...attachMessage('gear.itemForm.unitConflict', { name: item.name, unit: item.unit }),
      });
    }
  });
}
