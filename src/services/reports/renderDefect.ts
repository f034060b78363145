import { sumBy } from 'es-toolkit';
import { getCompletedDate, getDefectAgeDays } from '../../domain/defects/defectAge';
import type { DefectRow } from '../../domain/defects/defectFilter';
import { findCloseOut, type UpdateLine } from '../../domain/defects/defectUpdates';
import { getDueStatus } from '../../domain/defects/dueStatus';
import { fitInside } from '../../domain/photos/formPhotos';
import { buildMarkupStrokes } from '../../domain/photos/markupGeometry';
import {
  listSectionDefects,
  selectPrintedPhotos,
  type ReportDefect,
  type ReportPhoto,
} from '../../domain/reports/reportModel';
import { formatCompactDate, formatDate } from '../../domain/time/dates';
import { getUpdateLabel, getUpdateText } from '../../i18n/defectText';
import { t } from '../../i18n/i18n';
import type { CalendarDate } from '../../types/entities';
import { countWhere, getRequiredValue } from '../../utils/collections';
import { renderEmptyTable, renderStatus, renderTable, renderUnbroken } from '../pdf/blocks';
import { isolateText, joinContent, safeHtml, type Html, type HtmlContent } from '../pdf/html';
import type { PrintBlock } from '../pdf/printInParts';
import type { ReportContext } from './reportContext';
import type { ReportThumbnails } from './reportThumbnails';

/** Seven defects with photos of this height fit on a page. */
const PHOTO_BOUNDS_MM = { width: 45, height: 33.75 };

/** Longer notes and updates may break across pages, because moving them would leave a large gap. */
const MAX_UNBROKEN_LINE_COUNT = 16;
/** The length of a line beside two photos. */
const LINE_CHARACTER_COUNT = 60;

function renderMarkup(photo: ReportPhoto): Html {
  const paths = buildMarkupStrokes(photo).map(
    ({ pathData, color, width }) =>
      safeHtml`<path d="${pathData}" stroke="${color}" stroke-width="${width}"/>`,
  );
  return safeHtml`<svg viewBox="0 0 ${photo.width} ${photo.height}" preserveAspectRatio="none"
    fill="none" stroke-linecap="round" stroke-linejoin="round">${paths}</svg>`;
}

/** The image is inlined, because iOS can drop `file://` images from the PDF. */
function renderPhoto(photo: ReportPhoto, base64: string): Html {
  const { width, height } = fitInside(photo, PHOTO_BOUNDS_MM);
  // Base64 needs no escaping, and scanning it would take longer than all other rendering.
  return safeHtml`<div class="photo" style="width: ${width.toFixed(2)}mm; height: ${height.toFixed(2)}mm">
    <img src="data:image/jpeg;base64,${{ source: base64 }}">${photo.markup.length > 0 && renderMarkup(photo)}
  </div>`;
}

function describePhotoCount(printedCount: number, count: number): string | null {
  if (printedCount === count) {
    return null;
  }
  return printedCount === 0
    ? t('pdf.omittedPhotoCount', { count })
    : t('pdf.printedPhotoCount', { printedCount, count });
}

function renderPhotoNotes(
  { photos, updates }: ReportDefect,
  printedPhotos: readonly ReportPhoto[],
  { problems }: ReportThumbnails,
): HtmlContent {
  const captionKeys =
    printedPhotos.length === 1
      ? (['pdf.singleCaption'] as const)
      : (['pdf.leftCaption', 'pdf.rightCaption'] as const);
  const afterPhotoId = findCloseOut(updates)?.photoId;
  const captions = printedPhotos.map(
    ({ id, caption }) => caption || (id === afterPhotoId ? t('pdf.afterPhoto') : ''),
  );
  const unavailableCount = countWhere(photos, photo => problems.has(photo.fileName));
  return joinContent([
    describePhotoCount(printedPhotos.length, photos.length),
    unavailableCount > 0 && t('pdf.unavailablePhotoCount', { count: unavailableCount }),
    ...captions.map(
      (caption, index) => caption && t(captionKeys[index], { caption: isolateText(caption) }),
    ),
  ]);
}

function renderFlags(defect: DefectRow, today: CalendarDate): HtmlContent[] {
  const dueStatus = getDueStatus(defect, today);
  const date = dueStatus && formatDate(dueStatus.dueAt);
  return joinContent([
    defect.isCritical && renderStatus('alert', t('defects.critical')),
    dueStatus?.kind === 'OVERDUE'
      ? renderStatus('alert', t('pdf.fixOverdue', { date }))
      : date && safeHtml`<b>${t('pdf.fixBy', { date })}</b>`,
  ]);
}

