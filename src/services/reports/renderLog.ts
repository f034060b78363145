import { isFutureDate } from '../../domain/inspections/dueInspections';
import type { ReportInspection } from '../../domain/reports/reportModel';
import { formatDate } from '../../domain/time/dates';
import { t } from '../../i18n/i18n';
import { describeInspectionKinds } from '../../i18n/inspectionText';
import type { CalendarDate } from '../../types/entities';
import { countWhere, groupBy } from '../../utils/collections';
import { renderEmptyTable, renderStatus, renderTable } from '../pdf/blocks';
import { joinContent, safeHtml, type Html, type HtmlContent } from '../pdf/html';
import { renderCraftGroup, type ReportContext } from './reportContext';

const MAX_SPACIOUS_ROW_COUNT = 14;

function renderNotes(notes: string): HtmlContent {
  return notes && safeHtml`<span class="multiline">${notes}</span>`;
}

function describeChecks({ checkResults }: ReportInspection): string {
  const count = countWhere(checkResults, ({ result }) => result === 'OK');
  const notApplicableCount = countWhere(checkResults, ({ result }) => result === 'NOT_APPLICABLE');
  return [
    count > 0 && t(count === checkResults.length ? 'pdf.log.allOk' : 'pdf.log.someOk', { count }),
    notApplicableCount > 0 && t('pdf.log.notApplicable', { count: notApplicableCount }),
  ]
    .filter(Boolean)
    .join(' ');
}

function renderWorkDone(inspection: ReportInspection): HtmlContent {
  const { engineRunMinutes, notes } = inspection;
  return joinContent(
    [
      describeChecks(inspection),
      engineRunMinutes !== null && t('pdf.log.engineRun', { count: engineRunMinutes }),
      renderNotes(notes),
    ],
    ' ',
  );
}

/** Findings come first, so that a line with a fault never reads as clean. */
function renderResult(inspection: ReportInspection, today: CalendarDate): Html {
  const { isSkipped, checkResults, reportedDefects, records, inspectedAt } = inspection;
  const faults = isSkipped ? [] : checkResults.filter(({ result }) => result === 'FAULT');
  const defectTitles = reportedDefects.map(({ title, isCritical }) =>
    isCritical ? [title, ' ', t('pdf.log.critical')] : title,
  );
  const lines = [
    isFutureDate(inspectedAt, today) && renderStatus('alert', t('inspections.futureDate')),
    ...faults.map(({ name }) => renderStatus('alert', [t('pdf.log.fault'), ' ', name])),
    defectTitles.length > 0 && [
      renderStatus('alert', t('pdf.log.reported')),
      ' ',
      joinContent(defectTitles, '; '),
    ],
    !isSkipped && renderWorkDone(inspection),
    ...records
      .filter(record => record.isSkipped)
      .map(({ notes }) => safeHtml`<b>${t('pdf.log.notDone')}</b> ${renderNotes(notes)}`),
  ];
  return safeHtml`${lines.filter(Boolean).map(line => safeHtml`<p>${line}</p>`)}`;
}

/** Inspections that read the same on several craft share a row. */
export function renderLog(log: readonly ReportInspection[], context: ReportContext): Html {
  if (log.length === 0) {
    return renderEmptyTable(t('pdf.log.title'), t('pdf.log.empty'));
  }
  const lines = log.map(inspection => ({
    ...inspection,
    result: renderResult(inspection, context.localDay.today),
  }));
  const groups = groupBy(lines, ({ inspectedAt, inspectionKinds, inspectorName, result }) =>
    JSON.stringify([inspectedAt, inspectionKinds, inspectorName, result.source]),
  );
  const rows = Array.from(groups.values(), group => ({
    ...group[0],
    craftIds: group.map(({ craftId }) => craftId),
  }));
  return renderTable(
    t('pdf.log.title'),
    [
      {
        title: t('pdf.columns.date'),
        layout: 'nowrap',
        renderCell: row => formatDate(row.inspectedAt),
      },
      {
        title: t('pdf.columns.inspection'),
        widthPercent: 13,
        renderCell: ({ inspectionKinds, craftIds }) =>
          describeInspectionKinds(
            inspectionKinds,
            context.craftList.filter(craft => craftIds.includes(craft.id)),
          ),
      },
      {
        title: t('pdf.columns.craft'),
        widthPercent: 16,
        renderCell: row => renderCraftGroup(row.craftIds, context),
      },
      { title: t('pdf.columns.inspector'), widthPercent: 12, renderCell: row => row.inspectorName },
      { title: t('pdf.columns.result'), layout: 'prose', renderCell: row => row.result },
    ],
    rows,
    { isCompact: rows.length > MAX_SPACIOUS_ROW_COUNT },
  );
}
