import type { CalendarDate } from '../../types/entities';
import { addDays, getEndOfMonth, isCalendarDate } from '../time/dates';

export const DATE_ORDERS = ['DAY_FIRST', 'MONTH_FIRST'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text denotes in each order, or null where it denotes none. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

const MONTH_NAMES = [
  ...['january', 'february', 'march', 'april', 'may', 'june', 'july', 'august'],
  ...['september', 'october', 'november', 'december'],
];
const MIN_YEAR = 1970;
const MAX_YEAR = 2099;

/** A date cell that lost its format shows the number of days since this date. */
const SERIAL_EPOCH: CalendarDate = '1899-12-30';
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;

const TIME_PATTERN = /[t, ]+\d{1,2}:\d{2}.*$/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b/;
const DATE_CHARACTERS_PATTERN = /^[a-z\d\s,./'-]+$/;

function getMonthNumber(month: string): number {
  return /\d/.test(month)
    ? Number(month)
    : MONTH_NAMES.findIndex(name => month.length >= 3 && name.startsWith(month)) + 1;
}

function buildDate(year: string, month: string, day: string): CalendarDate | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const monthDigits = String(getMonthNumber(month)).padStart(2, '0');
  const date = `${fullYear}-${monthDigits}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) && Number(fullYear) >= MIN_YEAR && Number(fullYear) <= MAX_YEAR
    ? date
    : null;
}

function buildMonthEnd(year: string, month: string): CalendarDate | null {
  const date = buildDate(year, month, '1');
  return date && getEndOfMonth(date);
}

/** Reads the forms whose meaning does not depend on a `DateOrder`. */
function parseUnambiguousDate(text: string, parts: readonly string[]): CalendarDate | null {
  const [first, second, third] = parts;
  const isYearFirst = /^\d{4}$/.test(first);
  const isMonthNameFirst = /^[a-z]/.test(first);

  if (SERIAL_PATTERN.test(text)) {
    const [year, month, day] = addDays(SERIAL_EPOCH, Number(first)).split('-');
    return buildDate(year, month, day);
  }
  if (parts.length === 3 && isYearFirst) {
    return buildDate(first, second, third);
  }
  if (parts.length === 3) {
    return isMonthNameFirst ? buildDate(third, first, second) : buildDate(third, second, first);
  }
  if (parts.length === 2 && isYearFirst) {
    return buildMonthEnd(first, second);
  }
  // Excel writes a month as "Apr-28". In "Apr 28" and "04/28" the number can be a day.
  const isMonth = parts.length === 2 && (second.length === 4 || /^[a-z]+-\d{2}$/.test(text));
  return isMonth ? buildMonthEnd(second, first) : null;
}

/** Ignores a weekday and a time. A month alone gives its last day. */
export function parseDate(cellText: string): DateReadings {
  const text = cellText
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1');
  const parts = DATE_CHARACTERS_PATTERN.test(text) ? (text.match(/\d+|[a-z]+/g) ?? []) : [];

  if (/^\d{1,2} \d{1,2} \d+$/.test(parts.join(' '))) {
    const [first, second, year] = parts as string[];
    return {
      DAY_FIRST: buildDate(year, second, first),
      MONTH_FIRST: buildDate(year, first, second),
    };
  }
  const date = parseUnambiguousDate(text, parts);
  return { DAY_FIRST: date, MONTH_FIRST: date };
}

function listValidOrders(readings: DateReadings): DateOrder[] {
  return DATE_ORDERS.filter(order => readings[order] !== null);
}

interface ColumnDateOrder {
  /** Null if the user must choose. */
  order: DateOrder | null;
  /** The first text that is a different date in each order. Null if there is none. */
  ambiguousText: string | null;
}

/** Decides the order of a column from its texts that are a date in one order only. */
export function detectDateOrder(texts: readonly string[]): ColumnDateOrder {
  const impliedOrders = new Set<DateOrder>();
  let ambiguousText: string | null = null;
  for (const text of new Set(texts)) {
    const readings = parseDate(text);
    const validOrders = listValidOrders(readings);
    if (validOrders.length === 1) {
      impliedOrders.add(validOrders[0]);
    } else if (readings.DAY_FIRST !== readings.MONTH_FIRST) {
      ambiguousText ??= text;
    }
  }
  const [impliedOrder = 'DAY_FIRST'] = impliedOrders;
  const isDecided = impliedOrders.size === 1 || ambiguousText === null;
  return { order: isDecided ? impliedOrder : null, ambiguousText };
}

const DATE_CELL_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;

/** Returns what was typed in `typedOrder` if a program read it in the other order as `cellText`. */
export function toTypedDateText(cellText: string, typedOrder: DateOrder): string | undefined {
  const [, year, month, day] = DATE_CELL_PATTERN.exec(cellText) ?? [];
  return year && (typedOrder === 'DAY_FIRST' ? [month, day, year] : [day, month, year]).join('/');
}

/**
 * An office program that expects the other order stores 03/04/2028 as the wrong
 * date and leaves 25/04/2028 as text. If `texts` show that pattern, this returns the first
 * date cell that a swap would change.
 */
export function findSwappedDate(texts: readonly string[]): CalendarDate | null {
  const isDateInOneOrder = (text: string): boolean => listValidOrders(parseDate(text)).length === 1;
  const dates = texts.filter(text => DATE_CELL_PATTERN.test(text));
  if (dates.some(date => Number(date.slice(8)) > 12) || !texts.some(isDateInOneOrder)) {
    return null;
  }
  return dates.find(date => isCalendarDate(date) && date.slice(5, 7) !== date.slice(8)) ?? null;
}
