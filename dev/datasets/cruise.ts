import { addDays } from '../../src/domain/time/dates';
import type { CalendarDate, Craft } from '../../src/types/entities';
import { buildCraft } from './builders';
import { DEFECT_SAMPLES } from './defectSamples';
import type { DrawingName } from './drawings';
import {
  buildAllSchedules,
  buildFullGear,
  buildSampleDefect,
  buildSampleInspection,
  buildWeeklyInspections,
  type VesselRecords,
} from './vesselRecords';

const LIFEBOAT_COUNT = 24;
const FRC_COUNT = 2;
const DEFECT_COUNT = 1500;
const ACTIVE_DEFECT_COUNT = 300;
const INSPECTION_COUNT = 1500;
const WEEK_COUNT = 56;

interface CruiseOptions {
  seed?: number;
  /** Multiplies the number of craft and of all their records. */
  scale?: number;
}

/** Returns a seeded generator of integers from 0 up to, but not including, `limit`. */
export function createRandomGenerator(seed: number): (limit: number) => number {
  let state = seed;
  return limit => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}

/** 24 lifeboats and 2 FRC, with a year of records. */
export function buildCruise(
  today: CalendarDate,
  { seed = 1, scale = 1 }: CruiseOptions = {},
): VesselRecords {
  const getRandomInteger = createRandomGenerator(seed);

  function buildNumberedCraft(count: number, namePrefix: string, fields: Partial<Craft>): Craft[] {
    return Array.from({ length: count * scale }, (_, index) =>
      buildCraft({
        name: `${namePrefix}${index + 1}`,
        side: index % 2 === 0 ? 'STBD' : 'PORT',
        vesselName: 'MS Ocean Meridian',
        createdAt: `${addDays(today, -420)}T08:00:00.000Z`,
        ...fields,
      }),
    );
  }
  const craftList = [
    ...buildNumberedCraft(LIFEBOAT_COUNT, 'LB', { personCapacity: 150 }),
    ...buildNumberedCraft(FRC_COUNT, 'FRC ', { type: 'FRC', personCapacity: 6 }),
  ];

  const lastDates = craftList.map(() => addDays(today, -1 - getRandomInteger(8)));

  const defects = Array.from({ length: DEFECT_COUNT * scale }, (_, index) => {
    const isActive = index < ACTIVE_DEFECT_COUNT * scale;
    const sample = DEFECT_SAMPLES[getRandomInteger(DEFECT_SAMPLES.length)];
    const drawings: DrawingName[] = [...sample.drawings, 'tape', 'hatch'];
    const reportedAt = addDays(
      today,
      isActive ? -getRandomInteger(90) : -30 - getRandomInteger(360),
    );
    return buildSampleDefect(
      { ...sample, drawings: drawings.slice(0, 2) },
      {
        craftId: craftList[getRandomInteger(craftList.length)].id,
        workOrderNo: getRandomInteger(5) === 0 ? null : `WO-${20_000 + index}`,
        reportedAt,
        completedAt: isActive ? null : `${addDays(reportedAt, getRandomInteger(30))}T12:00:00.000Z`,
      },
    );
  });

  const gear = buildFullGear(
    craftList,
    `${addDays(today, -16)}T09:00:00.000Z`,
    (_craft, item, requiredQty) => ({
      quantity: getRandomInteger(50) === 0 ? requiredQty - 1 : requiredQty,
      expiresAt: item.hasExpiry ? addDays(today, getRandomInteger(900) - 20) : null,
    }),
  );

  const inspectionRecords = [
    ...craftList.map(craft => buildSampleInspection(craft, addDays(today, -200), ['ANNUAL'])),
    ...craftList.map(craft => buildSampleInspection(craft, addDays(today, -930), ['FIVE_YEARLY'])),
    ...craftList.flatMap((craft, index) =>
      buildWeeklyInspections(craft, lastDates[index], WEEK_COUNT),
    ),
  ];

  return {
    craft: craftList,
    defects: defects.map(({ defect }) => defect),
    photos: defects.flatMap(({ photos }) => photos),
    defectUpdates: defects.flatMap(({ updates }) => updates),
    ...gear,
    inspectionSchedules: craftList.flatMap(buildAllSchedules),
    inspectionRecords: inspectionRecords.slice(0, INSPECTION_COUNT * scale),
  };
}
