import { CRAFT_SIDES, CRAFT_TYPES, type Craft } from '../../types/entities';
import {
  CREATION_TIME_FIELD,
  defineEnum,
  defineField,
  defineText,
  makeOptional,
  type TableDefinition,
} from '../records/definitions';
import { MAX_INTERVAL_DAYS, nameSchema, positiveCountSchema } from '../records/valueSchemas';
import { normalizeName } from '../text/names';

/** Two craft with the same natural key are duplicates, which a merge joins. */
export function getCraftNaturalKey(
  craft: Pick<Craft, 'vesselName' | 'name' | 'side' | 'type'>,
): string {
  return JSON.stringify([
    normalizeName(craft.vesselName),
    normalizeName(craft.name),
    craft.side,
    craft.type,
  ]);
}

export const CRAFT_TABLE: TableDefinition<Craft> = {
  fields: {
    name: defineField(nameSchema, 'backup.fields.name'),
    vesselName: defineText('backup.fields.vesselName'),
    type: defineEnum(CRAFT_TYPES, 'backup.fields.type', type => `craft.types.${type}`),
    side: defineEnum(CRAFT_SIDES, 'backup.fields.side', side => `craft.sides.${side}`),
    personCapacity: makeOptional(defineField(positiveCountSchema, 'backup.fields.personCapacity')),
    inspectionIntervalDays: defineField(
      positiveCountSchema.max(MAX_INTERVAL_DAYS),
      'backup.fields.inspectionIntervalDays',
    ),
    createdAt: CREATION_TIME_FIELD,
  },
  nameFieldName: 'name',
  getNaturalKey: getCraftNaturalKey,
};
