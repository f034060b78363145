import {
  listSectionDefects,
  type CraftSection,
  type ReportDefect,
  type ReportKind,
  type ReportModel,
} from '../../domain/reports/reportModel';
import { formatDate } from '../../domain/time/dates';
import { describeCraft } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { renderBand, renderEmptyTable, renderHeading, renderUnbroken } from '../pdf/blocks';
import { safeHtml, type HtmlContent } from '../pdf/html';
import type { PrintBlock } from '../pdf/printInParts';
import { buildDefectBlock, renderDefectTable } from './renderDefect';
import { renderNeedsAction } from './renderFindings';
import { renderReportHeader, renderSignatures } from './renderFrame';
import { renderExpiryTables, renderGearTable } from './renderGear';
import { renderLog } from './renderLog';
import { renderLastDone, renderWeekGrid } from './renderRecords';
import { renderCraftTable, renderFigures } from './renderSummary';
import { createReportContext, describePeriod, type ReportContext } from './reportContext';
import type { ReportThumbnails } from './reportThumbnails';

// The order of each kind of report. Any block can start a page, so each names its craft.

function listDefectBlocks(
  { overview: { craft }, activeDefects, completedDefects }: CraftSection,
  context: ReportContext,
  thumbnails: ReportThumbnails,
): PrintBlock[] {
  function listBlocks(heading: HtmlContent, defects: ReportDefect[] | null): PrintBlock[] {
    if (defects?.length === 0) {
      return [{ render: () => renderUnbroken([heading, safeHtml`<p>${t('pdf.none')}</p>`]) }];
    }
    return (defects ?? []).map((defect, index) => {
      const position = { defectNumber: index + 1, heading: index === 0 && heading };
      return buildDefectBlock(defect, position, context, thumbnails);
    });
  }

  const band = renderBand(craft.name, describeCraft(craft));
  const completedHeading = activeDefects
    ? renderHeading(t('pdf.completedInPeriod'))
    : [band, renderHeading(t('pdf.completed'))];
  return [
    ...listBlocks([band, renderHeading(describeActiveDefects(context))], activeDefects),
    ...listBlocks(completedHeading, completedDefects),
  ];
}

/** Active defects are those of the day of printing, whatever the period. */
function describeActiveDefects({ localDay }: ReportContext): string {
  return t('pdf.activeDefects', { date: formatDate(localDay.today) });
}

function listLogBlocks(context: ReportContext): PrintBlock[] {
  const { log } = context;
  return log
    ? [{ render: () => renderWeekGrid(log, context) }, { render: () => renderLog(log, context) }]
    : [];
}

function listFullReportBlocks(context: ReportContext, thumbnails: ReportThumbnails): PrintBlock[] {
  const recordsBand = renderBand(t('pdf.records'), describePeriod(context.request.period));
  return [
    { render: () => [renderFigures(context), renderNeedsAction(context)] },
    { render: () => renderCraftTable(context) },
    ...context.sections.flatMap(section => [
      ...listDefectBlocks(section, context, thumbnails),
      { render: () => renderGearTable(section, context) },
    ]),
    { render: () => renderLastDone(context, recordsBand) },
    ...listLogBlocks(context),
  ];
}

function listRecordsBlocks(context: ReportContext): PrintBlock[] {
  return [
    { render: () => renderLastDone(context) },
    { render: () => renderExpiryTables(context) },
    ...listLogBlocks(context),
    { render: () => renderDefectTable(describeActiveDefects(context), context) },
  ];
}

function listWorkListBlocks(context: ReportContext, thumbnails: ReportThumbnails): PrintBlock[] {
  const sections = context.sections.filter(section => listSectionDefects(section).length > 0);
  return sections.length === 0
    ? [{ render: () => renderEmptyTable(t('pdf.defects'), t('pdf.none')) }]
    : sections.flatMap(section => listDefectBlocks(section, context, thumbnails));
}

const BODY_BUILDERS: Record<ReportKind, typeof listFullReportBlocks> = {
  FULL: listFullReportBlocks,
  RECORDS_ONLY: listRecordsBlocks,
  WORK_LIST: listWorkListBlocks,
};

export function listReportBlocks(model: ReportModel, thumbnails: ReportThumbnails): PrintBlock[] {
  const context = createReportContext(model);
  return [
    { render: () => renderReportHeader(context) },
    ...BODY_BUILDERS[model.kind](context, thumbnails),
    { render: () => renderSignatures(context) },
  ];
}
