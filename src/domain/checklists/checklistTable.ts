import type { ChecklistDoc } from '../../types/entities';
import {
  CREATION_TIME_FIELD,
  defineField,
  defineImmutable,
  type TableDefinition,
} from '../records/definitions';
import { countSchema, fileNameSchema, nameSchema } from '../records/valueSchemas';
import { normalizeName } from '../text/names';

export const CHECKLIST_TABLE: TableDefinition<ChecklistDoc> = {
  fields: {
    displayName: defineField(nameSchema, 'backup.fields.displayName'),
    fileName: defineImmutable(fileNameSchema),
    sizeBytes: defineImmutable(countSchema),
    importedAt: CREATION_TIME_FIELD,
  },
  nameFieldName: 'displayName',
  getNaturalKey: ({ displayName, sizeBytes }) => `${sizeBytes}/${normalizeName(displayName)}`,
  fileDirectory: 'checklists',
};
