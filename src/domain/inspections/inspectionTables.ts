import { z } from 'zod';
import {
  CHECK_OUTCOMES,
  CRAFT_TYPES,
  INSPECTION_KINDS,
  SCHEDULE_KINDS,
  type CheckItem,
  type InspectionRecord,
  type InspectionSchedule,
} from '../../types/entities';
import {
  defineDate,
  defineEnum,
  defineField,
  defineFlag,
  defineList,
  defineParent,
  defineText,
  makeOptional,
  type TableDefinition,
} from '../records/definitions';
import {
  countSchema,
  idSchema,
  integerSchema,
  nameSchema,
  positiveCountSchema,
} from '../records/valueSchemas';
import { normalizeName } from '../text/names';

/** Keeps date arithmetic in range. */
const MAX_INTERVAL_MONTHS = 1_200;

const checkResultsSchema = z.array(
  z.object({ checkItemId: idSchema, name: nameSchema, result: z.enum(CHECK_OUTCOMES) }),
);

export const CHECK_ITEM_TABLE: TableDefinition<CheckItem> = {
  fields: {
    name: defineField(nameSchema, 'backup.fields.name'),
    inspectionKind: defineEnum(
      INSPECTION_KINDS,
      'backup.fields.inspectionKinds',
      kind => `inspections.kinds.${kind}`,
    ),
    craftTypes: {
      ...defineList(z.array(z.enum(CRAFT_TYPES)), 'backup.fields.type', (types, t) =>
        types.map(type => t(`craft.types.${type}`)).join(', '),
      ),
      defaultValue: [...CRAFT_TYPES],
    },
    sortOrder: defineField(integerSchema, null),
    isEnabled: { ...defineFlag('backup.fields.isCheckEnabled'), defaultValue: true },
  },
  nameFieldName: 'name',
  getNaturalKey: ({ inspectionKind, name }) => `${inspectionKind}/${normalizeName(name)}`,
};

export const INSPECTION_RECORD_TABLE: TableDefinition<InspectionRecord> = {
  fields: {
    craftId: defineParent('craft'),
    notes: defineText('backup.fields.notes'),
    inspectedAt: defineDate('backup.fields.inspectedAt'),
    inspectionKinds: {
      ...defineList(
        z.array(z.enum(INSPECTION_KINDS)).min(1),
        'backup.fields.inspectionKinds',
        (kinds, t) => kinds.map(kind => t(`inspections.shortKinds.${kind}`)).join(', '),
      ),
      defaultValue: ['ROUTINE'],
    },
    inspectorName: defineText('backup.fields.inspectorName'),
    checkResults: defineList(checkResultsSchema, 'backup.fields.checkResults', (results, t) =>
      t('backup.values.checkCount', { count: results.length }),
    ),
    engineRunMinutes: makeOptional(defineField(countSchema, 'backup.fields.engineRunMinutes')),
    isSkipped: defineFlag('backup.fields.isSkipped'),
    isVoided: defineFlag('backup.fields.isVoided'),
  },
  nameFieldName: 'inspectedAt',
};

export const SCHEDULE_TABLE: TableDefinition<InspectionSchedule> = {
  fields: {
    craftId: defineParent('craft'),
    kind: defineEnum(SCHEDULE_KINDS, null, kind => `inspections.kinds.${kind}`),
    intervalMonths: defineField(
      positiveCountSchema.max(MAX_INTERVAL_MONTHS),
      'backup.fields.intervalMonths',
    ),
    // Both values are a user's choice, so both get a stamp.
    isEnabled: { ...defineFlag('backup.fields.isEnabled'), defaultValue: undefined },
  },
  nameFieldName: 'kind',
  getNaturalKey: ({ craftId, kind }) => `${craftId}/${kind}`,
  uniqueFieldNames: ['craftId', 'kind'],
};
