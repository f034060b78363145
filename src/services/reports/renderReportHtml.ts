import {
  isWorkList,
  listSectionDefects,
  type CraftSection,
  type ReportDefect,
  type ReportModel,
} from '../../domain/reports/reportModel';
import type { Period } from '../../domain/reports/reportOptions';
import { formatDate } from '../../domain/time/dates';
import type { LocalDay } from '../../domain/time/localTime';
import { describeDefectFilter } from '../../i18n/defectText';
import { describeCraft, joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { groupBy } from '../../utils/collections';
import { renderBlocks, renderDocument, renderHeader, renderHeading } from '../pdf/blocks';
import { safeHtml, type Html, type HtmlContent } from '../pdf/html';
import { renderDefect, type ThumbnailData } from './renderDefect';
import { renderSummary } from './renderSummary';
import { renderGearTable, renderInspectionLog, renderScheduleTable } from './renderTables';

function describePeriod({ startDate, endDate }: Period): string {
  return startDate
    ? t('pdf.period', { startDate: formatDate(startDate), endDate: formatDate(endDate) })
    : t('pdf.openPeriod', { endDate: formatDate(endDate) });
}

function renderReportHeader({
  request,
  localDay,
  sections,
  departments,
}: ReportModel): HtmlContent {
  const craftList = sections.map(({ overview }) => overview.craft);
  const craftNames = Array.from(
    groupBy(craftList, craft => craft.side),
    ([side, sideCraft]) =>
      `${sideCraft.map(craft => craft.name).join(', ')} (${t(`craft.sides.${side}`)})`,
  );
  return renderHeader(
    t(isWorkList(request) ? 'pdf.workListTitle' : 'pdf.reportTitle'),
    joinDetails([craftList[0].vesselName, craftNames.join(', ')]),
    [
      formatDate(localDay.today),
      request.inspectorName && t('pdf.inspector', { name: request.inspectorName }),
      describePeriod(request.period),
      describeDefectFilter(request.defectFilter, departments),
    ],
  );
}

/** Any block can start a new page, so each defect and each table names its craft. */
function renderSection(
  section: CraftSection,
  localDay: LocalDay,
  thumbnails: ThumbnailData,
): HtmlContent {
  const { activeDefects, completedDefects, gearRows, logEntries } = section;
  const { craft } = section.overview;
  const addCraftName = (title: string): string => joinDetails([title, craft.name]);
  const craftBar = safeHtml`<div class="craft"><table><tr>
    <td><h2>${craft.name}</h2></td><td class="end">${describeCraft(craft)}</td>
  </tr></table></div>`;

  function renderDefects(heading: HtmlContent, defects: readonly ReportDefect[]): Html[] {
    const blocks = defects.map((defect, index) =>
      renderDefect(
        defect,
        { craftName: craft.name, defectNumber: index + 1, localDay },
        thumbnails,
      ),
    );
    return renderBlocks(heading, blocks.length > 0 ? blocks : [t('pdf.none')]);
  }

  return [
    renderDefects(
      [craftBar, renderHeading(t('pdf.activeDefects', { count: activeDefects.length }))],
      activeDefects,
    ),
    completedDefects &&
      renderDefects(
        renderHeading(t('pdf.completedDefects', { count: completedDefects.length })),
        completedDefects,
      ),
    gearRows && [
      renderGearTable(addCraftName(t('gear.title')), gearRows),
      renderScheduleTable(addCraftName(t('pdf.schedules')), section),
    ],
    logEntries && renderInspectionLog(addCraftName(t('pdf.log')), logEntries),
  ];
}

function renderSignatures(): Html {
  return safeHtml`<div class="unbroken"><table><tr>
    <td><p class="signature">${t('pdf.inspectorSignature')}</p></td>
    <td style="width: 10%"></td>
    <td><p class="signature">${t('pdf.masterSignature')}</p></td>
  </tr></table></div>`;
}

/**
 * Renders `sections`, a consecutive run of `model.sections`. The run that starts the report has
 * the header and the summary, and the run that ends it has the signature lines.
 */
export function renderReportHtml(
  model: ReportModel,
  sections: readonly CraftSection[],
  thumbnails: ThumbnailData,
): string {
  const printedSections = sections.filter(
    section => !isWorkList(model.request) || listSectionDefects(section).length > 0,
  );
  return renderDocument([
    sections[0] === model.sections[0] && [renderReportHeader(model), renderSummary(model)],
    printedSections.map(section => renderSection(section, model.localDay, thumbnails)),
    sections.at(-1) === model.sections.at(-1) && renderSignatures(),
  ]);
}
