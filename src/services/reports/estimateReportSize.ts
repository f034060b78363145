import { sumBy, uniq } from 'es-toolkit';
import {
  listPrintedPhotos,
  listSectionDefects,
  type ReportModel,
} from '../../domain/reports/reportModel';
import type { AppServices } from '../appServices';
import { addThumbnails, createEmptyThumbnails } from './reportThumbnails';

// Fitted to PDFs that Chromium prints. `npm run benchmark` reports the error of the estimate.
const DOCUMENT_BYTES = 17_500;
const RECORD_TABLES_BYTES = 8_000;
const SECTION_BYTES = 2_500;
const DEFECT_BYTES = 400;
const DEFECT_ROW_BYTES = 90;
const LOG_ENTRY_BYTES = 60;
const CHARACTER_BYTES = 0.5;
const IMAGE_OBJECT_BYTES = 250;

/** Another script makes the printer embed a further font, whose size depends on the device. */
const OTHER_SCRIPT_PATTERN = /[^\s -\u052f\u1e00-\u206f]/gu;
const MAX_FONT_BYTES = 100_000;
const MIN_GLYPH_BYTES = 50;
const MAX_GLYPH_BYTES = 2_000;

const MAX_SAMPLE_COUNT = 24;

/** The properties of a report that decide its size. */
export interface ReportOutline {
  defectCount: number;
  photoCount: number;
  /** The size without photos and further fonts. */
  textBytes: number;
  /** Counts the distinct characters that need a further font. */
  glyphCount: number;
  sampleFileNames: string[];
  isSmallestFile: boolean;
}

/** Both are equal unless the text needs a further font. */
export interface SizeRange {
  minBytes: number;
  maxBytes: number;
}

/** Returns most of the user's text that the report prints. */
function collectText({ kind, sections, log }: ReportModel): string {
  const defectTexts = sections
    .flatMap(listSectionDefects)
    .flatMap(({ defect, updates }) =>
      kind === 'RECORDS_ONLY'
        ? defect.title
        : [defect.title, defect.notes, ...updates.map(update => update.text)],
    );
  const gearCells = kind === 'WORK_LIST' ? [] : sections.flatMap(section => section.gearCells);
  return [
    ...sections.flatMap(({ overview: { craft } }) => [craft.name, craft.vesselName]),
    ...defectTexts,
    ...uniq(gearCells.map(({ entry }) => entry.name)),
    ...uniq((log ?? []).map(inspection => inspection.notes)),
  ].join('');
}

export function getReportOutline(model: ReportModel): ReportOutline {
  const { kind, sections, log, request } = model;
  const fileNames = listPrintedPhotos(model).map(photo => photo.fileName);
  const sampleCount = Math.min(MAX_SAMPLE_COUNT, fileNames.length);
  const defectCount = sumBy(sections, section => listSectionDefects(section).length);
  const text = collectText(model);
  return {
    defectCount,
    photoCount: fileNames.length,
    textBytes:
      DOCUMENT_BYTES +
      (kind === 'WORK_LIST' ? 0 : RECORD_TABLES_BYTES) +
      (kind === 'FULL' ? sections.length * SECTION_BYTES : 0) +
      defectCount * (kind === 'RECORDS_ONLY' ? DEFECT_ROW_BYTES : DEFECT_BYTES) +
      (log?.length ?? 0) * LOG_ENTRY_BYTES +
      text.length * CHARACTER_BYTES,
    glyphCount: new Set(text.match(OTHER_SCRIPT_PATTERN)).size,
    sampleFileNames: uniq(
      Array.from(
        { length: sampleCount },
        (_, index) => fileNames[Math.floor((index * fileNames.length) / sampleCount)],
      ),
    ),
    isSmallestFile: request.isSmallestFile,
  };
}

/** Measures the thumbnails of the sample photos. The report then finds them in the cache. */
export async function estimateReportSize(
  services: AppServices,
  outline: ReportOutline,
): Promise<SizeRange> {
  const { textBytes, photoCount, glyphCount, sampleFileNames } = outline;
  const thumbnails = createEmptyThumbnails();
  await addThumbnails(services, thumbnails, sampleFileNames, outline);
  let meanPhotoBytes = 0;
  for (const path of thumbnails.paths.values()) {
    meanPhotoBytes += (await services.fileSystem.getFileSize(path)) / sampleFileNames.length;
  }
  const sizeBytes = textBytes + photoCount * (IMAGE_OBJECT_BYTES + meanPhotoBytes);
  return {
    minBytes: sizeBytes + glyphCount * MIN_GLYPH_BYTES,
    maxBytes:
      glyphCount > 0 ? sizeBytes + MAX_FONT_BYTES + glyphCount * MAX_GLYPH_BYTES : sizeBytes,
  };
}
