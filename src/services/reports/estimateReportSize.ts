import { sumBy } from 'es-toolkit';
import {
  listSectionDefects,
  listSectionPhotos,
  type ReportModel,
} from '../../domain/reports/reportModel';
import type { AppServices } from '../appServices';
import { findReportThumbnail } from './reportThumbnails';

// Fitted to PDFs that Chromium prints. `npm run benchmark` reports the error of the estimate.
const DOCUMENT_BYTES = 17_500;
const SECTION_BYTES = 3_000;
const DEFECT_BYTES = 250;
const TABLE_ROW_BYTES = 90;
const IMAGE_OBJECT_BYTES = 250;

const MAX_SAMPLE_COUNT = 24;

/** The properties of a report that decide its size. */
export interface ReportOutline {
  sectionCount: number;
  defectCount: number;
  tableRowCount: number;
  photoCount: number;
  sampleFileNames: string[];
  isSmallestFile: boolean;
}

export function getReportOutline({ sections, request }: ReportModel): ReportOutline {
  const fileNames = sections.flatMap(listSectionPhotos).map(photo => photo.fileName);
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, fileNames.length);
  return {
    sectionCount: sections.length,
    defectCount: sections.flatMap(listSectionDefects).length,
    tableRowCount: sumBy(
      sections,
      ({ gearRows, logEntries }) => (gearRows?.length ?? 0) + (logEntries?.length ?? 0),
    ),
    photoCount: fileNames.length,
    sampleFileNames: Array.from(
      { length: sampleCount },
      (_, index) => fileNames[Math.floor((index * fileNames.length) / sampleCount)],
    ),
    isSmallestFile: request.isSmallestFile,
  };
}

/** Measures the thumbnails of the sample photos. The report then finds them in the cache. */
export async function estimateReportSize(
  services: AppServices,
  outline: ReportOutline,
): Promise<number> {
  let meanPhotoBytes = 0;
  for (const fileName of outline.sampleFileNames) {
    const path = await findReportThumbnail(services, fileName, outline);
    const sizeBytes = path === null ? 0 : await services.fileSystem.getFileSize(path);
    meanPhotoBytes += sizeBytes / outline.sampleFileNames.length;
  }
  return (
    DOCUMENT_BYTES +
    outline.sectionCount * SECTION_BYTES +
    outline.defectCount * DEFECT_BYTES +
    outline.tableRowCount * TABLE_ROW_BYTES +
    outline.photoCount * (IMAGE_OBJECT_BYTES + meanPhotoBytes)
  );
}
