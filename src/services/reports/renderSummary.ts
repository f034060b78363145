import { getDefectAgeDays } from '../../domain/defects/defectAge';
import type { GearStatusCounts } from '../../domain/gear/gearStatus';
import { isWorkList, type CraftSection, type ReportModel } from '../../domain/reports/reportModel';
import { t } from '../../i18n/i18n';
import { describeScheduleState } from '../../i18n/inspectionText';
import { countWhere } from '../../utils/collections';
import { renderStatus, renderTable, type TableColumn } from '../pdf/blocks';
import { safeHtml, type Html, type HtmlContent } from '../pdf/html';
import { renderDueDate, renderLastDate } from './renderTables';

const SCHEDULE_MARKS = { OVERDUE: 'alert', DUE_TODAY: 'clock', NO_RECORD: 'square' } as const;

/** The routine due date, then each other schedule that needs attention, as on the craft's card. */
function renderNextInspection({ overview }: CraftSection): HtmlContent {
  const warnings = overview.scheduledInspections.map(({ kind, state }) => {
    if (state === 'UPCOMING') {
      return null;
    }
    const label = describeScheduleState(kind, state);
    return safeHtml`<p>${renderStatus(SCHEDULE_MARKS[state], label)}</p>`;
  });
  return [renderDueDate(overview.routineInspection), warnings];
}

/** A craft without gear gets a dash, because 0 would read as "in order". */
function buildGearColumn(
  title: string,
  widthPercent: number,
  countKey: keyof GearStatusCounts,
): TableColumn<CraftSection> {
  return {
    title,
    widthPercent,
    renderCell: ({ overview, gearRows }) =>
      gearRows?.length ? overview.gearCounts[countKey] : '–',
  };
}

function renderActiveCount({ activeDefects }: CraftSection): HtmlContent {
  const count = countWhere(activeDefects, ({ defect }) => defect.isCritical);
  return [
    activeDefects.length,
    count > 0 && safeHtml` <b class="danger">(${t('pdf.criticalCount', { count })})</b>`,
  ];
}

export function renderSummary({ sections, request, localDay }: ReportModel): Html[] {
  const hasOnlyDefects = isWorkList(request);
  const craftColumn: TableColumn<CraftSection> = {
    title: t('craft.title'),
    renderCell: ({ overview: { craft } }) =>
      safeHtml`<b>${craft.name}</b> ${t(`craft.sides.${craft.side}`)}`,
  };
  const inspectionColumns: TableColumn<CraftSection>[] = [
    {
      title: t('pdf.columns.lastInspection'),
      widthPercent: 13,
      renderCell: ({ overview }) => renderLastDate(overview.routineInspection),
    },
    {
      title: t('home.nextInspection'),
      widthPercent: 24,
      renderCell: renderNextInspection,
    },
  ];
  const defectColumns: TableColumn<CraftSection>[] = [
    {
      title: t(hasOnlyDefects ? 'pdf.columns.matchingDefects' : 'home.activeDefects'),
      widthPercent: 12,
      renderCell: renderActiveCount,
    },
    {
      title: t('pdf.columns.oldest'),
      widthPercent: 9,
      renderCell: ({ activeDefects: [oldest] }) =>
        oldest ? t('common.dayCount', { count: getDefectAgeDays(oldest.defect, localDay) }) : '',
    },
  ];
  const gearColumns = [
    buildGearColumn(t('pdf.columns.expired'), 7, 'expiredCount'),
    buildGearColumn(t('pdf.columns.due'), 5, 'dueCount'),
    buildGearColumn(t('pdf.columns.short'), 6, 'shortCount'),
    buildGearColumn(t('gear.statuses.NO_DATE'), 7.5, 'dateMissingCount'),
  ];
  const columns = hasOnlyDefects
    ? defectColumns
    : [...inspectionColumns, ...defectColumns, ...gearColumns];
  return renderTable(t('pdf.summary'), [craftColumn, ...columns], sections);
}
