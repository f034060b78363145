import type { Photo } from '../../types/entities';
import {
  CREATION_TIME_FIELD,
  defineField,
  defineFlag,
  defineImmutable,
  defineList,
  defineParent,
  makeOptional,
  type TableDefinition,
} from '../records/definitions';
import { fileNameSchema, positiveCountSchema, textSchema } from '../records/valueSchemas';
import { markupSchema } from './markup';

export const PHOTO_TABLE: TableDefinition<Photo> = {
  fields: {
    defectId: defineParent('defects'),
    fileName: defineImmutable(fileNameSchema),
    width: defineImmutable(positiveCountSchema),
    height: defineImmutable(positiveCountSchema),
    caption: makeOptional(defineField(textSchema, 'backup.fields.caption')),
    markup: defineList(markupSchema, 'backup.fields.markup', (shapes, t) =>
      t('backup.values.markCount', { count: shapes.length }),
    ),
    isInReport: defineFlag('backup.fields.isInReport'),
    createdAt: CREATION_TIME_FIELD,
  },
  nameFieldName: 'defectId',
  fileDirectory: 'photos',
};
