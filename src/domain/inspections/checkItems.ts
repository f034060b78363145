import { z } from 'zod';
import {
  CRAFT_TYPES,
  INSPECTION_KINDS,
  type CheckItem,
  type CraftType,
  type InspectionKind,
} from '../../types/entities';
import { isNameInUse, listOtherNames } from '../text/names';
import { attachMessage, buildRequiredTextSchema } from '../text/validation';

export const MAX_CHECK_NAME_LENGTH = 120;

export type CheckItemInput = Pick<
  CheckItem,
  'name' | 'inspectionKind' | 'craftTypes' | 'isEnabled'
>;

export function selectChecksOfKind(
  checkItems: readonly CheckItem[],
  kind: InspectionKind,
): CheckItem[] {
  return checkItems.filter(check => check.inspectionKind === kind);
}

/** Returns the enabled checks of `kinds` that apply to `craftType`, kind by kind. */
export function selectCraftChecks(
  checkItems: readonly CheckItem[],
  kinds: readonly InspectionKind[],
  craftType: CraftType,
): CheckItem[] {
  return kinds
    .flatMap(kind => selectChecksOfKind(checkItems, kind))
    .filter(check => check.isEnabled && check.craftTypes.includes(craftType));
}

/** A name is unique within its kind. `checkItemId` is undefined for a new check. */
export function buildCheckItemSchema(
  checkItems: readonly CheckItem[],
  checkItemId: string | undefined,
): z.ZodType<CheckItemInput, CheckItemInput> {
  return z
    .object({
      name: buildRequiredTextSchema(MAX_CHECK_NAME_LENGTH, 'inspections.checks.nameRequired'),
      inspectionKind: z.enum(INSPECTION_KINDS),
      craftTypes: z
        .array(z.enum(CRAFT_TYPES))
        // A fixed order makes equal selections compare as equal.
        .overwrite(types => CRAFT_TYPES.filter(type => types.includes(type)))
        .refine(types => types.length > 0, attachMessage('inspections.checks.typeRequired')),
      isEnabled: z.boolean(),
    })
    .refine(
      ({ name, inspectionKind }) =>
        !isNameInUse(
          name,
          listOtherNames(selectChecksOfKind(checkItems, inspectionKind), checkItemId),
        ),
      { path: ['name'], ...attachMessage('inspections.checks.duplicateName') },
    );
}
