import type { ColumnName } from './columns';

export type ProblemCause =
  | 'AMBIGUOUS_CRAFT'
  | 'AMBIGUOUS_NUMBER'
  | 'BLANK'
  | 'CAPTION'
  | 'DUPLICATE_ROW'
  | 'FORMULA_ERROR'
  | 'FUTURE_DATE'
  | 'INCOMPLETE_LOTS'
  | 'LOT_WITHOUT_QUANTITY'
  | 'NAME_ONLY'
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
  | 'STRUCK_THROUGH'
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
  /** Null if the cause is the row as a whole. */
  columnName: ColumnName | null;
  cause: ProblemCause;
  /** Values for the placeholders of the user's message. */
  values?: Record<string, string | number>;
}

const SKIP_CAUSES: readonly ProblemCause[] = [
  'CAPTION',
  'NAME_ONLY',
  'ON_OTHER_SHEET',
  'STRUCK_THROUGH',
];

/** Returns true for a row that is left out on purpose, which usually needs no correction. */
export function isSkipped({ cause }: RowProblem): boolean {
  return SKIP_CAUSES.includes(cause);
}
