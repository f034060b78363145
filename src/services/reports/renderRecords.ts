import { chunk } from 'es-toolkit';
import { listInspections } from '../../domain/craft/craftOverview';
import {
  excludeFutureRecords,
  getLastInspectionDate,
} from '../../domain/inspections/dueInspections';
import type { CraftSection, ReportInspection } from '../../domain/reports/reportModel';
import {
  getTrackingStartDate,
  getWeekResult,
  isRoutine,
  listWeeks,
  type Week,
  type WeekResult,
} from '../../domain/reports/weekGrid';
import { formatDate } from '../../domain/time/dates';
import { t } from '../../i18n/i18n';
import { getKindLabel } from '../../i18n/inspectionText';
import { INSPECTION_KINDS, type CalendarDate, type InspectionKind } from '../../types/entities';
import { renderStatus, renderTable, type TableColumn } from '../pdf/blocks';
import { joinContent, safeHtml, type Html, type HtmlContent } from '../pdf/html';
import { describePeriod, type ReportContext } from './reportContext';

const MAX_WEEK_COLUMN_COUNT = 14;

const WEEK_MARKS: Record<WeekResult, HtmlContent> = {
  DONE: renderStatus('check', null),
  FAULT: renderStatus('alert', null),
  SKIPPED: safeHtml`<b>N</b> `,
  NO_RECORD: '– ',
};

export function buildCraftColumn({ getCraftLabel }: ReportContext): TableColumn<CraftSection> {
  return {
    title: t('pdf.columns.craft'),
    renderCell: ({ overview }) => safeHtml`<b>${getCraftLabel(overview.craft.id)}</b>`,
  };
}

/** Returns null for a kind that the craft neither tracks nor has a record of. */
function renderLastDate(
  { overview, inspections }: CraftSection,
  kind: InspectionKind,
  today: CalendarDate,
): HtmlContent {
  const state = listInspections(overview).find(inspection => inspection.kind === kind)?.state;
  const lastDate = getLastInspectionDate(excludeFutureRecords(inspections, today), kind);
  const date = lastDate ? formatDate(lastDate) : t('pdf.noRecord');
  if (state === 'OVERDUE') {
    return renderStatus('alert', t('pdf.overdue', { date }));
  }
  return lastDate || state ? date : null;
}

export function renderLastDone(context: ReportContext, band: HtmlContent = null): Html {
  const { sections, craftList, localDay } = context;
  const columns = INSPECTION_KINDS.filter(kind =>
    sections.some(section => renderLastDate(section, kind, localDay.today) !== null),
  ).map((kind): TableColumn<CraftSection> => ({
    title: getKindLabel(kind, craftList),
    renderCell: section => renderLastDate(section, kind, localDay.today) ?? '–',
  }));
  return renderTable(t('pdf.lastDone'), [buildCraftColumn(context), ...columns], sections, {
    before: band,
  });
}

function buildWeekColumns(
  weeks: readonly Week[],
  today: CalendarDate,
): TableColumn<CraftSection>[] {
  return weeks.map(week => ({
    title: formatDate(week.endDate, 'dayMonth'),
    renderCell: ({ inspections }) => WEEK_MARKS[getWeekResult(inspections, week, today)],
  }));
}

export function renderWeekGrid(log: readonly ReportInspection[], context: ReportContext): Html[] {
  const { sections, craftList, request, localDay } = context;
  if (!log.some(isRoutine)) {
    return [];
  }
  const results = Object.keys(WEEK_MARKS) as WeekResult[];
  const legend = joinContent(
    results.map(result => [WEEK_MARKS[result], t(`pdf.weekResults.${result}`)]),
    '\u2003',
  );
  const weekGroups = chunk(
    listWeeks(request.period, getTrackingStartDate(sections, localDay.timeZone)),
    MAX_WEEK_COLUMN_COUNT,
  );
  return weekGroups.map(weeks =>
    renderTable(
      joinContent([
        t('pdf.weekGrid', { kind: getKindLabel('ROUTINE', craftList) }),
        describePeriod({ startDate: weeks[0].endDate, endDate: weeks[weeks.length - 1].endDate }),
      ]),
      [buildCraftColumn(context), ...buildWeekColumns(weeks, localDay.today)],
      sections,
      { isCompact: true, after: safeHtml`<p class="note secondary">${legend}</p>` },
    ),
  );
}
