import type { CalendarDate, Instant } from '../../types/entities';
import type { ColumnName } from './columns';
import type { ParsedRow } from './parseRows';
import type { RecordDraft } from './recordDraft';
import type { ProblemCause, RowProblem } from './rowProblems';

/** A row together with the stored or new craft that it names. */
export interface CraftRow extends ParsedRow {
  craftId: string;
}

/** What the planners of all kinds of sheet share. */
export interface PlanContext {
  draft: RecordDraft;
  now: Instant;
  today: CalendarDate;
  /** Returns noon of `date` in the device's time zone, or `now` if that is earlier. */
  toInstant(date: CalendarDate): Instant;
  toLocalDate(instant: Instant): CalendarDate;
  reportProblem(
    row: ParsedRow,
    columnName: ColumnName,
    cause: ProblemCause,
    values?: RowProblem['values'],
  ): RowProblem;
  /** Calls `planItem` for each of `items`, yields to the event loop and reports `countRows` as done. */
  planEach<Item>(
    items: Iterable<Item>,
    planItem: (item: Item) => void,
    countRows?: (item: Item) => number,
  ): Promise<void>;
}
