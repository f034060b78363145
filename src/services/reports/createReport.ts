import type { PDFDocument } from 'pdf-lib';
import { listCraft } from '../../database/craft/craftRepository';
import { loadReportData } from '../../database/reports/reportQueries';
import { AppError } from '../../domain/errors';
import {
  buildReportModel,
  isWorkList,
  listSectionPhotos,
  type CraftSection,
  type ReportModel,
  type ReportRequest,
} from '../../domain/reports/reportModel';
import { toFileNameSegment } from '../../domain/text/fileNames';
import { getLocalDay } from '../../domain/time/localTime';
import type { AppServices } from '../appServices';
import { printDocument, writePdfFile, type PdfFile } from '../pdf/pdfFile';
import { renderReportHtml } from './renderReportHtml';
import { findReportThumbnail } from './reportThumbnails';

/** A larger report is printed in parts, which bounds the memory and the time of one conversion. */
const MAX_PART_PHOTO_COUNT = 100;

export interface ReportProgress {
  step: 'PHOTOS' | 'PAGES' | 'FOOTER';
  preparedPhotoCount: number;
  photoCount: number;
}

interface ReportControl {
  onProgress?(progress: ReportProgress): void;
  signal?: AbortSignal;
}

/** Never splits one craft's section. */
function splitIntoParts(sections: readonly CraftSection[]): CraftSection[][] {
  const parts: CraftSection[][] = [];
  let partPhotoCount = 0;
  for (const section of sections) {
    const photoCount = listSectionPhotos(section).length;
    if (parts.length === 0 || partPhotoCount + photoCount > MAX_PART_PHOTO_COUNT) {
      parts.push([]);
      partPhotoCount = 0;
    }
    parts[parts.length - 1].push(section);
    partPhotoCount += photoCount;
  }
  return parts;
}

function getBaseName({ request, sections, localDay }: ReportModel): string {
  const { name, vesselName } = sections[0].overview.craft;
  const subject = toFileNameSegment(sections.length === 1 ? `${vesselName} ${name}` : vesselName);
  return `${isWorkList(request) ? 'Work-list' : 'Lifeboat-report'}-${subject}-${localDay.today}`;
}

async function printReport(
  services: AppServices,
  model: ReportModel,
  { onProgress, signal }: ReportControl,
): Promise<PdfFile> {
  const photoCount = model.sections.flatMap(listSectionPhotos).length;
  let preparedPhotoCount = 0;

  function beginStep(step: ReportProgress['step']): void {
    if (signal?.aborted) {
      throw new AppError('REPORT_FAILED', `Report was cancelled: step=${step}`);
    }
    onProgress?.({ step, preparedPhotoCount, photoCount });
  }

  const documents: PDFDocument[] = [];
  for (const sections of splitIntoParts(model.sections)) {
    const thumbnails = new Map<string, string>();
    for (const { fileName } of sections.flatMap(listSectionPhotos)) {
      beginStep('PHOTOS');
      const path = await findReportThumbnail(services, fileName, model.request);
      if (path !== null) {
        thumbnails.set(fileName, await services.fileSystem.readFile(path, 'base64'));
      }
      preparedPhotoCount += 1;
    }
    beginStep('PAGES');
    documents.push(await printDocument(services, renderReportHtml(model, sections, thumbnails)));
  }
  beginStep('FOOTER');
  return writePdfFile(services, documents, getBaseName(model));
}

/** Rejects with STORAGE_FULL, or with REPORT_FAILED for any other cause. */
export async function createReport(
  services: AppServices,
  request: ReportRequest,
  control: ReportControl = {},
): Promise<PdfFile> {
  const { database, clock, logger } = services;
  try {
    const craftList = (await listCraft(database)).filter(craft =>
      request.craftIds.includes(craft.id),
    );
    const data = await loadReportData(database, craftList, getLocalDay(clock));
    return await printReport(services, buildReportModel(data, request), control);
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    logger.logError('createReport', error);
    throw new AppError('REPORT_FAILED', `Report failed: craftCount=${request.craftIds.length}`, {
      cause: error,
    });
  }
}
