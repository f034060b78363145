import { readDeviceData } from '../../database/backup/backupRecords';
import { getVesselKey } from '../../domain/craft/vessels';
import { getShownVesselName } from '../../domain/spreadsheets/shownVessel';
import { toFileNameSegment } from '../../domain/text/fileNames';
import { normalizeName, sortByName } from '../../domain/text/names';
import { getLocalDay } from '../../domain/time/localTime';
import { encodeBase64 } from '../../utils/base64';
import type { AppServices } from '../appServices';
import { writeShareableFile } from '../storage/shareableFile';
import { buildExportRows } from './exportRows';
import { writeWorkbook } from './writeWorkbook';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Shares the vessel that Home shows. A device without craft shares the headers, as a template. */
export async function exportSpreadsheet(
  services: AppServices,
  shownVesselKey: string | null,
): Promise<void> {
  const { today, timeZone } = getLocalDay(services.clock);
  const deviceData = await services.database.transaction().execute(readDeviceData);
  const { records } = deviceData;
  const vesselName = getShownVesselName(deviceData, shownVesselKey);
  // A second spelling of the vessel would become part of the craft's labels.
  const craftList = sortByName(records.craft)
    .filter(craft => getVesselKey(craft) === normalizeName(vesselName))
    .map(craft => ({ ...craft, vesselName }));

  const bytes = await writeWorkbook(buildExportRows(records, craftList, timeZone));
  const baseName = craftList.length > 0 ? `${toFileNameSegment(vesselName)}-${today}` : 'template';
  const path = await writeShareableFile(
    services,
    `Davit-${baseName}.xlsx`,
    encodeBase64(bytes),
    'base64',
  );
  await services.shareSheet.shareFile(path, XLSX_MIME_TYPE);
}
