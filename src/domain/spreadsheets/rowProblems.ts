import type { ColumnName } from './columns';

export type ProblemCause =
  | 'AMBIGUOUS_CRAFT'
  | 'AMBIGUOUS_NUMBER'
  | 'BLANK'
  | 'DUPLICATE_ROW'
  | 'FUTURE_DATE'
  | 'INCOMPLETE_LOTS'
  | 'LOT_WITHOUT_QUANTITY'
  | 'NOT_CHECK_RESULTS'
  | 'NOT_CRAFT_TYPE'
  | 'NOT_DATE'
  | 'NOT_FLAG'
  | 'NOT_INSPECTION_KIND'
  | 'NOT_NUMBER'
  | 'NOT_SIDE'
  | 'NOT_STATUS'
  | 'ON_OTHER_SHEET'
  | 'OTHER_ORDER'
  | 'OTHER_UNIT'
  | 'OUT_OF_RANGE'
  | 'SEVERAL_CRAFT'
  | 'TOO_LONG'
  | 'TOTAL_TOO_LARGE';

export interface RowSource {
  /** '' in a CSV file. */
  sheetName: string;
  rowNumber: number;
  /** The sheet's own header, or else the letters, of each column that the row is read from. */
  headers: Partial<Record<ColumnName, string>>;
}

/** The reason why a row is left out of the import. */
export interface RowProblem {
  source: RowSource;
  columnName: ColumnName;
  cause: ProblemCause;
  /** Values for the placeholders of the user's message. */
  values?: Record<string, string | number>;
}
