import { omit } from 'es-toolkit';
import { stampNewRow } from '../../src/domain/records/stamps';
import { addDays } from '../../src/domain/time/dates';
import type { CalendarDate, RecordTableName, StampedRecord } from '../../src/types/entities';
import { buildCruise, createRandomGenerator } from './cruise';
import { DEFECT_SAMPLES } from './defectSamples';
import type { DrawingName } from './drawings';
import { buildSampleDefect, buildWeeklyInspections, type VesselRecords } from './vesselRecords';

const DEFECT_COUNT = 5000;
const INSPECTION_COUNT = 7000;
const CRUISE_DAY_COUNT = 400;
const TOTAL_DAY_COUNT = 1900;

/** Gives each row the stamps that a form would have given it, which double the size of a row. */
function addStamps(records: VesselRecords, stampDate: CalendarDate): VesselRecords {
  const stampRow = (tableName: RecordTableName, row: StampedRecord): StampedRecord => {
    const fields = omit({ aliasIds: [], ...row }, [
      'id',
      'aliasIds',
      'updatedAt',
      'fieldUpdatedAt',
    ]);
    const stamp = Reflect.get(row, 'createdAt') ?? `${stampDate}T08:00:00.000Z`;
    return { ...row, ...stampNewRow(tableName, fields, stamp) };
  };
  const tables = Object.entries(records).map(([tableName, rows]) => [
    tableName,
    rows.map(row => stampRow(tableName as RecordTableName, row)),
  ]);
  return Object.fromEntries(tables);
}

/** `cruise` with four earlier years: 26 craft, 5,000 defects, 10,000 photos and 7,000 inspections. */
export function buildFiveYears(today: CalendarDate, seed = 1): VesselRecords {
  const cruise = buildCruise(today, { seed });
  const getRandomInteger = createRandomGenerator(seed + 1);
  const createdAt = `${addDays(today, -TOTAL_DAY_COUNT)}T08:00:00.000Z`;
  const craftList = cruise.craft.map(craft => ({ ...craft, createdAt }));
  const lastEarlierDate = addDays(today, -CRUISE_DAY_COUNT);

  const defects = Array.from({ length: DEFECT_COUNT - cruise.defects.length }, (_, index) => {
    const sample = DEFECT_SAMPLES[getRandomInteger(DEFECT_SAMPLES.length)];
    const drawings: DrawingName[] = [...sample.drawings, 'tape', 'hatch'];
    const reportedAt = addDays(
      lastEarlierDate,
      -getRandomInteger(TOTAL_DAY_COUNT - CRUISE_DAY_COUNT),
    );
    return buildSampleDefect(
      { ...sample, drawings: drawings.slice(0, 2) },
      {
        craftId: craftList[getRandomInteger(craftList.length)].id,
        workOrderNo: `WO-${10_000 + index}`,
        reportedAt,
        completedAt: `${addDays(reportedAt, getRandomInteger(30))}T12:00:00.000Z`,
      },
    );
  });

  const weekCount = Math.floor((TOTAL_DAY_COUNT - CRUISE_DAY_COUNT) / 7);
  const inspectionRecords = [
    ...cruise.inspectionRecords,
    ...craftList.flatMap(craft => buildWeeklyInspections(craft, lastEarlierDate, weekCount)),
  ];

  return addStamps(
    {
      ...cruise,
      craft: craftList,
      defects: [...cruise.defects, ...defects.map(({ defect }) => defect)],
      photos: [...cruise.photos, ...defects.flatMap(({ photos }) => photos)],
      defectUpdates: [...cruise.defectUpdates, ...defects.flatMap(({ updates }) => updates)],
      inspectionRecords: inspectionRecords.slice(0, INSPECTION_COUNT),
    },
    addDays(today, -1),
  );
}
