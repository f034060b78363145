import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { GearEntry, GearItem, StockLot } from '../../types/entities';
import {
  CREATION_TIME_FIELD,
  defineDate,
  defineField,
  defineFlag,
  defineList,
  defineParent,
  defineText,
  makeOptional,
  type TableDefinition,
} from '../records/definitions';
import { countSchema, dateSchema, instantSchema, nameSchema } from '../records/valueSchemas';
import { compareStrings, normalizeName } from '../text/names';
import { formatDate } from '../time/dates';
import { mergeWithAdditions } from './additions';

const lotsSchema = z
  .array(z.object({ quantity: countSchema, expiresAt: dateSchema }))
  .overwrite(lots =>
    lots.sort((first, second) => compareStrings(first.expiresAt, second.expiresAt)),
  );

const stockLotsSchema = z.array(
  z.object({ quantity: countSchema, expiresAt: dateSchema.nullable() }),
);

function formatLot({ quantity, expiresAt }: StockLot, t: TFunction): string {
  return expiresAt === null
    ? t('gear.counts.dateMissing', { count: quantity })
    : t('backup.values.lot', { quantity, date: formatDate(expiresAt) });
}

/** Words the result of `listStockLots` for the merge review. It is not a stored field. */
export const STOCK_FIELD = defineList(stockLotsSchema, 'backup.fields.lots', (lots, t) =>
  lots.map(lot => formatLot(lot, t)).join(', '),
);

export const GEAR_ITEM_TABLE: TableDefinition<GearItem> = {
  fields: {
    name: defineField(nameSchema, 'backup.fields.name'),
    unit: defineText('backup.fields.unit'),
    requiredQty: defineField(countSchema, null),
    hasExpiry: defineFlag('backup.fields.hasExpiry'),
    starterKey: makeOptional(defineField(nameSchema, null)),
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
    countedLots: { ...defineList(stockLotsSchema, null), stampFieldName: 'quantity' },
    addedStock: {
      schema: z.object({ lots: stockLotsSchema, totalQty: countSchema }).nullable(),
      labelKey: null,
      storage: 'JSON',
      mergeRule: 'NEWEST',
      defaultValue: null,
    },
    expiresAt: makeOptional(defineDate('backup.fields.expiresAt')),
    lots: { ...defineList(lotsSchema, null), stampFieldName: 'expiresAt' },
    requiredQty: defineField(countSchema, 'backup.fields.requiredQty'),
  },
  nameFieldName: 'gearItemId',
  getNaturalKey: ({ gearItemId, craftId }) => `${gearItemId}/${craftId}`,
  uniqueFieldNames: ['gearItemId', 'craftId'],
  mergeRows: mergeWithAdditions,
};
