import { z } from 'zod';
import { DEFECT_STATUSES, type Defect, type Department } from '../../types/entities';
import {
  CREATION_TIME_FIELD,
  defineEnum,
  defineField,
  defineFlag,
  defineImmutable,
  defineParent,
  defineReference,
  defineText,
  makeOptional,
  type TableDefinition,
} from '../records/definitions';
import { dateSchema, instantSchema, nameSchema, textSchema } from '../records/valueSchemas';
import { normalizeName } from '../text/names';

export const DEPARTMENT_TABLE: TableDefinition<Department> = {
  fields: {
    name: defineField(nameSchema, 'backup.fields.name'),
    sortOrder: defineField(z.int32(), null),
  },
  nameFieldName: 'name',
  getNaturalKey: ({ name }) => normalizeName(name),
};

export const DEFECT_TABLE: TableDefinition<Defect> = {
  fields: {
    craftId: defineParent('craft'),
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
