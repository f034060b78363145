import type { RecordSet, RecordTableName, RecordTables } from '../../types/entities';
import { getRequiredValue, indexById } from '../../utils/collections';

/** Identifies a record for the user. */
export interface RecordLabel {
  tableName: RecordTableName;
  id: string;
  /** The craft that the record is or belongs to, if any. */
  craftId?: string;
  /** A name or title, the date of an inspection or the kind of a schedule. A craft has none. */
  name?: string;
}

export type GetRecordLabel = <Table extends RecordTableName>(
  tableName: Table,
  row: RecordTables[Table],
) => RecordLabel;

type LabelGetters = {
  [Table in RecordTableName]: (row: RecordTables[Table]) => Pick<RecordLabel, 'craftId' | 'name'>;
};

/** The returned function accepts any row whose parents are in `records`. */
export function createRecordLabeler(records: RecordSet): GetRecordLabel {
  const defectsById = indexById(records.defects);
  const gearItemsById = indexById(records.gearItems);
  const getters: LabelGetters = {
    craft: ({ id }) => ({ craftId: id }),
    departments: ({ name }) => ({ name }),
    defects: ({ craftId, title }) => ({ craftId, name: title }),
    photos: ({ defectId }) => getters.defects(getRequiredValue(defectsById, defectId)),
    gearItems: ({ name }) => ({ name }),
    gearEntries: ({ craftId, gearItemId }) => ({
      craftId,
      name: getRequiredValue(gearItemsById, gearItemId).name,
    }),
    inspectionRecords: ({ craftId, inspectedAt }) => ({ craftId, name: inspectedAt }),
    inspectionSchedules: ({ craftId, kind }) => ({ craftId, name: kind }),
    checklistDocs: ({ displayName }) => ({ name: displayName }),
  };
  return (tableName, row) => ({ tableName, id: row.id, ...getters[tableName](row) });
}
