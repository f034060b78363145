import type { Instant } from '../../types/entities';
import { MAX_ENGINE_RUN_MINUTES } from '../inspections/inspectionForm';
import { buildOptionalIntegerSchema } from '../text/validation';

const MINUTE_MS = 60_000;

/** SOLAS III/20.6. */
export const MIN_ENGINE_RUN_MS = 3 * MINUTE_MS;

export const engineMinutesSchema = buildOptionalIntegerSchema(0, MAX_ENGINE_RUN_MINUTES);

/** Holds instants and no tick count, so it keeps time while the app is suspended or closed. */
export interface EngineTimer {
  /** Null while the timer is stopped. */
  startedAt: Instant | null;
  /** The duration of the earlier runs. */
  previousRunsMs: number;
}

export const UNUSED_ENGINE_TIMER: EngineTimer = { startedAt: null, previousRunsMs: 0 };

export function getElapsedMs({ startedAt, previousRunsMs }: EngineTimer, now: Instant): number {
  // The device clock can be set back during a run.
  const currentRunMs = startedAt ? Math.max(Date.parse(now) - Date.parse(startedAt), 0) : 0;
  return Math.min(previousRunsMs + currentRunMs, MAX_ENGINE_RUN_MINUTES * MINUTE_MS);
}

export function stopTimer(timer: EngineTimer, now: Instant): EngineTimer {
  return { startedAt: null, previousRunsMs: getElapsedMs(timer, now) };
}

/** Rounds down, so that the log never overstates a run. Returns null for an unused timer. */
export function getTimerMinutes(timer: EngineTimer, now: Instant): number | null {
  const elapsedMs = getElapsedMs(timer, now);
  return elapsedMs === 0 ? null : Math.floor(elapsedMs / MINUTE_MS);
}

/** Returns `m:ss`. */
export function formatElapsedTime(elapsedMs: number): string {
  const seconds = Math.floor((elapsedMs % MINUTE_MS) / 1000);
  return `${Math.floor(elapsedMs / MINUTE_MS)}:${String(seconds).padStart(2, '0')}`;
}