export function describeWorkOrder({ workOrderNo }: DefectRow): string {
  return workOrderNo || t('defects.noWorkOrder');
}

function renderFacts(defect: DefectRow, { localDay, getCraftLabel }: ReportContext): HtmlContent {
  const completedDate = getCompletedDate(defect, localDay.timeZone);
  const count = getDefectAgeDays(defect, localDay);
  return joinContent([
    getCraftLabel(defect.craftId),
    t('defects.reportedOn', { date: formatDate(defect.reportedAt) }),
    completedDate && t('defects.completedOn', { date: formatDate(completedDate) }),
    safeHtml`<b>${t(completedDate ? 'defects.wasOpen' : 'common.dayCount', { count })}</b>`,
    defect.departmentName,
    safeHtml`<span class="phrase">${describeWorkOrder(defect)}</span>`,
  ]);
}

function renderUpdate(update: UpdateLine, today: CalendarDate): Html {
  const text = getUpdateText(update);
  const label = joinContent(
    [formatCompactDate(update.writtenAt, today), update.authorName, getUpdateLabel(update)],
    ', ',
  );
  return safeHtml`<p class="multiline"><b>${label}${text && ':'}</b> ${text}</p>`;
}

function estimateLineCount({ defect, updates }: ReportDefect): number {
  const paragraphs = [defect.notes, ...updates.map(getUpdateText)].flatMap(text =>
    text.split('\n'),
  );
  return sumBy(paragraphs, paragraph => 1 + Math.floor(paragraph.length / LINE_CHARACTER_COUNT));
}

/** `heading` stays on the page of the defect's title. */
export function buildDefectBlock(
  reportDefect: ReportDefect,
  { defectNumber, heading }: { defectNumber: number; heading: HtmlContent },
  context: ReportContext,
  thumbnails: ReportThumbnails,
): PrintBlock {
  const { defect, updates } = reportDefect;
  const { today } = context.localDay;
  const printedPhotos = context.includesPhotos
    ? selectPrintedPhotos(reportDefect, photo => !thumbnails.problems.has(photo.fileName))
    : [];

  function renderDefect(images: string[]): HtmlContent {
    const history = safeHtml`<p class="multiline" dir="auto">${defect.notes}</p>
      ${updates.map(update => renderUpdate(update, today))}`;
    const isUnbroken = estimateLineCount(reportDefect) <= MAX_UNBROKEN_LINE_COUNT;
    const summary = safeHtml`<div class="defect">
      <div class="photos">${printedPhotos.map((photo, index) => renderPhoto(photo, images[index]))}</div>
      <h4>${defectNumber}. ${defect.title}</h4>
      <p>${renderFlags(defect, today)}</p>
      <p class="secondary">${renderFacts(defect, context)}</p>
      <p class="secondary">${renderPhotoNotes(reportDefect, printedPhotos, thumbnails)}</p>
      ${isUnbroken && history}
    </div>`;
    return [
      renderUnbroken([heading, summary]),
      !isUnbroken && safeHtml`<div class="history">${history}</div>`,
    ];
  }

  return {
    imagePaths: printedPhotos.map(photo => getRequiredValue(thumbnails.paths, photo.fileName)),
    render: renderDefect,
  };
}

/** One line for each defect of the report. */
export function renderDefectTable(title: string, context: ReportContext): Html {
  const { sections, localDay, getCraftLabel } = context;
  const defects = sections.flatMap(listSectionDefects).map(({ defect }) => defect);
  if (defects.length === 0) {
    return renderEmptyTable(title, t('pdf.none'));
  }
  return renderTable<DefectRow>(
    title,
    [
      {
        title: t('pdf.columns.craft'),
        renderCell: ({ craftId }) => safeHtml`<b>${getCraftLabel(craftId)}</b>`,
      },
      {
        title: t('pdf.columns.defect'),
        layout: 'prose',
        renderCell: defect => [defect.title, '\u2003', renderFlags(defect, localDay.today)],
      },
      {
        title: t('pdf.columns.reported'),
        layout: 'nowrap',
        renderCell: defect => formatDate(defect.reportedAt),
      },
      { title: t('pdf.columns.department'), renderCell: defect => defect.departmentName },
      { title: t('pdf.columns.workOrder'), renderCell: describeWorkOrder },
    ],
    defects,
    { isCompact: true },
  );
}
