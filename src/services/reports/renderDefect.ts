import { getCompletedDate, getDefectAgeDays } from '../../domain/defects/defectAge';
import { fitInside } from '../../domain/photos/formPhotos';
import { buildMarkupStrokes } from '../../domain/photos/markupGeometry';
import type { ReportDefect, ReportPhoto } from '../../domain/reports/reportModel';
import { formatDate } from '../../domain/time/dates';
import type { LocalDay } from '../../domain/time/localTime';
import { joinDetails } from '../../i18n/format';
import { t } from '../../i18n/i18n';
import { renderStatus } from '../pdf/blocks';
import { safeHtml, type Html } from '../pdf/html';

const PHOTO_BOUNDS_MM = { width: 52, height: 39 };

/** Base64 JPEG data by photo file name. A photo whose file is missing has no entry. */
export type ThumbnailData = ReadonlyMap<string, string>;

interface DefectContext {
  craftName: string;
  defectNumber: number;
  localDay: LocalDay;
}

function renderMarkup(photo: ReportPhoto): Html {
  const paths = buildMarkupStrokes(photo).map(
    ({ pathData, color, width }) =>
      safeHtml`<path d="${pathData}" stroke="${color}" stroke-width="${width}"/>`,
  );
  return safeHtml`<svg viewBox="0 0 ${photo.width} ${photo.height}" preserveAspectRatio="none"
    fill="none" stroke-linecap="round" stroke-linejoin="round">${paths}</svg>`;
}

/** The image is inlined, because iOS can drop `file://` images from the PDF. */
function renderPhoto(photo: ReportPhoto, thumbnails: ThumbnailData): Html {
  const base64 = thumbnails.get(photo.fileName);
  if (base64 === undefined) {
    return safeHtml`<div class="photo missing secondary">${t('photos.missing')}</div>`;
  }
  const { width, height } = fitInside(photo, PHOTO_BOUNDS_MM);
  return safeHtml`<div class="photo" style="width: ${width.toFixed(2)}mm; height: ${height.toFixed(2)}mm">
    <img src="data:image/jpeg;base64,${base64}">${photo.markup.length > 0 && renderMarkup(photo)}
  </div>`;
}

function describePhotos({ printedPhotos, photoCount }: ReportDefect): string {
  const printedCount = printedPhotos.length;
  const captionKeys =
    printedCount === 1
      ? (['pdf.singleCaption'] as const)
      : (['pdf.leftCaption', 'pdf.rightCaption'] as const);
  return joinDetails([
    printedCount > 0 &&
      printedCount < photoCount &&
      t('pdf.printedPhotoCount', { printedCount, count: photoCount }),
    ...printedPhotos.map(({ caption }, index) => caption && t(captionKeys[index], { caption })),
  ]);
}

export function renderDefect(
  reportDefect: ReportDefect,
  { craftName, defectNumber, localDay }: DefectContext,
  thumbnails: ThumbnailData,
): Html {
  const { defect, printedPhotos } = reportDefect;
  const ageDays = getDefectAgeDays(defect, localDay);
  const completedDate = getCompletedDate(defect, localDay.timeZone);
  const origin = joinDetails([
    craftName,
    t('defects.reportedOn', { date: formatDate(defect.reportedAt) }),
    completedDate && t('defects.completedOn', { date: formatDate(completedDate) }),
  ]);
  const age = t(completedDate ? 'defects.wasOpen' : 'common.dayCount', { count: ageDays });
  const assignment = joinDetails([
    defect.departmentName,
    defect.workOrderNo
      ? t('pdf.workOrder', { workOrderNo: defect.workOrderNo })
      : t('defects.noWorkOrder'),
  ]);
  const criticalMark = defect.isCritical && renderStatus('alert', t('defects.critical'));

  return safeHtml`<div class="defect">
    <div class="photos">${printedPhotos.map(photo => renderPhoto(photo, thumbnails))}</div>
    <h4>${defectNumber}. <bdi>${defect.title}</bdi></h4>
    <p>${criticalMark}</p>
    <p class="secondary">${origin} · <b>${age}</b> · <span class="phrase">${assignment}</span></p>
    <p class="multiline" dir="auto">${defect.notes}</p>
    <p class="secondary">${describePhotos(reportDefect)}</p>
  </div>`;
}
