import { chunk, partition, uniqBy } from 'es-toolkit';
import type { GearCell } from '../../domain/gear/gearMatrix';
import { GEAR_LEVELS, type GearLevel, type GearStatus } from '../../domain/gear/gearStatus';
import type { CraftSection } from '../../domain/reports/reportModel';
import { sortByName } from '../../domain/text/names';
import { formatDate } from '../../domain/time/dates';
import { toLocalDate } from '../../domain/time/localTime';
import { describeGearStatus, formatQuantity } from '../../i18n/gearText';
import { t } from '../../i18n/i18n';
import { groupBy } from '../../utils/collections';
import {
  renderEmptyTable,
  renderHeading,
  renderStatus,
  renderTable,
  renderUnbroken,
  type StatusMark,
  type TableColumn,
} from '../pdf/blocks';
import { isolateText, joinContent, safeHtml, type Html, type HtmlContent } from '../pdf/html';
import { buildCraftColumn } from './renderRecords';
import { describePeriod, type ReportContext } from './reportContext';

const MAX_EXPIRY_COLUMN_COUNT = 9;

const GEAR_MARKS: Record<Exclude<GearLevel, 'OK'>, StatusMark> = {
  EXPIRED: 'alert',
  DUE: 'clock',
  SHORT: 'arrow',
  NOT_COUNTED: 'square',
  NO_DATE: 'square',
};

/** Returns the day of the count, a range if it took several days, or null without a count. */
export function describeCountDates(cells: readonly GearCell[], timeZone: string): string | null {
  const instants = cells.flatMap(({ entry }) => entry.countedAt ?? []).sort();
  if (instants.length === 0) {
    return null;
  }
  return describePeriod({
    startDate: toLocalDate(instants[0], timeZone),
    endDate: toLocalDate(instants[instants.length - 1], timeZone),
  });
}

function sortByItemName(cells: readonly GearCell[]): GearCell[] {
  return sortByName(cells.map(cell => ({ ...cell, name: cell.entry.name })));
}

function describeStock({ entry, status }: GearCell): string {
  const required = isolateText(formatQuantity(status.requiredQty, entry.unit));
  return status.isCounted
    ? t('pdf.stock', { quantity: entry.quantity, required })
    : t('pdf.uncountedStock', { required });
}

function describeLots({ lots, expiresAt }: GearStatus): string | null {
  if (lots.length < 2) {
    return expiresAt && formatDate(expiresAt);
  }
  return lots
    .map(({ quantity, expiresAt: lotDate }) =>
      lotDate
        ? t('pdf.lot', { quantity, date: formatDate(lotDate) })
        : t('pdf.gearCounts.dateMissingCount', { count: quantity }),
    )
    .join(', ');
}

function renderGearStatus({ status }: GearCell): HtmlContent {
  const label = describeGearStatus(status);
  return status.level === 'OK' ? label : renderStatus(GEAR_MARKS[status.level], label);
}

function renderUndatedItems(cells: readonly GearCell[]): HtmlContent {
  const items = joinContent(cells.map(({ entry }) => [entry.name, '\u00a0', entry.quantity]));
  return (
    cells.length > 0 &&
    safeHtml`<p class="note"><b>${t('pdf.undatedItems')}</b> <span class="secondary">${items}</span></p>`
  );
}

/** Rows with a problem come first, then rows with a date. All other items follow as text. */
export function renderGearTable(
  { overview, gearCells }: CraftSection,
  { localDay, getCraftLabel }: ReportContext,
): Html {
  const countDates = describeCountDates(gearCells, localDay.timeZone);
  const title = joinContent([
    t('gear.title'),
    getCraftLabel(overview.craft.id),
    countDates && t('pdf.counted', { date: countDates }),
  ]);
  if (gearCells.length === 0) {
    return renderEmptyTable(title, t('pdf.noGear'));
  }
  const [undatedCells, rows] = partition(
    sortByItemName(gearCells),
    ({ status }) => status.level === 'OK' && status.expiresAt === null,
  );
  if (rows.length === 0) {
    return renderUnbroken([renderHeading(title), renderUndatedItems(undatedCells)]);
  }
  return renderTable<GearCell>(
    title,
    [
      { title: t('gear.item'), widthPercent: 29, renderCell: ({ entry }) => entry.name },
      { title: t('pdf.columns.onBoard'), widthPercent: 18, renderCell: describeStock },
      {
        title: t('pdf.columns.expiry'),
        widthPercent: 31,
        renderCell: cell => describeLots(cell.status),
      },
      { title: t('pdf.columns.status'), renderCell: renderGearStatus },
    ],
    GEAR_LEVELS.flatMap(level => rows.filter(({ status }) => status.level === level)),
    { after: renderUndatedItems(undatedCells) },
  );
}

function hasExpiry({ status }: GearCell): boolean {
  return status.expiresAt !== null || status.isDateMissing;
}

function renderExpiryDate(cell: GearCell | undefined): HtmlContent {
  if (!cell || !hasExpiry(cell)) {
    return '–';
  }
  const { expiresAt, level } = cell.status;
  if (expiresAt === null) {
    return renderStatus('square', t('gear.statuses.NO_DATE'));
  }
  const date = formatDate(expiresAt, 'shortYear');
  return level === 'EXPIRED' || level === 'DUE' ? renderStatus(GEAR_MARKS[level], date) : date;
}

function listExpiryColumns(sections: readonly CraftSection[]): TableColumn<CraftSection>[] {
  const datedCells = sections.flatMap(section => section.gearCells).filter(hasExpiry);
  return sortByItemName(uniqBy(datedCells, cell => cell.entry.gearItemId)).map(({ entry }) => ({
    title: entry.name,
    layout: 'nowrap',
    renderCell: ({ gearCells }) =>
      renderExpiryDate(gearCells.find(cell => cell.entry.gearItemId === entry.gearItemId)),
  }));
}

/** Each type of craft has its own tables, because it carries other items. */
export function renderExpiryTables(context: ReportContext): HtmlContent {
  const sectionsByType = groupBy(context.sections, ({ overview }) => overview.craft.type);
  const tables = Array.from(sectionsByType).flatMap(([type, sections]) =>
    chunk(listExpiryColumns(sections), MAX_EXPIRY_COLUMN_COUNT).map(columns =>
      renderTable(
        joinContent([t('pdf.expiryDates'), t(`craft.types.${type}`)]),
        [buildCraftColumn(context), ...columns],
        sections,
        { isCompact: true },
      ),
    ),
  );
  if (tables.length === 0) {
    return renderEmptyTable(t('pdf.expiryDates'), t('pdf.noExpiryDates'));
  }
  const legend = [
    renderStatus('alert', t('pdf.findings.kinds.EXPIRED')),
    renderStatus('clock', t('pdf.findings.kinds.DUE')),
  ];
  return [tables, safeHtml`<p class="note">${joinContent(legend, '\u2003')}</p>`];
}
