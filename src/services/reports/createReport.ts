import { listCraft } from '../../database/craft/craftRepository';
import { loadReportData } from '../../database/reports/reportQueries';
import { AppError } from '../../domain/errors';
import {
  buildReportModel,
  listPrintedPhotos,
  listPrintedStatuses,
  MAX_REPORT_PHOTO_COUNT,
  type ReportModel,
  type ReportRequest,
} from '../../domain/reports/reportModel';
import { getLocalDay } from '../../domain/time/localTime';
import { countWhere } from '../../utils/collections';
import type { AppServices } from '../appServices';
import { savePdfFile, type PdfFile } from '../pdf/pdfFile';
import { printInParts } from '../pdf/printInParts';
import { listReportBlocks } from './reportBlocks';
import { getReportFileName } from './reportFileName';
import { prepareThumbnails } from './reportThumbnails';

export interface ReportProgress {
  step: 'PHOTOS' | 'PAGES' | 'FOOTER';
  /** The part of `step` that is done. */
  fraction: number;
}

export interface ReportFile extends PdfFile {
  /** Counts the photos that were to be printed, but whose file is not on this device. */
  missingPhotoCount: number;
  /** Counts the photos that were to be printed, but could not be resized. */
  failedPhotoCount: number;
}

interface ReportControl {
  onProgress?(progress: ReportProgress): void;
  signal?: AbortSignal;
}

async function printReport(
  services: AppServices,
  model: ReportModel,
  { onProgress, signal }: ReportControl,
): Promise<ReportFile> {
  function reportProgress(step: ReportProgress['step'], fraction: number): void {
    if (signal?.aborted) {
      throw new AppError('REPORT_FAILED', `Report was cancelled: step=${step}`);
    }
    onProgress?.({ step, fraction });
  }

  const thumbnails = await prepareThumbnails(services, model, fraction =>
    reportProgress('PHOTOS', fraction),
  );
  const document = await printInParts(services, listReportBlocks(model, thumbnails), fraction =>
    reportProgress('PAGES', fraction),
  );
  reportProgress('FOOTER', 0);
  const baseName = getReportFileName(model, services.clock.getNow());
  const problems = Array.from(thumbnails.problems.values());
  return {
    ...(await savePdfFile(services, document, baseName)),
    missingPhotoCount: countWhere(problems, problem => problem === 'MISSING'),
    failedPhotoCount: countWhere(problems, problem => problem === 'FAILED'),
  };
}

/** Rejects with STORAGE_FULL or REPORT_FAILED if the PDF cannot be made. */
export async function createReport(
  services: AppServices,
  request: ReportRequest,
  control: ReportControl = {},
): Promise<ReportFile> {
  const { database, clock, logger } = services;
  const craftList = (await listCraft(database)).filter(({ id }) => request.craftIds.includes(id));
  const data = await loadReportData(
    database,
    craftList,
    getLocalDay(clock),
    listPrintedStatuses(request),
  );
  const model = buildReportModel(data, request);
  const photoCount = listPrintedPhotos(model).length;
  if (photoCount > MAX_REPORT_PHOTO_COUNT) {
    throw new AppError('REPORT_FAILED', `Too many photos: photoCount=${photoCount}`, {
      reason: 'TOO_MANY_PHOTOS',
      values: { photoCount, maxCount: MAX_REPORT_PHOTO_COUNT },
    });
  }

  try {
    return await printReport(services, model, control);
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    logger.logError('createReport', error);
    throw new AppError('REPORT_FAILED', `Report failed: photoCount=${photoCount}`, {
      cause: error,
      reason: photoCount === 0 ? 'NO_PHOTOS' : undefined,
    });
  }
}
