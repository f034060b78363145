import { z } from 'zod';
import {
  DEFECT_STATUSES,
  DEFECT_UPDATE_KINDS,
  type Defect,
  type DefectUpdate,
  type Department,
} from '../../types/entities';
import {
  CREATION_TIME_FIELD,
  defineDate,
  defineEnum,
  defineField,
  defineFlag,
  defineImmutable,
  defineList,
  defineParent,
  defineReference,
  defineText,
  makeOptional,
  type TableDefinition,
} from '../records/definitions';
import {
  dateSchema,
  instantSchema,
  integerSchema,
  nameSchema,
  textSchema,
} from '../records/valueSchemas';
import { normalizeName } from '../text/names';

export const DEPARTMENT_TABLE: TableDefinition<Department> = {
  fields: {
    name: defineField(nameSchema, 'backup.fields.name'),
    sortOrder: defineField(integerSchema, null),
  },
  nameFieldName: 'name',
  getNaturalKey: ({ name }) => normalizeName(name),
};

export const DEFECT_TABLE: TableDefinition<Defect> = {
  fields: {
    craftId: defineParent('craft', 'backup.fields.craftId'),
    status: defineEnum(
      DEFECT_STATUSES,
      'backup.fields.status',
      status => `defects.statuses.${status}`,
    ),
    completedAt: { ...makeOptional(defineField(instantSchema, null)), stampFieldName: 'status' },
    notes: defineText('backup.fields.notes'),
    title: defineField(nameSchema, 'backup.fields.title'),
    workOrderNo: makeOptional(defineField(textSchema, 'backup.fields.workOrderNo')),
    departmentId: defineReference('departments', 'backup.fields.departmentId'),
    isCritical: defineFlag('backup.fields.isCritical'),
    dueAt: makeOptional(defineDate('backup.fields.dueAt')),
    checkItemId: defineReference('checkItems'),
    notesAncestorStamps: { ...defineList(z.array(instantSchema), null), mergeRule: 'UNION' },
    reportedAt: defineImmutable(dateSchema),
    createdAt: CREATION_TIME_FIELD,
  },
  nameFieldName: 'title',
  // The app relies on `completedAt` being set exactly when a defect is completed.
  refineSchema: schema =>
    schema
      .refine(defect => defect.status === 'ACTIVE' || defect.completedAt !== null, {
        path: ['completedAt'],
      })
      .overwrite(defect =>
        defect.status === 'ACTIVE' ? { ...defect, completedAt: null } : defect,
      ),
};

export const DEFECT_UPDATE_TABLE: TableDefinition<DefectUpdate> = {
  fields: {
    defectId: defineParent('defects'),
    kind: defineImmutable(z.enum(DEFECT_UPDATE_KINDS)),
    text: { ...defineText(null), mergeRule: 'IMMUTABLE' },
    authorName: { ...defineText(null), mergeRule: 'IMMUTABLE' },
    writtenAt: defineImmutable(dateSchema),
    photoId: defineReference('photos'),
    isVoided: defineFlag('backup.fields.isUpdateVoided'),
    createdAt: CREATION_TIME_FIELD,
  },
  nameFieldName: 'defectId',
};
