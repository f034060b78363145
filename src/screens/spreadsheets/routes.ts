import type { PickedDocument } from '../../types/platform';

export type SpreadsheetRoutes = {
  /** `incomingFile` is a file that another app opened with this one. */
  SpreadsheetImport: { incomingFile?: PickedDocument };
  SpreadsheetReview: undefined;
  SpreadsheetProblems: undefined;
};
