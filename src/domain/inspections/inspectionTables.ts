import { z } from 'zod';
import {
  INSPECTION_KINDS,
  SCHEDULE_KINDS,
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
  type TableDefinition,
} from '../records/definitions';
import { positiveCountSchema } from '../records/valueSchemas';

/** Keeps date arithmetic in range. */
const MAX_INTERVAL_MONTHS = 1_200;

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
