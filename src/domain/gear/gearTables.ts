import type { GearEntry, GearItem } from '../../types/entities';
import {
  CREATION_TIME_FIELD,
  defineDate,
  defineField,
  defineFlag,
  defineParent,
  defineText,
  makeOptional,
  type TableDefinition,
} from '../records/definitions';
import { countSchema, instantSchema, nameSchema } from '../records/valueSchemas';
import { normalizeName } from '../text/names';

export const GEAR_ITEM_TABLE: TableDefinition<GearItem> = {
  fields: {
    name: defineField(nameSchema, 'backup.fields.name'),
    unit: defineText('backup.fields.unit'),
    requiredQty: defineField(countSchema, null),
    hasExpiry: defineFlag('backup.fields.hasExpiry'),
    createdAt: CREATION_TIME_FIELD,
  },
  nameFieldName: 'name',
  getNaturalKey: ({ name }) => normalizeName(name),
};

export const GEAR_ENTRY_TABLE: TableDefinition<GearEntry> = {
  fields: {
    gearItemId: defineParent('gearItems'),
    craftId: defineParent('craft'),
    quantity: defineField(countSchema, 'backup.fields.quantity'),
    countedAt: { ...makeOptional(defineField(instantSchema, null)), stampFieldName: 'quantity' },
    expiresAt: makeOptional(defineDate('backup.fields.expiresAt')),
    requiredQty: defineField(countSchema, 'backup.fields.requiredQty'),
  },
  nameFieldName: 'gearItemId',
  getNaturalKey: ({ gearItemId, craftId }) => `${gearItemId}/${craftId}`,
  uniqueFieldNames: ['gearItemId', 'craftId'],
};
