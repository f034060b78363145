import {
  INSPECTION_KINDS,
  type CalendarDate,
  type CheckOutcome,
  type CheckResult,
  type InspectionKind,
} from '../../types/entities';
import { collapseWhitespace, normalizeName } from '../text/names';
import { parseDate, type DateOrder } from './parseDate';
import type { ProblemCause } from './rowProblems';
import type { Cell } from './sheets';

/** The result of a parser for a cell that it cannot read. */
export class InvalidCell {
  readonly cause: ProblemCause;
  readonly values: Record<string, string | number>;

  constructor(cause: ProblemCause, values: InvalidCell['values'] = {}) {
    this.cause = cause;
    this.values = values;
  }
}

export interface CellContext {
  today: CalendarDate;
  dateOrder: DateOrder;
  /** True in a row of `Sheet.literalRowNumbers`. */
  isLiteral: boolean;
}

/** `cell` is not blank. Returns undefined for a cell that stands for "no value", such as "N/A". */
export type CellParser<Value> = (
  cell: Cell,
  context: CellContext,
) => Value | InvalidCell | undefined;

/** Each pattern is tested against normalised text, in order. */
export type Keywords<Value> = readonly (readonly [RegExp, Value])[];

const PLACEHOLDER_PATTERN =
  /^([-–—]+|n\.?\/?a\.?|none|nil|not applicable|no (expiry|date|defects?))$/i;

function isPlaceholder(cell: Cell): boolean {
  return typeof cell === 'string' && PLACEHOLDER_PATTERN.test(cell);
}

export function findKeyword<Value>(keywords: Keywords<Value>, text: string): Value | undefined {
  const normalizedText = normalizeName(text);
  return keywords.find(([pattern]) => pattern.test(normalizedText))?.[1];
}

function skipPlaceholders<Value>(parseCell: CellParser<Value>): CellParser<Value> {
  return (cell, context) => (isPlaceholder(cell) ? undefined : parseCell(cell, context));
}

export function createTextParser(maxLength: number): CellParser<string> {
  return cell =>
    String(cell).length > maxLength ? new InvalidCell('TOO_LONG', { maxLength }) : String(cell);
}

/** Reads one line of text. */
export function createNameParser(maxLength: number): CellParser<string> {
  const parseText = createTextParser(maxLength);
  const parseLine = skipPlaceholders((cell, context) =>
    parseText(collapseWhitespace(String(cell)), context),
  );
  return (cell, context) => (context.isLiteral ? parseText : parseLine)(cell, context);
}

function parseNumberText(cellText: string): number | InvalidCell {
  const text = cellText.normalize('NFKC');
  // Three digits after a point or a comma are thousands if only that reading is a whole number.
  if (/^[1-9]\d{0,2}[.,]000$/.test(text)) {
    return new InvalidCell('AMBIGUOUS_NUMBER');
  }
  const digits = text.replace(/^([1-9]\d{0,2})[.,'’ ](\d{3})\b/, '$1$2').replace(',', '.');
  return /^[+-]?\d+(\.\d*)?(e[+-]?\d+)?$/i.test(digits)
    ? Number(digits)
    : new InvalidCell('NOT_NUMBER');
}

/** `min` and `max` are inclusive. */
export function createIntegerParser(min: number, max: number): CellParser<number> {
  return skipPlaceholders(cell => {
    const value = typeof cell === 'number' ? cell : parseNumberText(cell);
    return value instanceof InvalidCell || (Number.isInteger(value) && value >= min && value <= max)
      ? value
      : new InvalidCell('OUT_OF_RANGE', { min, max });
  });
}

/** Reads "Nil" as 0 and "6 pcs" as 6. Any other unit is refused, because it can be a pack size. */
export function createQuantityParser(max: number): CellParser<number> {
  const parseInteger = createIntegerParser(0, max);
  return (cell, context) => {
    const text = String(cell).replace(/(\d) ?(pcs?|pieces?|nos?|ea|each)\.?$/i, '$1');
    return /^(nil|none|missing)$/i.test(text)
      ? 0
      : parseInteger(typeof cell === 'number' ? cell : text, context);
  };
}

export const parseDateCell: CellParser<CalendarDate> = skipPlaceholders((cell, { dateOrder }) => {
  const readings = parseDate(String(cell));
  const isDateInAnyOrder = readings.DAY_FIRST !== null || readings.MONTH_FIRST !== null;
  return readings[dateOrder] ?? new InvalidCell(isDateInAnyOrder ? 'OTHER_ORDER' : 'NOT_DATE');
});

export const parsePastDateCell: CellParser<CalendarDate> = (cell, context) => {
  const date = parseDateCell(cell, context);
  return typeof date === 'string' && date > context.today ? new InvalidCell('FUTURE_DATE') : date;
};

export function createKeywordParser<Value>(
  keywords: Keywords<Value>,
  cause: ProblemCause,
): CellParser<Value> {
  return skipPlaceholders(cell => findKeyword(keywords, String(cell)) ?? new InvalidCell(cause));
}

export const parseFlagCell = createKeywordParser(
  [
    [/^(y|yes|true|1|x|✓|✔|critical)$/, true],
    [/^(n|no|false|0)$/, false],
  ],
  'NOT_FLAG',
);

const INSPECTION_KIND_KEYWORDS: Keywords<InspectionKind> = [
  [/\b(5|five)[ -]?y/, 'FIVE_YEARLY'],
  [/^(annual|yearly)/, 'ANNUAL'],
  [/launch/, 'LAUNCH'],
  [/^monthly/, 'MONTHLY'],
  [/^(routine|weekly)/, 'ROUTINE'],
];

export const parseInspectionKindsCell: CellParser<InspectionKind[]> = skipPlaceholders(cell => {
  const kinds = String(cell)
    .split(/[,;/+&\n]|\band\b/i)
    .map(text => findKeyword(INSPECTION_KIND_KEYWORDS, text));
  return kinds.includes(undefined)
    ? new InvalidCell('NOT_INSPECTION_KIND')
    : INSPECTION_KINDS.filter(kind => kinds.includes(kind));
});

export type NamedCheckResult = Omit<CheckResult, 'checkItemId'>;

const CHECK_OUTCOMES_BY_TEXT = new Map<string, CheckOutcome>([
  ['ok', 'OK'],
  ['fault', 'FAULT'],
  ['n/a', 'NOT_APPLICABLE'],
]);

/** Reads one "name: outcome" from each line. */
export const parseCheckResultsCell: CellParser<NamedCheckResult[]> = skipPlaceholders(cell => {
  const checkResults: NamedCheckResult[] = [];
  for (const line of String(cell).split('\n')) {
    const colonIndex = line.lastIndexOf(':');
    const outcomeText = line.slice(colonIndex + 1).trim();
    const result = CHECK_OUTCOMES_BY_TEXT.get(outcomeText.toLowerCase());
    const name = line.slice(0, Math.max(0, colonIndex)).trim();
    if (!result || name === '') {
      return new InvalidCell('NOT_CHECK_RESULTS');
    }
    checkResults.push({ name, result });
  }
  return checkResults;
});
