import { createStore, type StoreApi } from 'zustand';
import type { ParsedRow } from '../domain/spreadsheets/parseRows';
import type { RowProblem } from '../domain/spreadsheets/rowProblems';

/** What one screen of the spreadsheet import passes to the next. It is too large for a route. */
export interface SpreadsheetImportState {
  rows: readonly ParsedRow[];
  problems: readonly RowProblem[];
}

export function createSpreadsheetImportStore(): StoreApi<SpreadsheetImportState> {
  return createStore<SpreadsheetImportState>(() => ({ rows: [], problems: [] }));
}
