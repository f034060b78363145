import type { Instant, RecordTableName, RecordTables } from '../../types/entities';
import type { RowMatch } from './matchRows';
import type { NameCollision } from './nameCollisions';
import type { UnknownVessel } from './vesselJoins';

export interface MergedTable<Row> {
  /** One match for each row of the result. */
  matches: RowMatch<Row>[];
  /** The rows of the result by their ids and aliases. */
  rowsById: ReadonlyMap<string, Row>;
  /** The incoming records that were deleted on this device, whether undeleted or not. */
  deletedRows: Row[];
  /** The records that were deleted and added again on this device, and whose old row is incoming. */
  recreatedRows: Row[];
  /** By the id of a recreated row: its incoming children that are no newer than this are excluded. */
  childCutoffs: ReadonlyMap<string, Instant>;
  /** The records that are left out of the result, apart from the children of such a record. */
  excludedRows: Row[];
}

export type MergedTables = { [Table in RecordTableName]: MergedTable<RecordTables[Table]> };

export interface CraftQuestions {
  unknownVessels: UnknownVessel[];
  nameCollisions: NameCollision[];
}
